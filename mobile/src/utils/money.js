// Dollars with optional thousands separators and at most two decimals. A comma before one or two
// final digits is a decimal separator, which is what some phone keypads offer.
const MONEY_PATTERN = /^\$?(\d{1,3}(?:,\d{3})+|\d*)(?:[.,](\d{0,2}))?$/;

/** Formats `cents` for an input field: 1250 gives "12.50", 1200 gives "12". */
export function formatMoneyInput(cents) {
  return (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
}

export function formatMoney(cents) {
  const amount = formatMoneyInput(Math.abs(cents)).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
  return `${cents < 0 ? '−' : ''}$${amount}`;
}

export function formatPrice(cents) {
  return cents === 0 ? 'Free' : formatMoney(cents);
}

/** Returns the cents in typed `text`, such as "$12.50", or null if it is not an amount. */
export function parseMoney(text) {
  const [, dollars = '', decimals = ''] =
    MONEY_PATTERN.exec(String(text ?? '').replace(/\s/g, '')) ?? [];
  if (dollars === '' && decimals === '') {
    return null;
  }
  return Number(dollars.replace(/,/g, '')) * 100 + Number(decimals.padEnd(2, '0'));
}
