import { ChatListener } from './components/ChatListener';
import { BlockListScreen } from './screens/BlockListScreen';
import { ChatScreen } from './screens/ChatScreen';
import { MessagesScreen } from './screens/MessagesScreen';

export default {
  screens: [
    { name: 'Messages', component: MessagesScreen, path: 'chats' },
    { name: 'Chat', component: ChatScreen, path: 'chats/:threadId' },
    { name: 'BlockList', component: BlockListScreen },
  ],
  listeners: [ChatListener],
};
