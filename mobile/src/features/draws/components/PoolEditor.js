import { useState } from 'react';

import { ListGroup, ListRow, PagedList, SectionHeader, Stack, Text } from '../../../components';
import { indexByRegistrationId, moveToPool, swapInPools } from '../seeding';

const MIN_POOL_SIZE = 3;
const MAX_POOL_SIZE = 6;

/** Edits `pools`, the registration ids of each pool of `draw`. A pool with a score is locked. */
export function PoolEditor({ query, draw, pools, onChange }) {
  const [selectedId, setSelectedId] = useState(null);
  const entriesById = indexByRegistrationId(draw.entries);
  const selectedPool = pools.find((pool) => pool.includes(selectedId));

  function applyChange(changedPools) {
    setSelectedId(null);
    onChange(changedPools);
  }

  function selectEntry(id) {
    if (selectedPool && !selectedPool.includes(id)) {
      applyChange(swapInPools(pools, selectedId, id));
    } else {
      setSelectedId(id === selectedId ? null : id);
    }
  }

  function renderPool({ item: { index, name, hasScore } }) {
    const pool = pools[index];
    const acceptsSelection =
      !hasScore &&
      pool !== selectedPool &&
      selectedPool?.length > MIN_POOL_SIZE &&
      pool.length < MAX_POOL_SIZE;
    const moveAction = {
      label: 'Move here',
      onPress: () => applyChange(moveToPool(pools, selectedId, index)),
    };
    return (
      <Stack gap="sm">
        <SectionHeader
          title={name}
          detail={hasScore && 'Already playing'}
          action={acceptsSelection && moveAction}
        />
        <ListGroup>
          {pool.map((id) => (
            <ListRow
              key={id}
              title={entriesById[id].name}
              value={`Seed ${entriesById[id].seed}`}
              selected={id === selectedId}
              disabled={hasScore}
              onPress={() => selectEntry(id)}
            />
          ))}
        </ListGroup>
      </Stack>
    );
  }

  return (
    <PagedList
      query={query}
      items={draw.pools}
      keyExtractor={(pool) => pool.name}
      renderItem={renderPool}
      header={
        <Text variant="meta" color="textSecondary">
          Tap an entry, then one in another pool, to swap them.
        </Text>
      }
    />
  );
}
