import {formatPence, parsePounds} from '../../../../src/utils/money';

/** The other kinds of outcome have no amount. */
export const AMOUNT_LABELS = {
  refund: 'Amount recovered',
  voucher: 'Voucher value',
  lower_price: 'New monthly price',
};

export function buildFormValues({kind, amountPence}) {
  return {
    kind,
    amount: amountPence ? formatPence(amountPence) : '',
    endDate: '',
    finalPayment: '',
    verification: '',
  };
}

/** Returns null if `amount` is needed and is not a sum of money. */
export function parseOutcomeAmount({kind, amount}) {
  return kind in AMOUNT_LABELS ? parsePounds(amount) : 0;
}

export function buildConfirmationInput(values) {
  return {
    kind: values.kind,
    amountPence: parseOutcomeAmount(values),
    endDate: values.endDate || null,
    finalPaymentPence: parsePounds(values.finalPayment),
    verification: values.verification,
  };
}
