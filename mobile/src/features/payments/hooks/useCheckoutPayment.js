import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { api, useListSavedCardsQuery, usePayForPurchaseMutation } from '../../../api/generatedApi';
import { useServices } from '../../../services/ServicesContext';
import { isCardExpired } from '../cardInput';
import { useCardForm } from './useCardForm';
import { useCardProcessor } from './useCardProcessor';

/** Holds the choice of card and the latest attempt. `selectedCardId` is null for a new card. */
export function useCheckoutPayment(purchaseArgs, checkout) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const processor = useCardProcessor();
  const cardForm = useCardForm();
  const { data: cards = [], isLoading: isLoadingCards } = useListSavedCardsQuery();
  const [payForPurchase, { isSuccess: isPaid }] = usePayForPurchaseMutation();
  const [chosenCardId, setChosenCardId] = useState();
  const [attempt, setAttempt] = useState({});

  const defaultCardId = cards.find((card) => !isCardExpired(card))?.id ?? null;
  const selectedCardId = chosenCardId === undefined ? defaultCardId : chosenCardId;

  async function submitPayment(paymentCreate) {
    const { data: receipt, error } = await payForPurchase({ ...purchaseArgs, paymentCreate });
    if (error) {
      haptics.playError();
      setAttempt({ error, savedCardId: paymentCreate.savedCardId });
      return;
    }
    haptics.playSuccess();
    dispatch(
      api.util.updateQueryData('getCheckout', purchaseArgs, (draft) => {
        Object.assign(draft, { status: 'confirmed', receipt });
      }),
    );
  }

  async function submitToken({ paymentMethodId, error }, savesCard) {
    if (paymentMethodId) {
      await submitPayment({ paymentMethodId, savesCard });
    } else {
      setAttempt({ error });
    }
  }

  function startAttempt(method) {
    Keyboard.dismiss();
    setAttempt({ pendingMethod: method });
  }

  const payWithNewCard = cardForm.handleSubmit(async (values) => {
    startAttempt('card');
    await submitToken(await processor.tokenizeCard(values), values.savesCard);
  });

  async function payWithSavedCard() {
    startAttempt('card');
    await submitPayment({ savedCardId: selectedCardId });
  }

  async function payWithWallet() {
    startAttempt('wallet');
    await submitToken(await processor.tokenizeWallet(checkout), false);
  }

  return {
    isAvailable: processor.isAvailable,
    isWalletAvailable: processor.isWalletAvailable,
    cards,
    isLoadingCards,
    cardForm,
    selectedCardId,
    selectCard: setChosenCardId,
    isPaid,
    pendingMethod: attempt.pendingMethod,
    error: attempt.error,
    declinedCardId: attempt.error?.code === 'card_declined' ? attempt.savedCardId : undefined,
    payWithCard: () => (selectedCardId ? payWithSavedCard() : payWithNewCard()),
    payWithWallet,
  };
}
