import {maxLengths} from '../../api';
import {DateField} from '../../components/DateField';
import {
  formatDateForInput,
  getUkMoment,
  parseTypedDate,
} from '../../utils/dates';
import {formatPence, formatPenceForInput, parsePounds} from '../../utils/money';
import {amountRules, createRequiredRules} from '../../utils/validation';

const TEXT_CONVERSIONS = {
  formatValue: text => text,
  formatInput: text => text ?? '',
  parseInput: text => text.trim() || null,
};

/**
 * The reviewed fields, keyed as in the task form's `prefill`. `billField` is the API's name for
 * one, and `inputProps` configure the text field that corrects it.
 */
export const BILL_FIELDS = {
  provider: {
    billField: 'provider',
    label: 'Provider',
    question: 'Who’s the bill from?',
    isRequired: true,
    formatValue: provider => provider.name,
  },
  costPence: {
    billField: 'monthly_cost',
    label: 'Monthly cost',
    question: 'What do you pay a month?',
    isRequired: true,
    formatValue: formatPence,
    formatInput: formatPenceForInput,
    parseInput: parsePounds,
    inputProps: {
      kind: 'money',
      hint: 'Your usual amount, without one-off charges or arrears.',
      rules: amountRules,
    },
  },
  accountNumber: {
    billField: 'account_number',
    label: 'Account number',
    question: 'What’s your account number?',
    isRequired: true,
    ...TEXT_CONVERSIONS,
    inputProps: {
      hint: 'Or the email address you signed up with.',
      autoCapitalize: 'none',
      autoCorrect: false,
      maxLength: maxLengths.TaskInput.accountNumber,
      rules: createRequiredRules('Enter it so they can find your account.'),
    },
  },
  planName: {
    billField: 'plan',
    label: 'Plan',
    question: 'What’s your plan called?',
    ...TEXT_CONVERSIONS,
    inputProps: {
      hint: 'Include the speed or data, like Fibre 150 or 30GB SIM.',
      maxLength: maxLengths.TaskInput.planName,
    },
  },
  contractEndDate: {
    billField: 'contract_end',
    label: 'Contract end',
    question: 'When does your contract end?',
    formatValue: date => getUkMoment(date).format('D MMM YYYY'),
    formatInput: formatDateForInput,
    parseInput: parseTypedDate,
    inputProps: {
      Field: DateField,
      hint: 'Leave it empty if there’s no minimum term.',
    },
  },
};
