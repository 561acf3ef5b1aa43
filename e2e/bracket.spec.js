import { publishGuestDraw } from './support/draws.js';
import { expect, test } from './support/fixtures.js';

async function openBracket({ createUser, openApp, clock }, entryCount) {
  const organizer = await createUser({ roles: ['organizer'] });
  const draw = await publishGuestDraw(organizer.api, {
    name: `Bracket of ${entryCount}`,
    entryCount,
    currentTime: await clock.getTime(),
  });
  const page = await openApp(await createUser(), { link: `events/${draw.eventId}?tab=bracket` });
  const findMatch = (match) => page.getByRole('button', { name: new RegExp(`^${match.name}:`) });
  await expect(findMatch(draw.matches[0])).toBeVisible();
  return { organizer, draw, page, findMatch };
}

async function dragUp(page) {
  await page.mouse.move(110, 720);
  await page.mouse.down();
  await page.mouse.move(110, 220, { steps: 10 });
  await page.mouse.up();
}

test('a 64-entry bracket mounts further matches as it is panned', async ({
  createUser,
  openApp,
  clock,
}) => {
  const { draw, page, findMatch } = await openBracket({ createUser, openApp, clock }, 64);
  const distantMatch = draw.matches[12];
  await expect(findMatch(distantMatch)).toHaveCount(0);

  await dragUp(page);

  await expect(findMatch(distantMatch)).toBeVisible();
});

test("a result advances the winner in a follower's bracket", async ({
  createUser,
  openApp,
  clock,
}) => {
  const { organizer, draw, page } = await openBracket({ createUser, openApp, clock }, 4);
  const [semifinal] = draw.matches;

  await organizer.api.put(`/api/matches/${semifinal.id}/result`, {
    version: semifinal.version,
    sets: [
      { a: 21, b: 15 },
      { a: 22, b: 20 },
    ],
  });

  await expect(
    page.getByRole('button', { name: `Final: ${semifinal.sideA.name} vs` }),
  ).toBeVisible();
});
