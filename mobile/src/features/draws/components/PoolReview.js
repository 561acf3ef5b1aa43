import { useState } from 'react';

import { useUpdatePoolsMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { Button, Screen } from '../../../components';
import { useShowDraw } from '../hooks/useShowDraw';
import { listPoolIds } from '../seeding';
import { PoolEditor } from './PoolEditor';

/** Edits the pools that have no score, after play has begun in another. */
export function PoolReview({ event, drawQuery }) {
  const draw = drawQuery.currentData;
  const [pools, setPools] = useState(null);
  const showDraw = useShowDraw(event.id, pools !== null);
  const [updatePools] = useToastMutation(useUpdatePoolsMutation, { successMessage: 'Pools saved' });

  async function savePools() {
    const { error } = await updatePools({ eventId: event.id, updatePoolsRequest: { pools } });
    if (!error) {
      showDraw('pools');
    }
  }

  return (
    <Screen
      title="Edit pools"
      subtitle={event.name}
      footer={<Button label="Save pools" disabled={!pools} onPress={savePools} />}
      scroll={false}
      padded={false}
    >
      <PoolEditor
        query={drawQuery}
        draw={draw}
        pools={pools ?? listPoolIds(draw)}
        onChange={setPools}
      />
    </Screen>
  );
}
