import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../../tests/factories';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildCourt } from '../testFactories';
import { CourtDirectoryScreen } from './CourtDirectoryScreen';

const responses = {
  'GET /api/courts': buildPage([buildCourt()]),
  'GET /api/courts/retired': buildPage([
    buildCourt({ id: 'c2', name: 'Old Yard', isRetired: true }),
  ]),
};

it('opens an empty editor to add a court', async () => {
  const { navigation } = await renderScreen(CourtDirectoryScreen, { responses });
  fireEvent.press(screen.getByRole('button', { name: 'Add a court' }));
  expect(navigation.navigate).toHaveBeenCalledWith('CourtEditor', {});
});

it('opens a retired court in the editor', async () => {
  const { navigation } = await renderScreen(CourtDirectoryScreen, { responses });
  fireEvent.press(screen.getByRole('radio', { name: 'Retired' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Old Yard/ }));
  expect(navigation.navigate).toHaveBeenCalledWith('CourtEditor', { courtId: 'c2' });
});
