import axios from 'axios';

const WALLET_CARD = { number: '5555555555554444', expiryMonth: 12, expiryYear: 2040, cvc: '123' };

/** Tokenizes at the fake processor's own route, as a vendor's SDK does at the vendor's. */
export function createFakeCardProcessor({ apiUrl }) {
  async function tokenizeCard(card) {
    const { data } = await axios.post(`${apiUrl}/dev/processor/tokens`, card, { timeout: 15000 });
    return data.paymentMethodId;
  }

  return {
    isAvailable: true,
    isWalletAvailable: true,
    tokenizeCard,
    tokenizeWallet: () => tokenizeCard(WALLET_CARD),
  };
}
