import { useDeletePickupMatchMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { IconButton, ListGroup, ListRow, SectionHeader, useConfirm } from '../../../components';

const RECENT_MATCH_COUNT = 10;

export function RecordedMatches({ matches }) {
  const confirm = useConfirm();
  const [deleteMatch] = useToastMutation(useDeletePickupMatchMutation, {
    successMessage: 'Match deleted',
  });

  async function handleDelete(match) {
    const isConfirmed = await confirm({
      title: `Delete ${match.name}?`,
      message: 'Its rating changes are taken back.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      await deleteMatch({ matchId: match.id });
    }
  }

  if (matches.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Latest results" />
      <ListGroup>
        {matches
          .slice(-RECENT_MATCH_COUNT)
          .reverse()
          .map((match) => (
            <ListRow
              key={match.id}
              title={`${match.sideA.name} vs ${match.sideB.name}`}
              subtitle={match.sets.map(({ a, b }) => `${a}–${b}`).join(', ')}
              trailing={
                <IconButton
                  icon="trash-can-outline"
                  label={`Delete ${match.name}`}
                  onPress={() => handleDelete(match)}
                />
              }
            />
          ))}
      </ListGroup>
    </>
  );
}
