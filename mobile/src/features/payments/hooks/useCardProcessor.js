import { useGetPaymentAvailabilityQuery } from '../../../api/generatedApi';
import { useServices } from '../../../services/ServicesContext';
import { buildCard } from '../cardInput';

const TOKENIZATION_ERROR = { code: 'card_tokenization_failed' };

function toResult(tokenPromise) {
  return tokenPromise.then(
    (paymentMethodId) => ({ paymentMethodId }),
    () => ({ error: TOKENIZATION_ERROR }),
  );
}

/**
 * Returns the processor's client. Card details go to it and never to our API or the store.
 * Each tokenize function resolves with `{paymentMethodId}` or `{error}`; the id is null if the
 * user closes the wallet.
 */
export function useCardProcessor() {
  const { cardProcessor } = useServices();
  const { data: serverAvailability } = useGetPaymentAvailabilityQuery();

  return {
    isAvailable: cardProcessor.isAvailable && serverAvailability?.isAvailable !== false,
    isWalletAvailable: cardProcessor.isWalletAvailable,
    tokenizeCard: (formValues) => toResult(cardProcessor.tokenizeCard(buildCard(formValues))),
    tokenizeWallet: ({ title, amountCents }) =>
      toResult(cardProcessor.tokenizeWallet({ label: title, amountCents })),
  };
}
