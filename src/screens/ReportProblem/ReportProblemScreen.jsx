import {QueryBoundary} from '../../components/QueryBoundary';
import {RegionGate} from '../../components/RegionGate';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {useOrder} from '../../hooks/useOrder';
import {SavedTaskBoundary} from '../TaskForm/SavedTaskBoundary';
import {ProblemForm} from './ProblemForm';

/** Starts a dispute about the order `orderId`, or edits its unapproved dispute `taskId`. */
export function ReportProblemScreen({route}) {
  const {orderId, taskId} = route.params;
  const orderQuery = useOrder(orderId);

  function renderForm(order) {
    return taskId ? (
      <SavedTaskBoundary taskId={taskId}>
        {task => (
          <ProblemForm order={order} source={task} savedTaskId={taskId} />
        )}
      </SavedTaskBoundary>
    ) : (
      <ProblemForm
        order={order}
        source={{orderId, claimedPence: order.totalPence}}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Report a problem" />}
      offlineMessage="You’re offline. Reconnect to continue.">
      <RegionGate>
        <QueryBoundary query={orderQuery} skeleton={<CardListSkeleton />}>
          {renderForm}
        </QueryBoundary>
      </RegionGate>
    </Screen>
  );
}
