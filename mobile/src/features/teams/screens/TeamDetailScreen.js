import { useState } from 'react';
import { View } from 'react-native';

import { useGetTeamQuery, useGetTeamRecordQuery } from '../../../api/generatedApi';
import {
  Avatar,
  Card,
  ContentTabs,
  QueryState,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../components';
import { makeStyles } from '../../../theme';
import { toZonedMoment } from '../../../utils/dates';
import { InvitationActions } from '../components/InvitationActions';
import { TeamEvents } from '../components/TeamEvents';
import { TeamMenu } from '../components/TeamMenu';
import { TeamRecord } from '../components/TeamRecord';
import { TeamResults } from '../components/TeamResults';
import { TeamRoster } from '../components/TeamRoster';

const LONG_NAME_LENGTH = 24;

const TAB_OPTIONS = [
  { value: 'roster', label: 'Roster' },
  { value: 'results', label: 'Results' },
  { value: 'events', label: 'Events' },
];

function TeamHeading({ team }) {
  const year = toZonedMoment(team.createdAt).year();

  return (
    <Row gap="lg">
      <Avatar
        name={team.name}
        shape="square"
        size={68}
        highlighted={team.viewerStatus === 'confirmed'}
      />
      <Stack gap={null} flex>
        <Text variant={team.name.length > LONG_NAME_LENGTH ? 'subsection' : 'headline'}>
          {team.name}
        </Text>
        <Text variant="meta" color="textSecondary">
          {team.isDisbanded ? `Founded in ${year}` : `Playing together since ${year}`}
        </Text>
      </Stack>
    </Row>
  );
}

export function TeamDetailScreen({ route }) {
  const styles = useStyles();
  const { teamId } = route.params;
  const teamQuery = useGetTeamQuery({ teamId });
  const recordQuery = useGetTeamRecordQuery({ teamId });
  const [tab, setTab] = useState('roster');
  const isMember = teamQuery.currentData?.viewerStatus === 'confirmed';

  return (
    <Screen
      gap="md"
      actions={isMember ? <TeamMenu team={teamQuery.currentData} /> : null}
      onRefresh={() => Promise.all([teamQuery.refetch(), recordQuery.refetch()])}
    >
      <QueryState query={teamQuery}>
        {(team) => (
          <>
            <TeamHeading team={team} />
            {team.viewerStatus === 'invited' ? (
              <Card variant="highlighted" gap="md">
                <Text variant="cardTitle">You're invited to join this team</Text>
                <InvitationActions team={team} />
              </Card>
            ) : null}
            <TeamRecord record={recordQuery.currentData} />
            <View style={styles.tabs}>
              <ContentTabs options={TAB_OPTIONS} value={tab} onChange={setTab} />
            </View>
            {tab === 'roster' ? <TeamRoster team={team} /> : null}
            {tab === 'results' ? <TeamResults recordQuery={recordQuery} /> : null}
            {tab === 'events' ? <TeamEvents team={team} record={recordQuery.currentData} /> : null}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  tabs: { marginHorizontal: -spacing.gutter },
}));
