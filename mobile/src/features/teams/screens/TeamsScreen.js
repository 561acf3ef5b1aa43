import { api } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import { Button, PagedList, Row, Screen } from '../../../components';
import { TeamCard } from '../components/TeamCard';

export function TeamsScreen({ navigation }) {
  const query = usePagedList(api.endpoints.listTeams);

  return (
    <Screen
      title="Teams"
      scroll={false}
      padded={false}
      footer={
        <Row>
          <Button
            label="Join by code"
            variant="secondary"
            onPress={() => navigation.navigate('JoinTeam')}
            flex
          />
          <Button label="New team" onPress={() => navigation.navigate('CreateTeam')} flex />
        </Row>
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <TeamCard team={item} />}
        empty={{
          icon: 'account-group-outline',
          title: "You're not on a team yet",
          message: 'Start one and invite your partners, or join with the code from your captain.',
        }}
      />
    </Screen>
  );
}
