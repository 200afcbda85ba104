import {act, screen} from '@testing-library/react-native';

import {mockApi} from '../../../test/support/fakeApi';
import {renderScreen} from '../../../test/support/renderScreen';
import {networkChanged} from '../../store/connectivitySlice';
import {messageQueued} from '../../store/messageQueueSlice';
import {ChatHistoryScreen} from './ChatHistoryScreen';

const CONVERSATION = {
  id: 'conversation-1',
  title: 'A teapot',
  updatedAt: '2027-01-04T10:00:00Z',
};

async function renderHistory() {
  const items = [CONVERSATION];
  mockApi({
    'GET /conversations': {items, nextCursor: null},
    'DELETE /conversations/conversation-1': () => items.pop(),
  });
  const result = await renderScreen(ChatHistoryScreen, {otherRoutes: ['Chat']});
  await screen.findByText('A teapot');
  return result;
}

it('opens a past conversation', async () => {
  const {openedRoutes, user} = await renderHistory();

  await user.press(screen.getByText('A teapot'));

  expect(openedRoutes).toEqual([
    {name: 'Chat', params: {conversationId: 'conversation-1'}},
  ]);
});

it('deletes a conversation after confirmation', async () => {
  const {user} = await renderHistory();

  await user.press(screen.getByRole('button', {name: 'Delete A teapot'}));
  await user.press(screen.getByRole('button', {name: 'Delete chat'}));

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

it('lists a conversation that was started offline', async () => {
  const {store} = await renderHistory();
  const input = {id: 'message-1', text: 'A kettle'};

  await act(() => {
    store.dispatch(networkChanged(false));
    store.dispatch(
      messageQueued({conversationId: 'new', isConversationNew: true, input}),
    );
  });

  expect(screen.getByRole('button', {name: /A kettle/})).toHaveTextContent(
    /Not sent/,
  );
});
