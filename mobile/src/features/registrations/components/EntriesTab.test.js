import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../../../tests/factories';
import { renderWithProviders } from '../../../../tests/renderScreen';
import { buildEvent } from '../../events/testFactories';
import { buildCaptainViewer, buildPlayer, buildRegistration } from '../testFactories';
import { EntriesTab } from './EntriesTab';

const INVITE = 'POST /api/events/e1/free-agent-invitations';

function renderTab(viewer = buildCaptainViewer()) {
  const freeAgent = { user: buildPlayer('ana', 'Ana Kowal'), note: 'Blocker', rating: 1540 };
  return renderWithProviders(<EntriesTab event={buildEvent()} />, {
    responses: {
      'GET /api/events/e1/entries': buildPage([
        buildRegistration({ teamId: 't2', name: 'Net Gains' }),
      ]),
      'GET /api/events/e1/free-agents': buildPage([freeAgent]),
      'GET /api/events/e1/viewer-registration': viewer,
      [INVITE]: { teamId: 't1' },
    },
  });
}

async function openInviteSheet() {
  fireEvent.press(screen.getByRole('radio', { name: 'Free agents' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Invite Ana Kowal' }));
  return screen.findByRole('button', { name: 'Send invitation' });
}

it('opens the team of an entry', async () => {
  const { navigation } = await renderTab();
  fireEvent.press(await screen.findByRole('button', { name: /Net Gains/ }));
  expect(navigation.navigate).toHaveBeenCalledWith('TeamDetail', { teamId: 't2' });
});

it("invites a free agent to the captain's team", async () => {
  const { fakeApi } = await renderTab();
  fireEvent.press(await openInviteSheet());
  await waitFor(() =>
    expect(fakeApi.getRequests(INVITE)).toMatchObject([{ body: { userId: 'ana', teamId: 't1' } }]),
  );
});

it('lets a free agent start a team with another', async () => {
  const { fakeApi } = await renderTab(
    buildCaptainViewer({ captainedTeams: [], isFreeAgent: true }),
  );
  const sendButton = await openInviteSheet();
  fireEvent.changeText(screen.getByLabelText('Team name'), 'Blind Date');
  fireEvent.press(sendButton);
  await waitFor(() =>
    expect(fakeApi.getRequests(INVITE)).toMatchObject([{ body: { teamName: 'Blind Date' } }]),
  );
});
