import {useEffect} from 'react';
import {useWatch} from 'react-hook-form';

import {useGetAccountNumberQuery} from '../../api';
import {DISPUTE_REASONS} from '../../utils/tasks';

/**
 * Fills an empty account number with the one last submitted for the form's provider. Unless it
 * was edited, it is removed when the provider changes or the field becomes an order number.
 */
export function useKnownAccountNumber({control, getValues, setValue}) {
  const [provider, disputeReason] = useWatch({
    control,
    name: ['provider', 'disputeReason'],
  });
  const {currentData} = useGetAccountNumberQuery(
    {providerId: provider?.id},
    {skip: !provider || Boolean(DISPUTE_REASONS[disputeReason]?.isAboutGoods)},
  );
  const knownNumber = currentData?.accountNumber;

  useEffect(() => {
    if (!knownNumber || getValues('accountNumber') !== '') {
      return undefined;
    }
    setValue('accountNumber', knownNumber, {shouldValidate: true});
    return () => {
      if (getValues('accountNumber') === knownNumber) {
        setValue('accountNumber', '');
      }
    };
  }, [knownNumber, getValues, setValue]);
}
