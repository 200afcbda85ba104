import {useDebouncedValue} from '../../../../src/hooks/useDebouncedValue';
import {useGetFeePreviewQuery} from '../../../api';
import {parseOutcomeAmount} from './outcomeValues';

/** Returns the server's fee for exactly `values`, and never one for what was typed before. */
export function useFeePreview(taskId, values) {
  const typedAmountPence = parseOutcomeAmount(values);
  const amountPence = useDebouncedValue(typedAmountPence);
  const isReady = amountPence !== null && amountPence === typedAmountPence;
  const {currentData, error, refetch} = useGetFeePreviewQuery(
    {taskId, kind: values.kind, amountPence},
    {skip: !isReady},
  );
  return {
    preview: currentData,
    error,
    refetch,
    isAmountInvalid: typedAmountPence === null,
  };
}
