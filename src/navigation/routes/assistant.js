import {ChatScreen} from '../../screens/Chat/ChatScreen';
import {ChatHistoryScreen} from '../../screens/ChatHistory/ChatHistoryScreen';

export const assistantRoutes = [
  {name: 'Chat', component: ChatScreen, path: 'chat'},
  {name: 'ChatHistory', component: ChatHistoryScreen, path: 'chats'},
];
