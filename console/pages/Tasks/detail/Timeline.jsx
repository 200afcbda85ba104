import {
  mdiAccountOutline,
  mdiEmailFastOutline,
  mdiEmailOutline,
  mdiFlagCheckered,
  mdiHelp,
  mdiNoteTextOutline,
  mdiPhoneOutline,
  mdiTagOutline,
} from '@mdi/js';

import {Badge} from '../../../components/Badge';
import {Icon} from '../../../components/Icon';
import {getToneStyle} from '../../../theme/getToneStyle';
import {formatDateTime} from '../../../utils/dates';
import {EmailText} from './EmailText';
import styles from './Timeline.module.css';

const ICONS_BY_KIND = {
  message_sent: mdiEmailFastOutline,
  reply: mdiEmailOutline,
  offer: mdiTagOutline,
  decision_request: mdiHelp,
  note: mdiNoteTextOutline,
  outcome: mdiFlagCheckered,
  call: mdiPhoneOutline,
  user_action: mdiAccountOutline,
};
const DECISION_BADGES = {
  pending: {label: 'Awaiting answer', tone: 'violet'},
  accepted: {label: 'Accepted', tone: 'success'},
  rejected: {label: 'Declined', tone: 'accent'},
  superseded: {label: 'Withdrawn'},
  expired: {label: 'Expired'},
};

/** Titles address the customer, so "You approved" would read as the operator's own action. */
function getTitle({kind, title}) {
  return kind === 'user_action'
    ? title.replace(/^You/, 'Customer').replace('yourself', 'themselves')
    : title;
}

/** A question that got an answer is stored as accepted. The next event holds the answer. */
function getDecisionBadge({kind, decision}) {
  const badge = DECISION_BADGES[decision];
  return kind !== 'offer' && decision === 'accepted'
    ? {...badge, label: 'Answered'}
    : badge;
}

function EventContent({event}) {
  const {email, body, decision, amountPence} = event;
  if (email?.status === 'received') {
    return (
      <>
        {decision && <p className={styles.body}>{body}</p>}
        <EmailText email={email} amountPence={amountPence} />
      </>
    );
  }
  return (
    <>
      <p className={styles.body}>{body}</p>
      {email && (
        <details>
          <summary>Read the email</summary>
          <EmailText email={email} />
        </details>
      )}
    </>
  );
}

function TimelineItem({event}) {
  return (
    <li className={styles.item}>
      <span
        className={styles.marker}
        style={getToneStyle(event.isInternal ? 'neutral' : 'primary')}>
        <Icon path={ICONS_BY_KIND[event.kind]} size={16} />
      </span>
      <div className={styles.content}>
        <div className={styles.heading}>
          <strong>{getTitle(event)}</strong>
          {event.isInternal && <Badge label="Internal" />}
          {event.decision && <Badge {...getDecisionBadge(event)} />}
          <small>{formatDateTime(event.at)}</small>
        </div>
        <EventContent event={event} />
        {event.operator && <small>By {event.operator.name}</small>}
      </div>
    </li>
  );
}

export function Timeline({events}) {
  return (
    <ol aria-label="Timeline" tabIndex={0} className={styles.timeline}>
      {events.map(event => (
        <TimelineItem key={event.id} event={event} />
      ))}
    </ol>
  );
}
