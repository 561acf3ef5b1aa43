import { CreateTeamScreen } from './screens/CreateTeamScreen';
import { JoinTeamScreen } from './screens/JoinTeamScreen';
import { TeamDetailScreen } from './screens/TeamDetailScreen';
import { TeamsScreen } from './screens/TeamsScreen';

export default {
  screens: [
    { name: 'Teams', component: TeamsScreen, path: 'teams' },
    { name: 'CreateTeam', component: CreateTeamScreen },
    { name: 'JoinTeam', component: JoinTeamScreen, path: 'join/:shareCode' },
    { name: 'TeamDetail', component: TeamDetailScreen, path: 'teams/:teamId' },
  ],
};
