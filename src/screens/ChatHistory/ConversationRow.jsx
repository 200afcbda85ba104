import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {spacing} from '../../theme';
import {formatRecentDate} from '../../utils/dates';

export function ConversationRow({conversation, onOpen, onDelete}) {
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          icon="chat-outline"
          title={conversation.title}
          subtitle={formatRecentDate(conversation.updatedAt)}
          trailing={false}
          onPress={onOpen}
        />
      </View>
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${conversation.title}`}
        color="textMuted"
        size={20}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    paddingVertical: spacing.xs,
  },
  summary: {flex: 1},
});
