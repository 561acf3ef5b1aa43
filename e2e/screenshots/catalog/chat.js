async function getFirstChatLink(api) {
  const { items } = await api.get('/api/chat/threads');
  return `chats/${items[0].id}`;
}

export default [
  { name: 'messages', login: 'renee', link: 'chats' },
  { name: 'chat', login: 'maya', link: getFirstChatLink },
  { name: 'block-list', login: 'maya', screen: 'BlockList' },
];
