import { useNavigation } from '@react-navigation/native';
import { Avatar, Badge, ListRow } from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { formatSessionKind, getStatusBadge } from '../sessionText';

function getAttentionBadge(session) {
  if (session.status === 'cancelled') {
    return getStatusBadge(session);
  }
  if (session.paymentStatus === 'unpaid') {
    return { label: 'Unpaid', tone: 'warning' };
  }
  const needsNote = session.status === 'completed' && !session.hasNote && session.player.username;
  return needsNote ? { label: 'No note', tone: 'accent' } : null;
}

/** A session as its coach sees it in a list. */
export function SessionRow({ session }) {
  const navigation = useNavigation();
  const { player, amountCents } = session;
  const badge = getAttentionBadge(session);
  const terms = [formatSessionKind(session), amountCents > 0 && formatMoney(amountCents)];

  return (
    <ListRow
      leading={<Avatar name={player.displayName} photoUrl={player.photoUrl} />}
      title={player.displayName}
      subtitle={`${formatDateTime(session.startAt, session.timeZone)}\n${terms.filter(Boolean).join(' · ')}`}
      trailing={badge && <Badge {...badge} />}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
}
