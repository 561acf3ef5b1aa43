import { createEvent } from './support/events.js';
import { expect, test } from './support/fixtures.js';
import { findText, pressButton } from './support/screens.js';

const ORGANIZER = { displayName: 'Omar Diaz', roles: ['organizer'] };
const ONE_SET = { setCount: 1 };

function addTeams(organizer, event, teamCount) {
  const names = Array.from({ length: teamCount }, (_, index) => `Team ${index + 1}`).join('\n');
  return organizer.api.post(`/api/events/${event.id}/guest-registrations`, { names });
}

async function publishDraw(page) {
  await pressButton(page, 'Publish the draw');
  await pressButton(page, 'Publish');
  await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible();
}

async function openCourtBoard(page) {
  await pressButton(page, 'Manage event');
  await pressButton(page, 'Court board');
}

/** Scores the first match of the court board's order of play, 21–15 to its first side. */
async function scoreNextMatch(page, expectedProgress) {
  await page
    .getByRole('button', { name: /^Team \d+ vs Team \d+,/ })
    .first()
    .click();
  await page.getByRole('radio', { name: 'Enter sets' }).click();
  await page
    .getByLabel(/^Set 1 points/)
    .first()
    .fill('21');
  await page
    .getByLabel(/^Set 1 points/)
    .last()
    .fill('15');
  await pressButton(page, 'Save set 1');
  await pressButton(page, 'Submit final');
  await expect(findText(page, `${expectedProgress} matches played`)).toBeVisible();
}

/** Submits, through the API, a win for the better seed in each unplayed pool match. */
async function finishPools(organizer, event) {
  const { matches } = await organizer.api.get(`/api/events/${event.id}/draw`);
  for (const { id, version, stage, status, sideA, sideB } of matches) {
    if (stage === 'pool' && status === 'scheduled') {
      const sets = [sideA.seed < sideB.seed ? { a: 21, b: 15 } : { a: 15, b: 21 }];
      await organizer.api.put(`/api/matches/${id}/result`, { version, sets });
    }
  }
}

test('an organizer drafts, publishes and edits a tournament', async ({ createUser, openApp }) => {
  const organizer = await createUser(ORGANIZER);
  const page = await openApp(organizer, { link: 'organizer' });

  await pressButton(page, 'New event');
  await page.getByLabel('Event name').fill('Harbor Lights Open');
  await pressButton(page, 'Next: Venue');
  await page.getByRole('button', { name: /^Court/ }).click();
  await page.getByLabel('Search courts').fill('jaycee');
  await page.getByRole('button', { name: /Jaycee Park/ }).click();
  await pressButton(page, 'Next: Entries');
  await page.getByLabel('Number of teams').fill('12');
  await page.getByLabel('Fee per team').fill('$42.50');
  await pressButton(page, 'Next: Format');
  await page.getByRole('button', { name: /^Format/ }).click();
  await page.getByRole('radio', { name: /Pool play/ }).click();
  await expect(findText(page, 'With 12 teams on 2 courts · 3 pools of 4')).toBeVisible();
  await pressButton(page, 'Next: Review');
  await pressButton(page, 'Save draft');
  await pressButton(page, 'Publish event');
  await expect(page.getByRole('button', { name: 'Make the draw' })).toBeVisible();

  await pressButton(page, 'Manage event');
  await pressButton(page, 'Edit event');
  await page.getByLabel('Event name').fill('Harbor Lights Classic');
  await pressButton(page, 'Save changes');
  await expect(page.getByRole('heading', { name: 'Harbor Lights Classic' })).toBeVisible();

  const { items } = await organizer.api.get('/api/me/organized-events', { phase: 'upcoming' });
  expect(items).toMatchObject([
    { venueText: 'Jaycee Park', format: 'pool_play', capacity: 12, feeCents: 4250, status: 'open' },
  ]);
});

test('a 12-team pool-play tournament runs to its champion', async ({
  createUser,
  openApp,
  clock,
}) => {
  const organizer = await createUser(ORGANIZER);
  const event = await createEvent(organizer, clock, {
    name: 'Twelve Team Classic',
    format: 'pool_play',
    capacity: 12,
    courtCount: 3,
    drawOptions: { poolScoring: ONE_SET, bracketScoring: ONE_SET },
  });
  await addTeams(organizer, event, 12);
  const page = await openApp(organizer, { link: `events/${event.id}` });

  await pressButton(page, 'Make the draw');
  await pressButton(page, 'Move Team 2 up');
  await publishDraw(page);
  await openCourtBoard(page);
  await scoreNextMatch(page, '1 of 23');
  await finishPools(organizer, event);

  await pressButton(page, 'Review playoff seeding');
  await pressButton(page, 'Publish the playoff');
  await openCourtBoard(page);
  for (let finishedCount = 19; finishedCount <= 23; finishedCount += 1) {
    await scoreNextMatch(page, `${finishedCount} of 23`);
  }
  await pressButton(page, 'Complete event');
  await pressButton(page, 'Complete');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Overview' }).click();

  const { matches } = await organizer.api.get(`/api/events/${event.id}/draw`);
  const champion = matches.find((match) => match.roundName === 'Final').sideA.name;
  await expect(page.getByText('1st', { exact: true }).locator('..')).toContainText(champion);
});

test('a league plays one week and skips the next', async ({ createUser, openApp, clock }) => {
  const organizer = await createUser(ORGANIZER);
  const event = await createEvent(organizer, clock, {
    type: 'league',
    name: 'Four Team League',
    format: 'round_robin',
    recurrence: { frequency: 'weekly', weekCount: 3 },
    capacity: 4,
    courtCount: 2,
    drawOptions: { poolScoring: ONE_SET },
  });
  await addTeams(organizer, event, 4);
  const drawPath = `/api/events/${event.id}/draw`;
  const { dates } = await organizer.api.get(drawPath);
  const page = await openApp(organizer, { link: `events/${event.id}` });

  await pressButton(page, 'Make the draw');
  await publishDraw(page);
  await openCourtBoard(page);
  await scoreNextMatch(page, '1 of 6');
  await scoreNextMatch(page, '2 of 6');
  await pressButton(page, 'Skip');
  await pressButton(page, 'Skip date');
  await expect(page.getByText('Date skipped')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(findText(page, '+6')).toHaveCount(2);
  expect((await organizer.api.get(drawPath)).dates[1].startAt).toBe(dates[2].startAt);
});
