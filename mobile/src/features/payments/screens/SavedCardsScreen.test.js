import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildCardProcessor, buildSavedCard } from '../testFactories';
import { SavedCardsScreen } from './SavedCardsScreen';

function renderCards(cards, { isAvailable = true, cardProcessor } = {}) {
  return renderScreen(SavedCardsScreen, {
    services: { cardProcessor: buildCardProcessor(cardProcessor) },
    responses: {
      'GET /api/payments/availability': { isAvailable },
      'GET /api/cards': cards,
      'POST /api/cards': buildSavedCard(),
      'PUT /api/cards/card-1/default': {},
      'DELETE /api/cards/card-1': {},
    },
  });
}

const pressButton = async (label) => fireEvent.press(await screen.findByLabelText(label));

async function submitNewCard() {
  await pressButton('Add a card');
  fireEvent.changeText(await screen.findByLabelText('Card number'), '4242424242424242');
  fireEvent.changeText(screen.getByLabelText('Expiry'), '860');
  fireEvent.changeText(screen.getByLabelText('Security code'), '123');
  await pressButton('Save card');
}

it('saves the token of a new card', async () => {
  const { fakeApi } = await renderCards([]);
  await submitNewCard();
  await screen.findByText('Card saved');
  expect(fakeApi.getRequests('POST /api/cards')[0].body).toEqual({ paymentMethodId: 'pm_card' });
});

it('shows a failed tokenization', async () => {
  await renderCards([], { cardProcessor: { tokenizeCard: () => Promise.reject(new Error()) } });
  await submitNewCard();
  expect(await screen.findByText(/couldn't check that card/)).toBeOnTheScreen();
});

it('makes a card the default', async () => {
  const { fakeApi } = await renderCards([buildSavedCard({ isDefault: false })]);
  await pressButton('Options for Visa •••• 4242');
  await pressButton('Make default');
  await waitFor(() => expect(fakeApi.getRequests('PUT /api/cards/card-1/default')).toHaveLength(1));
});

it('removes a card after confirmation', async () => {
  const { fakeApi } = await renderCards([buildSavedCard()]);
  await pressButton('Options for Visa •••• 4242');
  await pressButton('Remove card');
  await pressButton('Remove');
  await waitFor(() => expect(fakeApi.getRequests('DELETE /api/cards/card-1')).toHaveLength(1));
});

it('says that cards are unavailable on a server with no processor', async () => {
  await renderCards([], { isAvailable: false });
  expect(await screen.findByText("Paying in the app isn't available yet")).toBeOnTheScreen();
});
