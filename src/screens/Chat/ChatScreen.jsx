import {useCallback, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {IconButton} from '../../components/IconButton';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {selectUnsentMessages} from '../../store/messageQueueSlice';
import {ChatIntroduction} from './ChatIntroduction';
import {ChatSkeleton} from './ChatSkeleton';
import {Composer} from './Composer';
import {TurnList} from './TurnList';
import {useConversation} from './useConversation';

function selectUnsentConversationId(state) {
  return selectUnsentMessages(state).at(-1)?.conversationId;
}

/**
 * Takes one optional param: `message` to send at once, `isGift`, or `conversationId`.
 * With none, it resumes a conversation that has unsent messages.
 */
export function ChatScreen({navigation, route}) {
  const {conversationId, isGift, message} = route.params ?? {};
  const insets = useSafeAreaInsets();
  const unsentConversationId = useSelector(selectUnsentConversationId);
  const openConversation = useCallback(
    id => navigation.setParams({conversationId: id, message: undefined}),
    [navigation],
  );
  const conversation = useConversation(conversationId, openConversation);
  const {query, turns, sendMessage} = conversation;
  const hasNoParams = conversationId === undefined && !isGift && !message;
  useAnnouncement(turns[0]?.answer?.text);

  useEffect(() => {
    if (message) {
      sendMessage({text: message});
    }
  }, [message, sendMessage]);

  useEffect(() => {
    if (hasNoParams && unsentConversationId) {
      openConversation(unsentConversationId);
    }
  }, [hasNoParams, openConversation, unsentConversationId]);

  const action = conversationId ? (
    <IconButton
      icon="square-edit-outline"
      label="New chat"
      onPress={() => openConversation(null)}
    />
  ) : (
    <IconButton
      icon="history"
      label="Past chats"
      onPress={() => navigation.navigate('ChatHistory')}
    />
  );

  function renderTurns() {
    return <TurnList key={conversationId} conversation={conversation} />;
  }

  function renderContent() {
    if (!conversationId) {
      return !message && <ChatIntroduction onSend={sendMessage} />;
    }
    return turns.length > 0 ? (
      renderTurns()
    ) : (
      <QueryBoundary query={query} skeleton={<ChatSkeleton />}>
        {renderTurns}
      </QueryBoundary>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Ask Tuppence" hasDivider action={action} />}
      offlineMessage="You’re offline. We’ll send messages later.">
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}>
        <View style={styles.fill}>{renderContent()}</View>
        <Composer
          reply={turns.find(turn => turn.answer)?.answer.reply}
          refinements={turns[0]?.answer?.reply.refinements}
          startsWithGift={Boolean(isGift)}
          onSend={sendMessage}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
