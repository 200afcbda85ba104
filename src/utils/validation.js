// Rules for react-hook-form. They give instant feedback; the server has the final say.
import isEmail from 'validator/lib/isEmail';
import isMobilePhone from 'validator/lib/isMobilePhone';

import {accountErrorMessages} from '../api/errorMessages/account';
import {parsePounds} from './money';

const POSTCODE_PATTERN = /^([A-Z]{1,2}\d[A-Z\d]?|GIR)\d[A-Z]{2}$/i;

export function createRequiredRules(message) {
  return {validate: text => text.trim() !== '' || message};
}

export const nameRules = createRequiredRules('Enter a name.');

export const emailRules = {
  validate: text => isEmail(text.trim()) || accountErrorMessages.invalid_email,
};

export const phoneRules = {
  validate: text =>
    isMobilePhone(text.replace(/\(0\)|[\s()-]/g, ''), 'en-GB') ||
    accountErrorMessages.invalid_phone,
};

export const postcodeRules = {
  validate: text =>
    POSTCODE_PATTERN.test(text.replace(/\s/g, '')) ||
    accountErrorMessages.invalid_postcode,
};

export const amountRules = {
  validate: text =>
    parsePounds(text) > 0 || 'Enter an amount in pounds, like 24.99.',
};
