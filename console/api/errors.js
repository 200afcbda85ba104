import {
  getErrorCode,
  getErrorMessage as getAppErrorMessage,
} from '../../src/api';

const MESSAGES_BY_CODE = {
  console_unavailable:
    'The server hasn’t been told this console’s address. Ask whoever runs it.',
  deal_exists: 'That plan is already listed with this term. Edit it instead.',
  escalation_unavailable: 'No dispute scheme covers this task.',
  invalid_assignee: 'That person is no longer an operator.',
  invalid_domain: 'Enter domains like example.co.uk, without https://.',
  invalid_offer: 'Check the offer’s amount and end date.',
  invalid_outcome: 'That outcome doesn’t fit this type of task.',
  invalid_provider_phone: 'Enter a full phone number, like 020 7946 0123.',
  invalid_snooze: 'Choose a time within the next year.',
  letter_held: 'Our email is still held. Save the provider’s address first.',
  operator_required: 'Only operators can do that.',
  outcome_not_authorised:
    'The customer hasn’t agreed to this. Enter it as an offer first.',
  price_not_lower: 'Enter less than the customer pays now.',
  public_domain:
    'Anyone can send from a public mail service, so it can’t be a reply domain.',
  task_not_queued: 'This task has already left the queue.',
  task_status_changed:
    'This task has just changed. Check its timeline before trying again.',
};

/** Returns a sentence for the operator. */
export function getErrorMessage(error) {
  return MESSAGES_BY_CODE[getErrorCode(error)] ?? getAppErrorMessage(error);
}
