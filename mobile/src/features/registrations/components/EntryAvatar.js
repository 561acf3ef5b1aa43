import { Avatar } from '../../../components';

export function EntryAvatar({ entry, highlighted }) {
  return (
    <Avatar
      name={entry.name}
      photoUrl={entry.teamId ? null : entry.players[0]?.photoUrl}
      shape={entry.teamId ? 'square' : 'circle'}
      highlighted={highlighted}
    />
  );
}
