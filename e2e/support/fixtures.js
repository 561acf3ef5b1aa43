import { test as baseTest, expect } from '@playwright/test';
import { PREVIEW_URL } from '../../scripts/environment.js';
import { createApiClient } from './apiClient.js';
import { createClock } from './clock.js';
import { trackSockets } from './network.js';

export { expect };

function buildPreviewUrl(parameters) {
  const entries = Object.entries(parameters).filter(([, value]) => value);
  return `${PREVIEW_URL}?${new URLSearchParams(entries)}`;
}

async function navigateToScreen(page, screen, params) {
  await page.waitForFunction((name) => {
    const navigation = globalThis.cutshot?.navigationRef;
    return navigation?.isReady() && navigation.getRootState().routeNames.includes(name);
  }, screen);
  await page.evaluate(
    (route) => globalThis.cutshot.navigationRef.navigate(...route),
    [screen, params],
  );
}

function createSignedInUser(request, { token, user }) {
  return { ...user, token, api: createApiClient(request, token) };
}

export const test = baseTest.extend({
  anonymousApi: ({ request }, use) => use(createApiClient(request)),

  createUser: ({ request, anonymousApi }, use) =>
    use(async ({ displayName = 'Test Player', roles = [] } = {}) =>
      createSignedInUser(request, await anonymousApi.post('/dev/users', { displayName, roles })),
    ),

  signInDemoUser: ({ request, anonymousApi }, use) =>
    use(async (username) =>
      createSignedInUser(request, await anonymousApi.post(`/dev/logins/${username}`)),
    ),

  mailbox: ({ anonymousApi }, use) => {
    const listMessages = (recipient) => anonymousApi.get('/dev/mailbox/messages', { recipient });
    return use({
      listMessages,
      async waitForMessage(recipient) {
        await expect.poll(() => listMessages(recipient)).not.toHaveLength(0);
        const [newestMessage] = await listMessages(recipient);
        return newestMessage;
      },
    });
  },

  getPushes: ({ anonymousApi }, use) =>
    use((user) => anonymousApi.get('/dev/pushes', { user_id: user.id })),

  browserContexts: async ({ browser: _browser }, use) => {
    const contexts = [];
    await use(contexts);
    await Promise.all(contexts.map((context) => context.close()));
  },

  clock: ({ anonymousApi, browserContexts }, use, testInfo) =>
    use(createClock(anonymousApi, browserContexts, testInfo.project.outputDir)),

  /** Each call opens the app in its own browser context. An uncaught page error fails the test. */
  openApp: async ({ baseURL, browser, browserContexts, clock }, use) => {
    const pageErrors = [];
    await use(
      async (
        user,
        { link, screen, params, location, beforeLoad, apiUrl = baseURL, ...contextOptions } = {},
      ) => {
        const context = await browser.newContext(contextOptions);
        browserContexts.push(context);
        await clock.synchronizeContext(context);
        const page = await context.newPage();
        page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
        await trackSockets(page);
        await beforeLoad?.(page);
        await page.goto(buildPreviewUrl({ api: apiUrl, token: user?.token, link, location }));
        if (screen) {
          await navigateToScreen(page, screen, params);
        }
        return page;
      },
    );
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});
