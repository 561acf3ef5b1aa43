import { useNavigation } from '@react-navigation/native';
import { Avatar, IconButton, ListGroup, ListRow } from '../../../components';
import { useOpenChat } from '../../chat/hooks/useOpenChat';

export function SessionPeerRow({ session, isCoach }) {
  const navigation = useNavigation();
  const openChat = useOpenChat();
  const peer = isCoach ? session.player : session.coach;
  const pair = { coachId: session.coach.id, playerId: session.player.id };
  const isDeleted = peer.username === null;

  function openPeer() {
    if (isCoach) {
      navigation.navigate('Progress', pair);
    } else {
      navigation.navigate('CoachProfile', { coachId: peer.id });
    }
  }

  const messageButton = (
    <IconButton
      icon="message-outline"
      label={`Message ${peer.displayName}`}
      onPress={() => openChat(pair)}
    />
  );

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={peer.displayName} photoUrl={peer.photoUrl} />}
        title={peer.displayName}
        subtitle={isCoach ? 'Player' : 'Your coach'}
        onPress={isDeleted ? undefined : openPeer}
        trailing={isDeleted ? null : messageButton}
      />
    </ListGroup>
  );
}
