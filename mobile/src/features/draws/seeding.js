/** Edits of seed lists and pools. Both hold registration ids, and no function mutates them. */

export function moveToIndex(ids, id, index) {
  const otherIds = ids.filter((otherId) => otherId !== id);
  return [...otherIds.slice(0, index), id, ...otherIds.slice(index)];
}

export function swapInPools(pools, firstId, secondId) {
  const replacements = { [firstId]: secondId, [secondId]: firstId };
  return pools.map((pool) => pool.map((id) => replacements[id] ?? id));
}

export function moveToPool(pools, id, poolIndex) {
  return pools.map((pool, index) => {
    const otherIds = pool.filter((otherId) => otherId !== id);
    return index === poolIndex ? [...otherIds, id] : otherIds;
  });
}

export function listSeededIds(draw) {
  return draw.entries
    .filter((entry) => entry.seed)
    .sort((first, second) => first.seed - second.seed)
    .map((entry) => entry.registrationId);
}

/** Returns each pool's registration ids in seed order. */
export function listPoolIds(draw) {
  const seededIds = listSeededIds(draw);
  return draw.pools.map(({ standings }) =>
    seededIds.filter((id) => standings.some((standing) => standing.registrationId === id)),
  );
}

export function indexByRegistrationId(entries) {
  return Object.fromEntries(entries.map((entry) => [entry.registrationId, entry]));
}
