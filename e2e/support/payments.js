const VALID_CARD_NUMBER = '4242424242424242';

async function tokenizeCard(api, number) {
  const card = { number, expiryMonth: 12, expiryYear: 2060, cvc: '123' };
  return api.post('/dev/processor/tokens', card);
}

/** Pays through the API. */
export async function payForPurchase(user, kind, purchaseId) {
  const token = await tokenizeCard(user.api, VALID_CARD_NUMBER);
  return user.api.post(`/api/checkout/${kind}/${purchaseId}/payment`, token);
}

/** Fills the card form of Checkout or of Saved cards. */
export async function fillCardForm(page, number = VALID_CARD_NUMBER) {
  await page.getByLabel('Card number').fill(number);
  await page.getByLabel('Expiry').fill('12/60');
  await page.getByLabel('Security code').fill('123');
}
