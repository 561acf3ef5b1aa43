import Animated, { ZoomIn } from 'react-native-reanimated';
import { useGetCheckoutQuery } from '../../../api/generatedApi';
import { Button, DetailRow, IconTile, QueryState, Screen, Stack, Text } from '../../../components';
import { NotificationPermissionCard } from '../../notifications/components/NotificationPermissionCard';
import { PurchaseSummary } from '../components/PurchaseSummary';
import { RefundTerms } from '../components/RefundTerms';
import { formatCardName } from '../paymentText';
import { PURCHASE_KINDS } from '../purchaseKinds';

function ResultHeading({ title, message }) {
  return (
    <Stack align="center" padding="sm">
      <Animated.View entering={ZoomIn}>
        <IconTile icon="check-bold" tone="success" size={88} rounded />
      </Animated.View>
      <Text variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Stack>
  );
}

function PaidPurchase({ kind, checkout }) {
  const { cardBrand, cardLastDigits, number } = checkout.receipt;

  return (
    <>
      <ResultHeading title="Payment complete" message={PURCHASE_KINDS[kind].paidMessage} />
      <PurchaseSummary kind={kind} checkout={checkout}>
        <DetailRow label="Paid with" value={formatCardName(cardBrand, cardLastDigits)} />
        <DetailRow label="Receipt" value={number} />
      </PurchaseSummary>
      <RefundTerms kind={kind} checkout={checkout} />
      <NotificationPermissionCard message="Get a reminder before it starts, and hear about changes." />
    </>
  );
}

export function CheckoutResultScreen({ navigation, route }) {
  const { kind, purchaseId } = route.params;
  const query = useGetCheckoutQuery({ kind, purchaseId });
  const { openLabel, getRoute } = PURCHASE_KINDS[kind];
  const sourceId = query.currentData?.sourceId;

  return (
    <Screen
      footer={
        sourceId ? (
          <Button
            label={openLabel}
            onPress={() => navigation.popTo(...getRoute({ purchaseId, sourceId }))}
          />
        ) : null
      }
    >
      <QueryState query={query}>
        {(checkout) =>
          checkout.receipt ? (
            <PaidPurchase kind={kind} checkout={checkout} />
          ) : (
            <ResultHeading
              title="Nothing to pay"
              message={`No payment is due in the app for ${checkout.title}.`}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
