import { BottomSheet, ListGroup, ListRow, Text } from '../../../components';

export function PlayoffChoiceSheet({ visible, onClose, onSelect }) {
  return (
    <BottomSheet visible={visible} onClose={onClose} title="This changes the seeding">
      <Text color="textSecondary">
        The corrected result changes the standings that the bracket was drawn from.
      </Text>
      <ListGroup>
        <ListRow
          icon="lock-outline"
          title="Keep the bracket"
          subtitle="Only the standings change"
          onPress={() => onSelect('keep')}
        />
        <ListRow
          icon="tournament"
          title="Reseed the bracket"
          subtitle="Matchups follow the new standings"
          onPress={() => onSelect('reseed')}
        />
      </ListGroup>
    </BottomSheet>
  );
}
