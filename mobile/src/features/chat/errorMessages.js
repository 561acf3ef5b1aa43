export default {
  chat_blocked: 'Messages are blocked in this chat.',
  chat_not_allowed: 'This chat isn’t available.',
};
