import { useState } from 'react';
import { api, useCountReviewItemsQuery } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import { Button, ContentTabs, PagedList, Screen } from '../../../components';
import { DecisionSheet } from '../components/DecisionSheet';
import { ReviewCard } from '../components/ReviewCard';
import { REVIEW_QUEUES } from '../reviewQueues';

export function AdminReviewScreen({ navigation }) {
  const [queue, setQueue] = useState('organizers');
  // The decision outlives the open sheet, which still shows it while closing.
  const [decision, setDecision] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: countsByQueue, refetch: refetchCounts } = useCountReviewItemsQuery();
  const itemsQuery = usePagedList(api.endpoints.listReviewItems, { queue });

  const tabOptions = Object.entries(REVIEW_QUEUES).map(([value, { label }]) => ({
    value,
    label: countsByQueue?.[value] ? `${label} · ${countsByQueue[value]}` : label,
  }));

  const refreshQueue = () => Promise.all([itemsQuery.refetch(), refetchCounts()]);

  function handleDecide(newDecision) {
    setDecision({ queue, ...newDecision });
    setIsSheetOpen(true);
  }

  return (
    <Screen
      title="Admin Review"
      scroll={false}
      padded={false}
      actions={
        <Button
          label="Directory"
          accessibilityLabel="Court directory"
          variant="secondary"
          size="small"
          rounded
          onPress={() => navigation.navigate('CourtDirectory')}
        />
      }
      belowHeader={<ContentTabs options={tabOptions} value={queue} onChange={setQueue} />}
    >
      <PagedList
        query={{ ...itemsQuery, refetch: refreshQueue }}
        renderItem={({ item }) => <ReviewCard queue={queue} item={item} onDecide={handleDecide} />}
        empty={{
          ...REVIEW_QUEUES[queue].empty,
          message: "You're all caught up.",
          action: { label: 'Check again', variant: 'secondary', onPress: refreshQueue },
        }}
      />
      {decision && (
        <DecisionSheet
          key={`${decision.item.id}:${decision.isApproved}`}
          {...decision}
          visible={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
