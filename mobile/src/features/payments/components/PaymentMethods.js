import {
  Button,
  FormSwitchRow,
  ListGroup,
  ListRow,
  Notice,
  SectionHeader,
  SkeletonList,
} from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { CardFields } from './CardFields';
import { SavedCardRow } from './SavedCardRow';

function CardChoice({ payment }) {
  const { cards, cardForm, selectedCardId, selectCard, declinedCardId } = payment;

  return (
    <>
      {cards.length > 0 && (
        <ListGroup>
          {cards.map((card) => (
            <SavedCardRow
              key={card.id}
              card={card}
              isDeclined={card.id === declinedCardId}
              selected={card.id === selectedCardId}
              onPress={() => selectCard(card.id)}
            />
          ))}
          <ListRow
            icon="plus"
            title="Use a new card"
            subtitle="You can save it for next time"
            selected={selectedCardId === null}
            onPress={() => selectCard(null)}
          />
        </ListGroup>
      )}
      {selectedCardId === null && (
        <>
          <CardFields control={cardForm.control} />
          <ListGroup>
            <FormSwitchRow control={cardForm.control} name="savesCard" title="Save for next time" />
          </ListGroup>
        </>
      )}
    </>
  );
}

/** `payment` is the result of useCheckoutPayment. */
export function PaymentMethods({ payment }) {
  const isOffline = useIsOffline();

  if (!payment.isAvailable) {
    return (
      <Notice
        tone="warning"
        title="Paying in the app isn't available yet"
        message="You haven't been charged. Ask whoever runs this whether you can pay in person."
      />
    );
  }
  return (
    <>
      {payment.isWalletAvailable && (
        <Button
          variant="inverse"
          icon="wallet-outline"
          label="Pay with wallet"
          disabled={isOffline || payment.pendingMethod === 'card'}
          onPress={payment.payWithWallet}
        />
      )}
      <SectionHeader
        variant="overline"
        title={payment.isWalletAvailable ? 'Or pay by card' : 'Pay by card'}
      />
      {payment.isLoadingCards ? (
        <SkeletonList variant="row" count={2} />
      ) : (
        <CardChoice payment={payment} />
      )}
    </>
  );
}
