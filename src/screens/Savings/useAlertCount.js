import {useGetAlertSummaryQuery} from '../../api';

/** The number of alerts that are neither dismissed nor taken up by a task. */
export function useAlertCount() {
  return useGetAlertSummaryQuery().data?.openCount ?? 0;
}
