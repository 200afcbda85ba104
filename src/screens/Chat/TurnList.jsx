import {useRef} from 'react';
import {ActivityIndicator, FlatList, StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../theme';
import {AssistantMessage} from './AssistantMessage';
import {DeliveryStatus} from './DeliveryStatus';
import {UserMessage} from './UserMessage';

/** The conversation, inverted so that older turns load above it without moving it. */
export function TurnList({conversation}) {
  const {query, turns, sendMessage, retryTurn, discardTurn} = conversation;
  const listRef = useRef(null);
  const heightsRef = useRef({list: 0, newestTurn: 0});

  /** Six cards are taller than the screen, so the newest turn is shown from its top. */
  function scrollToNewestTurn() {
    const {list, newestTurn} = heightsRef.current;
    listRef.current?.scrollToOffset({
      offset: Math.max(newestTurn - list, 0),
      animated: false,
    });
  }

  function handleListLayout({nativeEvent}) {
    const isFirstLayout = heightsRef.current.list === 0;
    heightsRef.current.list = nativeEvent.layout.height;
    if (isFirstLayout) {
      scrollToNewestTurn();
    }
  }

  function handleTurnLayout({nativeEvent}, index) {
    if (index === 0) {
      heightsRef.current.newestTurn = nativeEvent.layout.height;
      scrollToNewestTurn();
    }
  }

  function loadOlderTurns() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  function renderTurn({item: turn, index}) {
    return (
      <View
        style={styles.turn}
        onLayout={event => handleTurnLayout(event, index)}>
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
      ref={listRef}
      inverted
      data={turns}
      keyExtractor={turn => turn.id}
      renderItem={renderTurn}
      initialNumToRender={3}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onLayout={handleListLayout}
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
