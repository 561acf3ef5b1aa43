import AxeBuilder from '@axe-core/playwright';
import { PHONE_VIEWPORT } from '../support/config.js';
import { expect, test } from '../support/fixtures.js';
import { goOffline } from '../support/network.js';
import { getScreenshotPath, selectEntries } from './selection.js';
import { routeQueriesForState } from './stateRoutes.js';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const IDLE_DURATION_MS = 600;
const SERIOUS_IMPACTS = ['serious', 'critical'];

const options = JSON.parse(process.env.SCREENSHOT_OPTIONS);

/** Returns a function that waits until the page has rendered and its requests have finished. */
function trackActivity(page, state) {
  const pendingRequests = new Set();
  let requestCount = 0;
  page.on('request', (request) => {
    requestCount += 1;
    // In the loading state, API requests never finish.
    if (state !== 'loading' || !request.url().includes('/api/')) {
      pendingRequests.add(request);
    }
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  async function isIdle() {
    const initialRequestCount = requestCount;
    const wasPending = pendingRequests.size > 0;
    await page.waitForTimeout(IDLE_DURATION_MS);
    // Resolves only after the main thread has run any render that is in progress.
    await page.evaluate('new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }))');
    return !wasPending && requestCount === initialRequestCount;
  }

  return async function waitUntilIdle() {
    await expect(page.locator('#root')).not.toBeEmpty();
    await expect.poll(isIdle, { intervals: [0], message: 'no pending requests' }).toBe(true);
  };
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).include('body').setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

function resolveValue(valueOrFunction, api) {
  return typeof valueOrFunction === 'function' ? valueOrFunction(api) : valueOrFunction;
}

async function openEntry(entry, state, { anonymousApi, openApp, signInDemoUser }) {
  const user = entry.login ? await signInDemoUser(entry.login) : null;
  const api = user?.api ?? anonymousApi;
  let waitUntilIdle;
  const page = await openApp(user, {
    link: await resolveValue(entry.link, api),
    screen: entry.screen,
    params: await resolveValue(entry.params, api),
    location: entry.location ?? 'granted',
    viewport: state === 'small' ? SMALL_VIEWPORT : { ...PHONE_VIEWPORT, height: options.height },
    colorScheme: options.themes[0],
    reducedMotion: 'reduce',
    beforeLoad: async (newPage) => {
      waitUntilIdle = trackActivity(newPage, state);
      await routeQueriesForState(newPage, state);
    },
  });
  await waitUntilIdle();
  if (entry.act) {
    await entry.act(page, api);
  }
  if (state === 'offline') {
    await goOffline(page);
  }
  return { page, waitUntilIdle };
}

for (const entry of await selectEntries(options)) {
  for (const state of entry.states) {
    test(`${entry.name}: ${state}`, async ({ anonymousApi, openApp, signInDemoUser }) => {
      const fixtures = { anonymousApi, openApp, signInDemoUser };
      const { page, waitUntilIdle } = await openEntry(entry, state, fixtures);

      for (const theme of options.themes) {
        await page.emulateMedia({ colorScheme: theme });
        await waitUntilIdle();
        await page.screenshot({ path: getScreenshotPath(entry.name, state, theme) });
        if (state === 'loaded' && !options.isSheet) {
          expect.soft(await listSeriousViolations(page), `axe, ${theme} theme`).toEqual([]);
        }
      }
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    });
  }
}
