import { useEffect } from 'react';
import { getErrorMessage } from '../../../api/errorMessages';
import { useGetCheckoutQuery } from '../../../api/generatedApi';
import { Countdown, EmptyState, PriceBar, QueryState, Screen } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { PaymentFailureNotice } from '../components/PaymentFailureNotice';
import { PaymentMethods } from '../components/PaymentMethods';
import { PurchaseSummary } from '../components/PurchaseSummary';
import { RefundTerms } from '../components/RefundTerms';
import { useCheckoutPayment } from '../hooks/useCheckoutPayment';
import { formatExactMoney } from '../paymentText';
import { PURCHASE_KINDS } from '../purchaseKinds';

function PayBar({ amountCents, payment }) {
  const isOffline = useIsOffline();
  const amount = formatExactMoney(amountCents);
  // The failure notice can be scrolled out of view while the card form is on screen.
  const isDeclined = payment.error?.code === 'card_declined';

  return (
    <PriceBar
      caption={isDeclined ? 'Card declined' : 'Total'}
      captionColor={isDeclined ? 'error' : 'textSecondary'}
      price={amount}
      action={{
        label: payment.error ? 'Try again' : 'Pay now',
        accessibilityLabel: payment.error ? 'Try again' : `Pay ${amount} now`,
        icon: 'lock-outline',
        disabled: isOffline || payment.isLoadingCards || payment.pendingMethod === 'wallet',
        onPress: payment.payWithCard,
      }}
    />
  );
}

function ClosedPurchase({ kind, error, onOpenPurchase }) {
  const { closedTitle, openLabel } = PURCHASE_KINDS[kind];

  return (
    <EmptyState
      icon="timer-sand-complete"
      tone="warning"
      title={closedTitle}
      message={
        error?.code === 'purchase_not_owed'
          ? getErrorMessage(error)
          : 'The hold ran out or was cancelled. You can start again if there is still room.'
      }
      action={{ label: openLabel, onPress: onOpenPurchase }}
    />
  );
}

export function CheckoutScreen({ navigation, route }) {
  const { kind, purchaseId } = route.params;
  const query = useGetCheckoutQuery({ kind, purchaseId });
  const checkout = query.currentData;
  const isOwed = checkout?.status === 'owed';
  const payment = useCheckoutPayment({ kind, purchaseId }, checkout);
  const isConfirmed = payment.isPaid || checkout?.status === 'confirmed';

  useEffect(() => {
    if (isConfirmed) {
      navigation.replace('CheckoutResult', { kind, purchaseId });
    }
  }, [isConfirmed, kind, navigation, purchaseId]);

  function openPurchase() {
    navigation.popTo(...PURCHASE_KINDS[kind].getRoute({ purchaseId, sourceId: checkout.sourceId }));
  }

  return (
    <Screen
      title="Checkout"
      gap="md"
      offlineMessage="You're offline. Connect to pay."
      actions={
        isOwed && checkout.paymentDueAt ? (
          <Countdown
            deadline={checkout.paymentDueAt}
            prefix={PURCHASE_KINDS[kind].holdLabel}
            onExpire={query.refetch}
          />
        ) : null
      }
      priceBar={
        isOwed && payment.isAvailable ? (
          <PayBar amountCents={checkout.amountCents} payment={payment} />
        ) : null
      }
    >
      <QueryState query={query}>
        {({ status }) =>
          status === 'closed' ? (
            <ClosedPurchase kind={kind} error={payment.error} onOpenPurchase={openPurchase} />
          ) : (
            <>
              <PurchaseSummary kind={kind} checkout={checkout} />
              <RefundTerms kind={kind} checkout={checkout} />
              {payment.error ? <PaymentFailureNotice error={payment.error} /> : null}
              <PaymentMethods payment={payment} />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
