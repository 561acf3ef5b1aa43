import { useState } from 'react';
import { useRemoveSavedCardMutation, useSetDefaultCardMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { ActionSheet, IconButton, ListGroup, useConfirm } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { formatCardName } from '../paymentText';
import { SavedCardRow } from './SavedCardRow';

const getCardName = (card) => formatCardName(card.brand, card.lastDigits);

export function SavedCardList({ cards }) {
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const [menu, setMenu] = useState({ card: cards[0], isVisible: false });
  const [setDefaultCard] = useToastMutation(useSetDefaultCardMutation);
  const [removeCard] = useToastMutation(useRemoveSavedCardMutation, {
    successMessage: 'Card removed',
  });

  async function confirmRemoval(card) {
    const isConfirmed = await confirm({
      title: `Remove ${getCardName(card)}?`,
      message: 'Refunds of earlier payments still go back to it.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) {
      await removeCard({ cardId: card.id });
    }
  }

  return (
    <>
      <ListGroup>
        {cards.map((card) => (
          <SavedCardRow
            key={card.id}
            card={card}
            trailing={
              <IconButton
                variant="plain"
                icon="dots-horizontal"
                label={`Options for ${getCardName(card)}`}
                disabled={isOffline}
                onPress={() => setMenu({ card, isVisible: true })}
              />
            }
          />
        ))}
      </ListGroup>
      <ActionSheet
        visible={menu.isVisible}
        onClose={() => setMenu({ ...menu, isVisible: false })}
        title={getCardName(menu.card)}
        actions={[
          !menu.card.isDefault && {
            label: 'Make default',
            icon: 'star-outline',
            onPress: () => setDefaultCard({ cardId: menu.card.id }),
          },
          {
            label: 'Remove card',
            icon: 'trash-can-outline',
            destructive: true,
            onPress: () => confirmRemoval(menu.card),
          },
        ]}
      />
    </>
  );
}
