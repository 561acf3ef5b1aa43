import { useState } from 'react';

import { useGetPlayoffSeedingQuery, usePublishPlayoffMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { Button, QueryState, Screen, SegmentedControl, Text } from '../../../components';
import { toOptions } from '../../../utils/labels';
import { formatOrdinal } from '../../../utils/text';
import { useShowDraw } from '../hooks/useShowDraw';
import { SeedList } from './SeedList';

const STAGE_OPTIONS = toOptions({ gold: 'Gold', silver: 'Silver' });

function describeSeed(event, { poolRank, poolName, wins, losses }) {
  const source = event.format === 'pool_play' ? poolName : 'the standings';
  return `${formatOrdinal(poolRank)} in ${source} · ${wins}–${losses}`;
}

export function PlayoffReview({ event }) {
  const query = useGetPlayoffSeedingQuery({ eventId: event.id });
  const [stage, setStage] = useState('gold');
  // The registration ids of each reordered stage.
  const [editedOrders, setEditedOrders] = useState({});
  const showDraw = useShowDraw(event.id, Object.keys(editedOrders).length > 0);
  const [publishPlayoff] = useToastMutation(usePublishPlayoffMutation, {
    successMessage: 'The playoff is set',
  });

  function listSeeds(stageName) {
    const seeds = query.currentData[stageName];
    const order = editedOrders[stageName];
    const getIndex = (seed) => order.indexOf(seed.registrationId);
    return order ? [...seeds].sort((first, second) => getIndex(first) - getIndex(second)) : seeds;
  }

  async function handlePublish() {
    const listIds = (stageName) => listSeeds(stageName).map((seed) => seed.registrationId);
    const publishPlayoffRequest = { gold: listIds('gold'), silver: listIds('silver') };
    const { error } = await publishPlayoff({ eventId: event.id, publishPlayoffRequest });
    if (!error) {
      showDraw('bracket');
    }
  }

  return (
    <Screen
      title="Playoff seeding"
      subtitle={event.name}
      footer={query.currentData && <Button label="Publish the playoff" onPress={handlePublish} />}
      scroll={false}
      padded={false}
    >
      <QueryState query={query} padded>
        {({ silver }) => (
          <SeedList
            query={query}
            entries={listSeeds(stage).map((seed) => ({
              ...seed,
              detail: describeSeed(event, seed),
            }))}
            onChange={(ids) => setEditedOrders({ ...editedOrders, [stage]: ids })}
            header={
              <>
                {silver.length > 0 && (
                  <SegmentedControl options={STAGE_OPTIONS} value={stage} onChange={setStage} />
                )}
                <Text variant="meta" color="textSecondary">
                  Seeded by finish, then by win, set and point percentage. Use the arrows to change
                  the order.
                </Text>
              </>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
