import { formatMoney } from '../../utils/money';

export default {
  amount_below_minimum: ({ minimumCents }) =>
    `Payments in the app start at ${formatMoney(minimumCents)}.`,
  card_declined: "You haven't been charged. Try another card.",
  card_not_found: 'That card was removed. Choose another.',
  card_tokenization_failed: "We couldn't check that card. Check its details and your connection.",
  in_app_payment_unavailable: "Paying in the app isn't available yet.",
  invalid_payment_method: "That card can't be saved. Try another.",
  payment_interrupted: "That payment didn't go through. Try again.",
  payment_processor_unavailable: "Our card processor isn't answering. Try again in a moment.",
  purchase_not_owed: ({ isRefunded }) =>
    isRefunded
      ? "Your payment arrived after the hold ended, so we're refunding it in full."
      : "There's nothing to pay for this any more, and you haven't been charged.",
  too_many_cards: ({ limit }) => `You can save up to ${limit} cards. Remove one first.`,
};
