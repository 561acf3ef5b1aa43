import { ListRow } from '../../../components';
import { isCardExpired } from '../cardInput';
import { formatCardExpiry, formatCardName } from '../paymentText';

export function SavedCardRow({ card, isDeclined = false, ...rowProps }) {
  const isExpired = isCardExpired(card);
  const hasProblem = isDeclined || isExpired;
  const expiryText = `${isExpired ? 'Expired' : 'Expires'} ${formatCardExpiry(card)}`;
  const description = card.isDefault ? `Default · ${expiryText}` : expiryText;

  return (
    <ListRow
      icon={hasProblem ? 'credit-card-off-outline' : 'credit-card-outline'}
      title={formatCardName(card.brand, card.lastDigits)}
      subtitle={isDeclined ? 'Declined' : description}
      subtitleColor={hasProblem ? 'error' : 'textSecondary'}
      {...rowProps}
    />
  );
}
