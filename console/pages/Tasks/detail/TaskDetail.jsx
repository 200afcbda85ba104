import {useGetOperatorTaskQuery} from '../../../api';
import {TASK_POLLING_OPTIONS} from '../../../api/polling';
import {Badge} from '../../../components/Badge';
import {DetailHeader} from '../../../components/DetailHeader';
import {QueryBoundary} from '../../../components/QueryBoundary';
import {Skeleton} from '../../../components/Skeleton';
import {Composer} from '../composer/Composer';
import {STATUS_BADGES} from '../labels';
import {OutcomeCard} from '../outcome/OutcomeCard';
import {describeTask} from '../tasks';
import {CustomerCard} from './CustomerCard';
import {EvidenceCard} from './EvidenceCard';
import {NextStep} from './NextStep';
import {ProviderCard} from './ProviderCard';
import styles from './TaskDetail.module.css';
import {Timeline} from './Timeline';

function Columns({cards, children}) {
  return (
    <div className={styles.columns}>
      <div className={styles.work}>{children}</div>
      <div className={styles.cards}>{cards}</div>
    </div>
  );
}

function TaskContent({task}) {
  const cards = (
    <>
      <CustomerCard task={task} />
      <OutcomeCard task={task} />
      <EvidenceCard task={task} />
      <ProviderCard task={task} />
    </>
  );
  return (
    <Columns cards={cards}>
      <DetailHeader
        title={task.providerName}
        badge={<Badge {...STATUS_BADGES[task.status]} />}
        description={`${task.reference} · ${describeTask(task)}`}
      />
      {task.queueReason && <NextStep task={task} />}
      <Timeline events={task.events} />
      <Composer task={task} />
    </Columns>
  );
}

export function TaskDetail({taskId}) {
  const query = useGetOperatorTaskQuery({taskId}, TASK_POLLING_OPTIONS);
  const skeleton = (
    <Columns cards={<Skeleton rowCount={3} />}>
      <Skeleton rowCount={4} />
    </Columns>
  );
  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {task => <TaskContent task={task} />}
    </QueryBoundary>
  );
}
