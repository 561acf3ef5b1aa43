import { useState } from 'react';
import { useListSavedCardsQuery } from '../../../api/generatedApi';
import { Button, QueryState, Screen, SkeletonList } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { AddCardSheet } from '../components/AddCardSheet';
import { Footnote } from '../components/Footnote';
import { SavedCardList } from '../components/SavedCardList';
import { useCardProcessor } from '../hooks/useCardProcessor';

const UNAVAILABLE_STATE = {
  icon: 'credit-card-off-outline',
  title: "Paying in the app isn't available yet",
  message: 'Events and coaches take payment in person for now, so there is no card to save.',
};

export function SavedCardsScreen() {
  const query = useListSavedCardsQuery();
  const { isAvailable } = useCardProcessor();
  const isOffline = useIsOffline();
  const [isAddingCard, setIsAddingCard] = useState(false);

  const addAction = {
    label: 'Add a card',
    icon: 'plus',
    disabled: isOffline,
    onPress: () => setIsAddingCard(true),
  };
  const emptyState = {
    icon: 'credit-card-outline',
    title: 'No saved cards',
    message: 'Save a card to check out in one tap, and to take a waitlist spot when it opens.',
    action: addAction,
  };

  return (
    <Screen title="Saved cards" onRefresh={query.refetch}>
      <QueryState
        query={query}
        skeleton={<SkeletonList variant="row" count={2} />}
        isEmpty={(cards) => cards.length === 0}
        empty={isAvailable ? emptyState : UNAVAILABLE_STATE}
      >
        {(cards) => (
          <>
            <SavedCardList cards={cards} />
            {isAvailable && <Button variant="tinted" {...addAction} />}
            <Footnote
              icon="star-outline"
              text="Your default card is the one charged when you ask us to take a waitlist spot for you."
            />
            <Footnote
              icon="shield-lock-outline"
              text="Card numbers go straight to our card processor. Cutshot only sees the last four digits."
            />
          </>
        )}
      </QueryState>
      <AddCardSheet visible={isAddingCard} onClose={() => setIsAddingCard(false)} />
    </Screen>
  );
}
