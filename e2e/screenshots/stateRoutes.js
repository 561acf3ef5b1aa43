const LONG_NAME = 'Alexandria Montgomery-Featherstonehaugh of the Outer Banks 2';
const NAME_KEY = /^(name|title)$|Name$/;
// The app requests the signed-in user before it shows any screen.
const CURRENT_USER_PATH = /\/me$/;

function lengthenNames(key, value) {
  return NAME_KEY.test(key) && typeof value === 'string' ? LONG_NAME : value;
}

function removeListItems(body) {
  if (Array.isArray(body)) {
    return [];
  }
  return body?.items ? { ...body, items: [], nextCursor: null } : body;
}

async function rewriteResponse(route, parseBody) {
  const response = await route.fetch();
  const isJson = response.ok() && response.headers()['content-type']?.includes('json');
  await route.fulfill({ response, json: isJson ? parseBody(await response.text()) : undefined });
}

const HANDLERS_BY_STATE = {
  loading: () => {},
  failed: (route) =>
    route.fulfill({
      status: 500,
      json: { code: 'internal_error', message: 'Simulated failure', details: {} },
    }),
  empty: (route) => rewriteResponse(route, (text) => removeListItems(JSON.parse(text))),
  small: (route) => rewriteResponse(route, (text) => JSON.parse(text, lengthenNames)),
};

/** Intercepts the page's API queries so that any screen renders `state`. */
export async function routeQueriesForState(page, state) {
  const handleQuery = HANDLERS_BY_STATE[state];
  if (!handleQuery) {
    return;
  }
  await page.route(
    ({ pathname }) =>
      pathname.startsWith('/api/') && (state === 'small' || !CURRENT_USER_PATH.test(pathname)),
    (route) => (route.request().method() === 'GET' ? handleQuery(route) : route.continue()),
  );
}
