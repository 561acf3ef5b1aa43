import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeDeepLinks } from './dev/fakes/deepLinks';
import { getRouteFromPath } from './src/navigation/links';
import { navigationRef } from './src/navigation/navigationRef';
import { buildUser } from './tests/factories';
import { apiError, networkError } from './tests/fakeApi';
import { renderApp } from './tests/renderApp';

const RESPONSES = {
  'GET /api/me': buildUser(),
  'POST /api/auth/link': { token: 'session', user: buildUser() },
};

const waitForRoute = (route) =>
  waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(route));

const startFromUrl = (url, options) =>
  renderApp({
    responses: RESPONSES,
    services: { deepLinks: createFakeDeepLinks(url) },
    ...options,
  });

beforeEach(() => AsyncStorage.clear());

it('starts at sign-in without a token', async () => {
  await renderApp();
  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

it('returns to sign-in when the stored token is refused', async () => {
  await renderApp({ token: 'old', responses: { 'GET /api/me': apiError(401, 'unauthenticated') } });
  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

it('opens a shared https link from a cold start', async () => {
  await startFromUrl('https://api.example.com/events/42', { token: 'session' });
  await waitForRoute({ name: 'EventDetail', params: { eventId: '42' } });
});

it('opens a link after signing in with an email link', async () => {
  const { services } = await startFromUrl('cutshot://courts/7');
  await waitForRoute({ name: 'SignIn' });
  await act(async () => services.deepLinks.emitUrl('cutshot://sign-in/link-token'));
  await waitForRoute({ name: 'CourtDetail', params: { courtId: '7' } });
});

it('says so when a link has no screen', async () => {
  await startFromUrl('cutshot://unknown/%E0%A4%A');
  expect(await screen.findByText("Cutshot can't open that link.")).toBeOnTheScreen();
});

it('loads again by itself when the health route answers', async () => {
  const { fakeApi } = await startFromUrl('cutshot://privacy', {
    responses: { 'GET /api/contact': networkError(), 'GET /health': networkError() },
  });
  await screen.findByText('Not available offline');
  fakeApi.setResponse('GET /health', {});
  fakeApi.setResponse('GET /api/contact', { email: 'help@example.com' });
  expect(await screen.findByText('help@example.com')).toBeOnTheScreen();
});

it('sends usage counts without the session token', async () => {
  AppState.addEventListener.mockClear();
  const { fakeApi } = await startFromUrl('cutshot://events/42', { token: 'session' });
  await waitForRoute({ name: 'EventDetail' });
  await act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
  });
  const [request] = fakeApi.getRequests('POST /api/analytics');
  expect(request.body.counts).toEqual({ app_opened: 1, event_viewed: 1 });
  expect(request.headers.Authorization).toBeUndefined();
});

it('reports a render error to the crash reporter', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const responses = { 'GET /api/me': buildUser({ roles: null }) };
  const { services } = await startFromUrl('cutshot://profile', { token: 'session', responses });
  await waitFor(() => expect(services.crashReporter.recordedErrors[0]).toBeInstanceOf(TypeError));
});

it.each([
  'admin',
  'bookings/1',
  'chats/1',
  'checkout/event/1',
  'coach-hub',
  'coaches/1',
  'courts/1',
  'events/1/registrations',
  'join/K7M-Q4X',
  'matches/1',
  'notifications',
  'organizer',
  'payments',
  'payouts',
  'profile',
  'schedule',
  'sessions/1',
  'teams',
  'teams/1',
])('has a screen for the link %s', (path) => {
  expect(getRouteFromPath(path)).not.toBeNull();
});
