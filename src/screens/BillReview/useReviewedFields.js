import {useState} from 'react';

import {BILL_FIELDS} from './billFields';

/** The bill's fields with the user's corrections. A field stays doubtful until it is saved. */
export function useReviewedFields(bill) {
  const [corrections, setCorrections] = useState({});
  const values = {
    provider: bill.provider,
    costPence: bill.monthlyCostPence,
    accountNumber: bill.accountNumber,
    planName: bill.planName,
    contractEndDate: bill.contractEndDate,
    ...corrections,
  };

  const fields = Object.entries(BILL_FIELDS).map(([name, field]) => {
    const value = values[name];
    if (name === 'provider' && !value && bill.providerName) {
      return {...field, name, value, text: bill.providerName, isDoubtful: true};
    }
    const isDoubtful =
      bill.doubtfulFields.includes(field.billField) && !(name in corrections);
    const text = value && field.formatValue(value);
    return {...field, name, value, text, isDoubtful};
  });

  return {
    values,
    fields,
    hasCorrections: Object.keys(corrections).length > 0,
    correctField: (name, value) =>
      setCorrections(current => ({...current, [name]: value})),
  };
}
