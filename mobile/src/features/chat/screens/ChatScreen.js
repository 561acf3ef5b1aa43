import { useGetThreadQuery } from '../../../api/generatedApi';
import { Avatar, QueryState, Screen, SkeletonList, Text } from '../../../components';
import { NextSessionCard } from '../../coaching/components/NextSessionCard';
import { ChatMenu } from '../components/ChatMenu';
import { MessageComposer } from '../components/MessageComposer';
import { MessageList } from '../components/MessageList';
import { UnblockButton } from '../components/UnblockButton';

const PEER_ROLE_LABELS = { coach: 'Coach', player: 'Player' };

function ChatFooter({ thread }) {
  if (!thread.isPeerBlocked) {
    return <MessageComposer threadId={thread.id} />;
  }
  return (
    <>
      <Text variant="meta" color="textSecondary" align="center">
        You blocked {thread.peer.displayName}.
      </Text>
      <UnblockButton user={thread.peer} />
    </>
  );
}

export function ChatScreen({ route }) {
  const { threadId } = route.params;
  const query = useGetThreadQuery({ threadId });
  const thread = query.currentData;

  return (
    <Screen
      title={thread?.peer.displayName ?? 'Chat'}
      subtitle={PEER_ROLE_LABELS[thread?.peerRole]}
      leading={thread && <Avatar name={thread.peer.displayName} photoUrl={thread.peer.photoUrl} />}
      actions={thread && <ChatMenu thread={thread} />}
      footer={thread && <ChatFooter thread={thread} />}
      offlineMessage="You’re offline. Messages send when you’re back."
      scroll={false}
      padded={false}
    >
      {thread && <NextSessionCard coachId={thread.coachId} playerId={thread.playerId} hasGutter />}
      <QueryState padded query={query} skeleton={<SkeletonList variant="row" />}>
        {() => <MessageList threadId={threadId} />}
      </QueryState>
    </Screen>
  );
}
