import { ChipGroup, ListGroup, ListRow, Notice } from '../../../components';
import { pluralize } from '../../../utils/text';
import { LineupPicker } from './LineupPicker';

/** Picks one of the viewer's teams and its lineup, or says what is missing for that. */
export function TeamChoice({ viewer, team, lineup, onSelectTeam, onOpenScreen }) {
  if (!team) {
    return (
      <>
        <Notice
          icon="account-group-outline"
          title="A captain registers the team"
          message="Start a team and invite your partners, or ask your captain to register."
        />
        <ListGroup>
          <ListRow icon="plus" title="Create a team" onPress={() => onOpenScreen('CreateTeam')} />
        </ListGroup>
      </>
    );
  }
  return (
    <>
      <ChipGroup
        label="Team"
        options={viewer.captainedTeams.map(({ id, name }) => ({ value: id, label: name }))}
        value={team.id}
        onChange={onSelectTeam}
      />
      <LineupPicker team={team} size={viewer.lineupSize} lineup={lineup} />
      {lineup.missingPlayerCount > 0 ? (
        <Notice
          tone="warning"
          message={`${team.name} needs ${pluralize(lineup.missingPlayerCount, 'more player')} for this event. Invited players count once they accept.`}
          action={{
            label: 'Invite players',
            onPress: () => onOpenScreen('TeamDetail', { teamId: team.id }),
          }}
        />
      ) : null}
    </>
  );
}
