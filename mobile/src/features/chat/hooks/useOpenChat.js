import { useNavigation } from '@react-navigation/native';
import { useOpenThreadMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';

/** Returns `openChat({coachId, playerId})`, which shows that pair's thread. */
export function useOpenChat() {
  const navigation = useNavigation();
  const [openThread] = useToastMutation(useOpenThreadMutation);

  return async function openChat(threadCreate) {
    const { data: thread } = await openThread({ threadCreate });
    if (thread) {
      navigation.navigate('Chat', { threadId: thread.id });
    }
  };
}
