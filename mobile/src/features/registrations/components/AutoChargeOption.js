import { useListSavedCardsQuery } from '../../../api/generatedApi';
import { ListGroup, ListRow, SwitchRow } from '../../../components';
import { formatMoney } from '../../../utils/money';

export function AutoChargeOption({ feeCents, value, onChange, onAddCard }) {
  const { currentData: cards } = useListSavedCardsQuery();
  const defaultCard = cards?.find((card) => card.isDefault);

  if (!cards) {
    return null;
  }
  return (
    <ListGroup>
      {defaultCard ? (
        <SwitchRow
          title="Charge my card if a spot opens"
          subtitle={`${formatMoney(feeCents)} on the card ending ${defaultCard.lastDigits}, up to 48 hours before the start`}
          value={value}
          onChange={onChange}
        />
      ) : (
        <ListRow
          icon="credit-card-outline"
          title="Never miss the spot"
          subtitle="Save a card to pay automatically when one opens"
          onPress={onAddCard}
        />
      )}
    </ListGroup>
  );
}
