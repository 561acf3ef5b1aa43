import { formatMoney } from '../../utils/money';

/** Formats `cents` as a receipt does, always with decimals: 6000 gives "$60.00". */
export function formatExactMoney(cents) {
  return cents % 100 === 0 ? `${formatMoney(cents)}.00` : formatMoney(cents);
}

export function formatCardName(brand, lastDigits) {
  return `${brand} •••• ${lastDigits}`;
}

export function formatCardExpiry({ expiryMonth, expiryYear }) {
  return `${String(expiryMonth).padStart(2, '0')}/${String(expiryYear).slice(-2)}`;
}

export const RECEIPT_STATUSES = {
  paid: { label: 'Paid', tone: 'success' },
  refund_pending: { label: 'Refund on its way', tone: 'warning' },
  refunded: { label: 'Refunded', tone: 'info' },
};
