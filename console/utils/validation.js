import {parsePounds} from '../../src/utils/money';

export const MAX_TERM_MONTHS = 60;

export const optionalAmountRules = {
  validate: text =>
    text.trim() === '' ||
    parsePounds(text) !== null ||
    'Enter an amount in pounds, or leave it empty.',
};
