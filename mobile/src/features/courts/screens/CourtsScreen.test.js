import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../../tests/factories';
import { apiError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildBookableCourt, buildCourt } from '../testFactories';
import { CourtsScreen } from './CourtsScreen';

const COURTS = [
  buildCourt({ id: 'c1', name: 'Alder Park', lat: 36.2, amenities: ['lights'] }),
  buildCourt({ id: 'c2', name: 'Birch Park' }),
  buildBookableCourt({ id: 'c3', name: 'Cedar Hall', surface: 'indoor', amenities: ['lights'] }),
  buildCourt({ id: 'c4', name: 'Dune Club', amenities: ['lights'] }),
];

function renderCourts({ permission = 'granted', getPosition, responses, services } = {}) {
  const geolocation = {
    getPermission: async () => permission,
    requestPermission: async () => 'granted',
    getPosition: getPosition ?? (async () => ({ lat: 35.78, lng: -78.64 })),
  };
  return renderScreen(CourtsScreen, {
    responses: { 'GET /api/courts': buildPage(COURTS), ...responses },
    services: { geolocation, ...services },
  });
}

function getCourtNames() {
  return screen.getAllByText(/ (Park|Hall|Club)$/).map(({ props }) => props.children);
}

it('acceptance 2: lists lit sand courts by distance', async () => {
  await renderCourts();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Sand' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Lights' }));
  expect(getCourtNames()).toEqual(['Dune Club', 'Alder Park']);
});

it('acceptance 3: lists by name with a search box when location is denied', async () => {
  await renderCourts({ permission: 'denied' });
  expect(getCourtNames()).toEqual(['Alder Park', 'Birch Park', 'Cedar Hall', 'Dune Club']);
  expect(screen.getByLabelText('Search by city or court')).toBeOnTheScreen();
});

it('lists by name when locating times out', async () => {
  await renderCourts({ getPosition: () => Promise.reject(new Error('timeout')) });
  expect(screen.getByText(/couldn't find your location/)).toBeOnTheScreen();
  expect(getCourtNames()[0]).toBe('Alder Park');
});

it('requests the location permission from its notice', async () => {
  await renderCourts({ permission: 'undetermined' });
  fireEvent.press(screen.getByText('Use my location'));
  expect(await screen.findByText('Nearest first')).toBeOnTheScreen();
});

it('loads every page of the directory', async () => {
  const getPage = ({ params }) =>
    params.cursor ? buildPage(COURTS.slice(2)) : buildPage(COURTS.slice(0, 2), 'next');
  await renderCourts({ responses: { 'GET /api/courts': getPage } });
  expect(await screen.findByText('4 courts')).toBeOnTheScreen();
});

it('filters by free slots today', async () => {
  await renderCourts({ responses: { 'GET /api/courts-free-today': ['c3'] } });
  fireEvent.press(screen.getByRole('checkbox', { name: 'Free slot today' }));
  await screen.findByText('1 court');
  expect(getCourtNames()).toEqual(['Cedar Hall']);
});

it('opens a court from its row', async () => {
  const { navigation } = await renderCourts();
  fireEvent.press(screen.getByRole('button', { name: /^Birch Park/ }));
  expect(navigation.navigate).toHaveBeenCalledWith('CourtDetail', { courtId: 'c2' });
});

it('clears the search from the empty state', async () => {
  await renderCourts();
  fireEvent.changeText(screen.getByLabelText('Search by city or court'), 'Boise');
  fireEvent.press(screen.getByRole('button', { name: 'Show all courts' }));
  expect(getCourtNames()).toHaveLength(4);
});

it('mounts no map without a map key', async () => {
  await renderCourts({
    services: { config: { apiUrl: 'https://api.example.com', hasMapKey: false } },
  });
  expect(getCourtNames()).toHaveLength(4);
  expect(screen.queryByLabelText(/^Pin:/)).toBeNull();
});

it('offers Retry when the directory fails to load', async () => {
  await renderCourts({ responses: { 'GET /api/courts': apiError(500, 'internal_error') } });
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
