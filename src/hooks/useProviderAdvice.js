import {useGetProviderAdviceQuery} from '../api';

/** Returns `{isAvailable, advice}`. Until the server answers, only the provider's region counts. */
export function useProviderAdvice({provider, taskType, contractEndDate}) {
  const {currentData} = useGetProviderAdviceQuery(
    {
      providerId: provider?.id,
      taskType,
      contractEndDate: contractEndDate || undefined,
    },
    {skip: !provider},
  );
  return currentData ?? {isAvailable: provider?.isUk ?? true, advice: []};
}
