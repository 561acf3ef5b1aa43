import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../tests/renderScreen';
import { PrivacyScreen } from './PrivacyScreen';

it('opens an email to the contact address without signing in', async () => {
  const { services } = await renderScreen(PrivacyScreen, {
    user: null,
    responses: { 'GET /api/contact': { email: 'help@example.com' } },
  });
  const contactRow = await screen.findByText('help@example.com');
  await act(async () => fireEvent.press(contactRow));
  expect(services.sharing.openedUrls).toEqual(['mailto:help@example.com']);
});

it('credits the data sources', async () => {
  await renderScreen(PrivacyScreen);
  expect(screen.getAllByText(/OpenStreetMap|Wake County|GeoNames/)).toHaveLength(3);
});
