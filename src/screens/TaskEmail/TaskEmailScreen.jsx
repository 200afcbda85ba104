import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {useTask} from '../../hooks/useTask';
import {EmailContent} from './EmailContent';

function findEmail(task, eventId) {
  if (task.status === 'awaiting_approval') {
    return {
      ...task.terms.letter,
      status: 'preview',
      attachments: task.attachments,
    };
  }
  const event = task.events.find(({id}) => id === eventId);
  return event?.email && {...event.email, at: event.at};
}

/** Shows the email of the event `eventId` or, before approval, the letter that would be sent. */
export function TaskEmailScreen({navigation, route}) {
  const {taskId, eventId} = route.params;
  const taskQuery = useTask(taskId);

  function renderEmail(task) {
    const email = findEmail(task, eventId);
    return email ? (
      <EmailContent email={email} provider={task.provider} />
    ) : (
      <EmptyState
        icon="email-outline"
        sideIcons={['update', 'text-box-outline']}
        title="This task has moved on"
        message="You’ll find every email in its timeline.">
        <Button
          label="Open the task"
          onPress={() => navigation.popTo('TaskDetail', {taskId})}
        />
      </EmptyState>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Email" />}>
      <QueryBoundary
        query={taskQuery}
        skeleton={<CardListSkeleton cardCount={1} bodyHeight={320} />}>
        {renderEmail}
      </QueryBoundary>
    </Screen>
  );
}
