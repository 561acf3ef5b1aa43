import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildEvent } from '../../events/testFactories';
import { buildDraw, buildEntry } from '../../matches/testFactories';
import { DrawPreviewScreen } from './DrawPreviewScreen';

const NAMES = ['Aces', 'Blocks', 'Cuts', 'Digs', 'Eagles', 'Floaters'];
const SUMMARY = {
  guaranteedMatchCount: 1,
  totalMatchCount: 5,
  estimatedFinishAt: '2027-04-17T20:00:00Z',
};

function buildSeededDraw(overrides) {
  const entries = NAMES.map((name, index) => buildEntry(name, { seed: index + 1 }));
  return buildDraw({ entries, summary: SUMMARY, ...overrides });
}

function buildPreview(openHolds = []) {
  const ratings = Object.fromEntries(NAMES.map((name) => [name, 1500]));
  return { draw: buildSeededDraw(), ratings, openHolds };
}

function buildPool(index, names) {
  const standings = names.map((registrationId) => ({ registrationId }));
  return { index, name: `Pool ${index + 1}`, hasScore: false, standings };
}

async function renderDraw(responses, eventOverrides) {
  const rendered = await renderScreen(DrawPreviewScreen, {
    params: { eventId: 'e1' },
    responses: {
      'GET /api/events/e1': buildEvent(eventOverrides),
      'GET /api/events/e1/draw': buildDraw({ isPublished: false }),
      'POST /api/events/e1/draw/preview': buildPreview(),
      'PUT /api/events/e1/draw': {},
      ...responses,
    },
  });
  const expectBody = (route, body) =>
    waitFor(() => expect(rendered.fakeApi.getRequests(route)).toMatchObject([{ body }]));
  return { ...rendered, expectBody };
}

async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

it('publishes the reordered seeds', async () => {
  const { expectBody } = await renderDraw();

  await pressControl('button', /^Floaters/);
  await fireEvent.changeText(await screen.findByLabelText('New seed'), '1');
  await pressControl('button', 'Move');
  await pressControl('button', 'Publish the draw');
  await pressControl('button', 'Publish');

  await expectBody('PUT /api/events/e1/draw', {
    registrationIds: ['Floaters', ...NAMES.slice(0, -1)],
    releasesHolds: false,
  });
});

it('names the open holds before releasing them', async () => {
  const { expectBody } = await renderDraw({
    'POST /api/events/e1/draw/preview': buildPreview([
      { registrationId: 'r7', name: 'Latecomers' },
    ]),
  });

  await pressControl('button', 'Publish the draw');
  await screen.findByText(/Not paid yet: Latecomers/);
  await pressControl('button', 'Publish');

  await expectBody('PUT /api/events/e1/draw', { releasesHolds: true });
});

it('points to the registrations when there are too few entries', async () => {
  const { navigation } = await renderDraw({
    'POST /api/events/e1/draw/preview': apiError(409, 'too_few_entries'),
  });

  await pressControl('button', 'Open registrations');

  expect(navigation.navigate).toHaveBeenCalledWith('Registrations', { eventId: 'e1' });
});

it('swaps entries between pools that have no score', async () => {
  const pools = [buildPool(0, NAMES.slice(0, 3)), buildPool(1, NAMES.slice(3))];
  const draw = buildSeededDraw({
    format: 'pool_play',
    canRedraw: false,
    playoffStatus: 'waiting',
    pools,
  });
  const { expectBody } = await renderDraw({
    'GET /api/events/e1/draw': draw,
    'PUT /api/events/e1/draw/pools': {},
  });

  await pressControl('radio', /Aces/);
  await pressControl('radio', /Digs/);
  await pressControl('button', 'Save pools');

  await expectBody('PUT /api/events/e1/draw/pools', {
    pools: [
      ['Digs', 'Blocks', 'Cuts'],
      ['Aces', 'Eagles', 'Floaters'],
    ],
  });
});

it('publishes the reviewed playoff seeding', async () => {
  const gold = ['Aces', 'Blocks'].map((name) =>
    buildEntry(name, { poolName: 'Pool A', poolRank: 1, wins: 3, losses: 0 }),
  );
  const { expectBody } = await renderDraw({
    'GET /api/events/e1/draw': buildDraw({ canRedraw: false, playoffStatus: 'ready' }),
    'GET /api/events/e1/draw/playoff': { gold, silver: [] },
    'PUT /api/events/e1/draw/playoff': {},
  });

  await pressControl('button', 'Move Blocks up');
  await pressControl('button', 'Publish the playoff');

  await expectBody('PUT /api/events/e1/draw/playoff', { gold: ['Blocks', 'Aces'] });
});
