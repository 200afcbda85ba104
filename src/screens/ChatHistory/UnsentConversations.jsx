import {ScrollView, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {ListRow} from '../../components/ListRow';
import {selectUnsentMessages} from '../../store/messageQueueSlice';
import {colors, spacing} from '../../theme';

/** One row for each conversation with a queued message, which the server may not know yet. */
export function UnsentConversations({onOpen}) {
  const messages = useSelector(selectUnsentMessages);
  const firstMessages = messages.filter(
    message =>
      message ===
      messages.find(other => other.conversationId === message.conversationId),
  );
  if (firstMessages.length === 0) {
    return null;
  }
  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.content}>
      {firstMessages.map(({conversationId, input}) => (
        <ListRow
          key={conversationId}
          icon="clock-outline"
          tone="warning"
          title={input.text}
          subtitle="Not sent"
          onPress={() => onOpen(conversationId)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {
    maxHeight: '40%',
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  content: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs},
});
