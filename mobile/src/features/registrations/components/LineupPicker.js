import {
  Avatar,
  Icon,
  ListGroup,
  Row,
  SectionHeader,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { formatLineupCount } from '../registrationText';

function PlayerCheckbox({ member, isSelected, onToggle }) {
  const { user, isRegistered } = member;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={user.displayName}
      disabled={isRegistered}
      onPress={onToggle}
    >
      <Row gap="md" padding="md">
        <Avatar name={user.displayName} photoUrl={user.photoUrl} size={32} />
        <Stack gap={null} flex>
          <Text
            variant="bodyStrong"
            color={isRegistered ? 'textSecondary' : 'text'}
            numberOfLines={1}
          >
            {user.displayName}
          </Text>
          {isRegistered ? (
            <Text variant="meta" color="textSecondary">
              Playing with another team
            </Text>
          ) : null}
        </Stack>
        {isRegistered ? null : (
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={isSelected ? 'text' : 'textTertiary'}
          />
        )}
      </Row>
    </Touchable>
  );
}

/** `lineup` is the result of `useLineupSelection`. */
export function LineupPicker({ team, size, lineup }) {
  return (
    <Stack gap="sm">
      <SectionHeader
        variant="overline"
        title="Lineup"
        detail={formatLineupCount(lineup.selectedIds.length, size)}
      />
      <ListGroup>
        {team.members.map((member) => (
          <PlayerCheckbox
            key={member.user.id}
            member={member}
            isSelected={lineup.selectedIds.includes(member.user.id)}
            onToggle={() => lineup.togglePlayer(member.user.id)}
          />
        ))}
      </ListGroup>
    </Stack>
  );
}
