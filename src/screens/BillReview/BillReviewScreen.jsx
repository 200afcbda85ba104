import {api, getErrorMessage, useGetBillQuery} from '../../api';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {openManualTask} from '../../navigation/openManualTask';
import {TASK_TYPES} from '../../utils/tasks';
import {BillReview} from './BillReview';
import {BillSkeleton} from './BillSkeleton';

/** Covers for a WebSocket that is reconnecting. */
const POLLING_INTERVAL_MS = 2000;

function useBillQuery(billId) {
  const {data} = api.endpoints.getBill.useQueryState({billId});
  return useGetBillQuery(
    {billId},
    {pollingInterval: data?.status === 'pending' ? POLLING_INTERVAL_MS : 0},
  );
}

export function BillReviewScreen({navigation, route}) {
  const {billId, type, allowance} = route.params;
  const {currentData: bill, error, isFetching, refetch} = useBillQuery(billId);
  const manualButtonProps = {
    label: 'Type the details instead',
    onPress: () => openManualTask(navigation, type, {uploads: bill?.uploads}),
  };

  function renderContent() {
    if (bill?.status === 'parsed') {
      return (
        <BillReview
          bill={bill}
          type={TASK_TYPES[type] && type}
          allowance={allowance}
        />
      );
    }
    if (bill?.status === 'failed') {
      return (
        <EmptyState
          icon="file-question-outline"
          sideIcons={['camera-outline', 'keyboard-outline']}
          title="We couldn’t read that bill"
          message={getErrorMessage({data: {code: bill.failureCode}})}>
          <Button label="Try again" onPress={() => navigation.goBack()} />
          <Button variant="link" {...manualButtonProps} />
        </EmptyState>
      );
    }
    if (error) {
      return (
        <ErrorState error={error} isRetrying={isFetching} onRetry={refetch}>
          <Button variant="link" {...manualButtonProps} />
        </ErrorState>
      );
    }
    return (
      <BillSkeleton
        actions={<Button variant="secondary" {...manualButtonProps} />}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={TASK_TYPES[type]?.title ?? 'New task'} />}
      offlineMessage="You’re offline. Reconnect to continue.">
      {renderContent()}
    </Screen>
  );
}
