export const taskErrorMessages = {
  answer_required: 'Type an answer or add a file.',
  attachments_too_large:
    'Those files are over 17 MB together, which is too big to email. Please remove one.',
  claim_exceeds_order_total:
    'You can’t claim more than you paid for the order.',
  decision_expired:
    'That offer ended before your answer reached us. We’ll ask whether it still stands.',
  decision_superseded:
    'This task moved on before your answer reached us. Here’s the latest.',
  invalid_dispute_date:
    'Check the dates. This one can’t be before you ordered or cancelled.',
  invalid_dispute_reason:
    'That doesn’t apply to this company. Choose another problem.',
  order_already_claimed:
    'With your other claims on this order, that’s more than you paid.',
  task_incomplete: 'Some details are missing. Please fill them in first.',
  task_status_changed: 'This task has just changed. Please check it again.',
  task_terms_changed:
    'We’ve updated the email or the fee example. Please check them, then approve again.',
};
