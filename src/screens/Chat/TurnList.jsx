import {ActivityIndicator, FlatList, StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../theme';
import {AssistantMessage} from './AssistantMessage';
import {DeliveryStatus} from './DeliveryStatus';
import {useNewestTurnAnchor} from './useNewestTurnAnchor';
import {UserMessage} from './UserMessage';

/** The conversation, inverted so that older turns load above it without moving it. */
export function TurnList({conversation}) {
  const {query, turns, sendMessage, retryTurn, discardTurn} = conversation;
  const {listProps, handleTurnLayout} = useNewestTurnAnchor();

  function loadOlderTurns() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  function renderTurn({item: turn, index}) {
    return (
      <View
        style={styles.turn}
        onLayout={event => index === 0 && handleTurnLayout(event, turn)}>
        <UserMessage text={turn.text} />
        {turn.answer ? (
          <AssistantMessage
            message={turn.answer}
            isLatest={index === 0}
            onSend={sendMessage}
          />
        ) : (
          <DeliveryStatus
            turn={turn}
            isLatest={index === 0}
            onRetry={() => retryTurn(turn)}
            onDiscard={() => discardTurn(turn)}
          />
        )}
      </View>
    );
  }

  return (
    <FlatList
      {...listProps}
      inverted
      data={turns}
      keyExtractor={turn => turn.id}
      renderItem={renderTurn}
      initialNumToRender={3}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={loadOlderTurns}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator
            aria-label="Loading earlier messages"
            color={colors.primary}
          />
        ) : null
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'flex-end'},
  turn: {gap: spacing.md, paddingVertical: spacing.md},
});
