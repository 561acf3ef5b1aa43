import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildEvent } from '../../events/testFactories';
import { EventEditorScreen } from './EventEditorScreen';

const EDIT_PARAMS = { eventId: 'e1' };
const DUPLICATE_PARAMS = { duplicateOfId: 'e1' };

async function renderEditor(params, responses) {
  const rendered = await renderScreen(EventEditorScreen, {
    params,
    responses: {
      'GET /api/events/e1': buildEvent({ isOrganizer: true }),
      'POST /api/events': buildEvent({ id: 'e2' }),
      'PUT /api/events/e1': buildEvent(),
      ...responses,
    },
  });
  await screen.findByLabelText('Event name');
  const expectBody = (route, body) =>
    waitFor(() => expect(rendered.fakeApi.getRequests(route)).toMatchObject([{ body }]));
  return { ...rendered, expectBody };
}

async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function enterText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

it('stays on a step until it is valid', async () => {
  await renderEditor({});

  await pressControl('button', 'Next: Venue');

  expect(await screen.findByText('Give your event a name.')).toBeOnTheScreen();
});

it('publishes a pickup game with no format step', async () => {
  const { expectBody, navigation } = await renderEditor({});

  await enterText('Event name', 'Sunset Sixes');
  await pressControl('radio', /Pickup game/);
  await pressControl('button', 'Next: Venue');
  await pressControl('radio', 'Other address');
  await enterText('Address', '12 Oak St');
  await pressControl('button', 'Next: Entries');
  await enterText('Fee per player', ' $12.50');
  await pressControl('button', 'Next: Review');
  await pressControl('button', 'Publish');

  await expectBody('POST /api/events', {
    type: 'pickup',
    format: null,
    venueText: '12 Oak St',
    feeCents: 1250,
    isDraft: false,
  });
  await waitFor(() =>
    expect(navigation.replace).toHaveBeenCalledWith('EventDetail', { eventId: 'e2' }),
  );
});

it('saves a duplicate for another division as a draft', async () => {
  const { expectBody } = await renderEditor(DUPLICATE_PARAMS);

  await pressControl('radio', 'AA');
  await pressControl('tab', 'Review');
  await pressControl('button', 'Save draft');

  await expectBody('POST /api/events', { division: 'AA', courtId: 'c1', isDraft: true });
});

it('takes the fee in person when the server has no processor', async () => {
  const { expectBody } = await renderEditor(EDIT_PARAMS, {
    'GET /api/payments/availability': { isAvailable: false },
  });

  await pressControl('tab', 'Entries');
  await screen.findByText('Players pay in person');
  await pressControl('button', 'Save changes');

  await expectBody('PUT /api/events/e1', { paymentMode: 'in_person' });
});

it('changes the scoring and match length of one stage', async () => {
  const { expectBody } = await renderEditor(EDIT_PARAMS);

  await pressControl('tab', 'Format');
  await pressControl('button', /Bracket matches/);
  await pressControl('radio', 'One set');
  await pressControl('button', 'Done');
  await pressControl('button', 'Save changes');

  await expectBody('PUT /api/events/e1', {
    drawOptions: { bracketScoring: { setCount: 1 }, bracketMatchMinutes: 20, poolScoring: null },
  });
});

it('shows a refused capacity beside its field', async () => {
  await renderEditor(EDIT_PARAMS, {
    'PUT /api/events/e1': apiError(409, 'capacity_below_reserved', { reservedCount: 13 }),
  });

  await pressControl('button', 'Save changes');

  expect(
    await screen.findByText("13 spots are taken, so you can't go below that."),
  ).toBeOnTheScreen();
});

it('asks before moving an event that has entries', async () => {
  await renderEditor(EDIT_PARAMS);

  await pressControl('tab', 'Venue');
  await pressControl('radio', 'Other address');
  await enterText('Address', '12 Oak St');
  await pressControl('button', 'Save changes');

  expect(await screen.findByText('Change the time or venue?')).toBeOnTheScreen();
});
