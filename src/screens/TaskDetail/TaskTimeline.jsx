import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Badge} from '../../components/Badge';
import {Headline} from '../../components/Headline';
import {Text} from '../../components/Text';
import {TimelineItem} from '../../components/TimelineItem';
import {Touchable} from '../../components/Touchable';
import {spacing} from '../../theme';
import {formatRecentDate} from '../../utils/dates';

const ICONS_BY_KIND = {
  message_sent: 'email-fast-outline',
  reply: 'email-outline',
  offer: 'tag-outline',
  decision_request: 'comment-question-outline',
  note: 'note-text-outline',
  outcome: 'flag-outline',
  call: 'phone-outline',
  user_action: 'account-check-outline',
};

/** A request that the user answered needs no label: the answer is the next event. */
const LABELS_BY_DECISION = {superseded: 'No longer open', expired: 'Ended'};

function getMarker(event, task) {
  if (event.kind === 'outcome' && task.status === 'succeeded') {
    return {icon: 'check', tone: 'solid'};
  }
  const isFollowUp = event.email?.letterKind === 'follow_up';
  return {
    icon: isFollowUp ? 'bell-ring-outline' : ICONS_BY_KIND[event.kind],
    tone: event.decision === 'pending' ? 'action' : 'primary',
  };
}

function EventItem({task, event, isLast}) {
  const navigation = useNavigation();
  const decisionLabel = LABELS_BY_DECISION[event.decision];
  const item = (
    <TimelineItem
      {...getMarker(event, task)}
      title={event.title}
      dateLabel={formatRecentDate(event.at)}
      isLast={isLast}>
      {Boolean(event.body || event.email) && (
        <Text color="textMuted">
          {event.body && `${event.body} `}
          {event.email && (
            <Text variant="label" color="primary">
              {event.kind === 'decision_request'
                ? 'Read their email'
                : 'Read\u00a0it'}
            </Text>
          )}
        </Text>
      )}
      {decisionLabel && (
        <Badge tone="neutral" label={decisionLabel} style={styles.badge} />
      )}
    </TimelineItem>
  );
  return event.email ? (
    <Touchable
      onPress={() =>
        navigation.navigate('TaskEmail', {taskId: task.id, eventId: event.id})
      }>
      {item}
    </Touchable>
  ) : (
    <View accessible>{item}</View>
  );
}

export function TaskTimeline({task}) {
  return (
    <View>
      <Headline variant="heading" title="So far" style={styles.headline} />
      {task.events.map((event, index) => (
        <EventItem
          key={event.id}
          task={task}
          event={event}
          isLast={index === task.events.length - 1}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {marginTop: spacing.sm, marginBottom: spacing.md},
  badge: {alignSelf: 'flex-start'},
});
