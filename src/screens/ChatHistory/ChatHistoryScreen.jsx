import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {useListConversationsPagesQuery} from '../../api';
import {Button} from '../../components/Button';
import {Divider} from '../../components/Divider';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {ConversationRow} from './ConversationRow';
import {DeleteConversationSheet} from './DeleteConversationSheet';
import {UnsentConversations} from './UnsentConversations';

export function ChatHistoryScreen({navigation}) {
  const query = useListConversationsPagesQuery();
  const [conversationToDelete, setConversationToDelete] = useState(null);

  function openConversation(conversationId) {
    navigation.navigate('Chat', {conversationId});
  }

  return (
    <Screen header={<ScreenHeader title="Past chats" hasDivider />}>
      <UnsentConversations onOpen={openConversation} />
      <PagedList
        query={query}
        skeleton={<CardListSkeleton cardCount={6} />}
        emptyState={
          <EmptyState
            icon="chat-outline"
            title="No chats yet"
            message="Whatever you ask is kept here, so you can pick up where you left off.">
            <Button
              label="Ask for ideas"
              onPress={() => navigation.popTo('Chat')}
            />
          </EmptyState>
        }
        renderItem={({item}) => (
          <ConversationRow
            conversation={item}
            onOpen={() => openConversation(item.id)}
            onDelete={() => setConversationToDelete(item)}
          />
        )}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
      />
      <DeleteConversationSheet
        conversation={conversationToDelete}
        onClose={() => setConversationToDelete(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {gap: 0, paddingTop: 0},
});
