import {useFailTaskMutation, useWithdrawRequestMutation} from '../../../api';
import {ActionButton} from '../../../components/ActionButton';
import {Card} from '../../../components/Card';
import {ConfirmationForm} from './ConfirmationForm';
import {ConfirmedOutcome} from './ConfirmedOutcome';
import {ExplainedAction} from './ExplainedAction';

function OpenOutcome({task}) {
  const [failTask] = useFailTaskMutation();
  return (
    <>
      {task.authorisedOutcome ? (
        <ConfirmationForm task={task} />
      ) : (
        <p>
          Enter the provider’s offer first. You can confirm it once the customer
          accepts.
        </p>
      )}
      <ExplainedAction
        taskId={task.id}
        label="Mark as failed"
        description="This ends the task for good, with no fee."
        mutate={failTask}
      />
    </>
  );
}

function PendingDecision({task}) {
  const [withdrawRequest] = useWithdrawRequestMutation();
  return (
    <>
      <p>
        We’re waiting for the customer. To end the task now, withdraw the
        request.
      </p>
      <ActionButton
        onAction={() => withdrawRequest({taskId: task.id}).unwrap()}>
        Withdraw request
      </ActionButton>
    </>
  );
}

function NoOutcome() {
  return <p>This task ended without a result, so there’s no fee.</p>;
}

const CONTENT_BY_STATUS = {
  in_progress: OpenOutcome,
  needs_decision: PendingDecision,
  succeeded: ConfirmedOutcome,
  failed: NoOutcome,
  cancelled: NoOutcome,
};

export function OutcomeCard({task}) {
  const Content = CONTENT_BY_STATUS[task.status];
  return (
    <Card title="Outcome">
      <Content task={task} />
    </Card>
  );
}
