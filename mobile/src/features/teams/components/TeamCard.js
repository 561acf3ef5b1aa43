import { useNavigation } from '@react-navigation/native';

import { Avatar, Badge, Card, ListRow, Stack } from '../../../components';
import { makeStyles } from '../../../theme';
import { pluralize } from '../../../utils/text';
import { InvitationActions } from './InvitationActions';

export function TeamCard({ team }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isInvitation = team.viewerStatus === 'invited';
  const playerCount = pluralize(team.memberCount, 'player');

  return (
    <Card variant={isInvitation ? 'highlighted' : 'default'} padding={null} gap={null}>
      <ListRow
        leading={
          <Avatar name={team.name} shape="square" size={52} highlighted={team.isViewerCaptain} />
        }
        title={team.name}
        subtitle={isInvitation ? `You're invited · ${playerCount}` : playerCount}
        trailing={team.isViewerCaptain ? <Badge label="Captain" tone="accent" /> : null}
        onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })}
      />
      {isInvitation ? (
        <Stack style={styles.actions}>
          <InvitationActions team={team} />
        </Stack>
      ) : null}
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  actions: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
