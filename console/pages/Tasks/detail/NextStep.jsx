import {mdiAlarmOff, mdiAlarmSnooze, mdiTimerSand} from '@mdi/js';
import {useState} from 'react';
import {Link} from 'react-router';

import {useResumeAutomationMutation, useSnoozeTaskMutation} from '../../../api';
import {ActionButton} from '../../../components/ActionButton';
import {Button} from '../../../components/Button';
import {QUEUE_REASONS} from '../labels';
import {isOpen, isSnoozed} from '../tasks';
import styles from './NextStep.module.css';
import {SnoozeDialog} from './SnoozeDialog';

/** Follow-ups help neither an email that has no address nor a case that is with an ombudsman. */
function canResumeAutomation(task) {
  const hasHeldLetter = task.events.some(({email}) => email?.status === 'held');
  return (
    isOpen(task) && !hasHeldLetter && task.queueReason !== 'escalation_approved'
  );
}

/** Why a task is queued, and the ways to set it aside. */
export function NextStep({task}) {
  const [isSnoozeOpen, setIsSnoozeOpen] = useState(false);
  const [snoozeTask] = useSnoozeTaskMutation();
  const [resumeAutomation] = useResumeAutomationMutation();
  const {label, advice, hasProviderLink} = QUEUE_REASONS[task.queueReason];
  const taskId = task.id;

  return (
    <section aria-label="Next step" className={styles.nextStep}>
      <p>
        <strong>{label}.</strong> {advice}{' '}
        {hasProviderLink && (
          <Link to={`/providers/${task.provider.id}`}>Check the provider</Link>
        )}
      </p>
      {isSnoozed(task) ? (
        <ActionButton
          variant="text"
          icon={mdiAlarmOff}
          onAction={() =>
            snoozeTask({taskId, snoozeInput: {endsAt: null}}).unwrap()
          }>
          End snooze
        </ActionButton>
      ) : (
        <Button
          variant="text"
          icon={mdiAlarmSnooze}
          onClick={() => setIsSnoozeOpen(true)}>
          Snooze
        </Button>
      )}
      {canResumeAutomation(task) && (
        <ActionButton
          variant="text"
          icon={mdiTimerSand}
          onAction={() => resumeAutomation({taskId}).unwrap()}>
          Return to waiting
        </ActionButton>
      )}
      {isSnoozeOpen && (
        <SnoozeDialog taskId={taskId} onClose={() => setIsSnoozeOpen(false)} />
      )}
    </section>
  );
}
