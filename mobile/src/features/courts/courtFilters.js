import { computeDistanceMiles } from '../../utils/distance';
import { matchesSearch } from '../../utils/text';
import { getOpenStatus } from './courtText';

// On Hermes, `localeCompare` builds a native collator for every comparison.
const nameCollator = new Intl.Collator();

export const DEFAULT_FILTERS = {
  surfaces: [],
  amenities: [],
  isReservable: false,
  isOpenNow: false,
  hasFreeSlotToday: false,
  maxDistanceMiles: null,
};

export function countActiveFilters({ surfaces, amenities, ...singleValueFilters }) {
  return (
    surfaces.length + amenities.length + Object.values(singleValueFilters).filter(Boolean).length
  );
}

export function matchesCourtSearch(court, searchText) {
  return matchesSearch(`${court.name} ${court.city} ${court.state}`, searchText);
}

function matchesFilters(court, filters, { freeCourtIds, now }) {
  const hasDistanceLimit = filters.maxDistanceMiles !== null && court.distanceMiles !== null;
  return (
    (filters.surfaces.length === 0 || filters.surfaces.includes(court.surface)) &&
    filters.amenities.every((amenity) => court.amenities.includes(amenity)) &&
    (!filters.isReservable || court.isReservable) &&
    (!filters.isOpenNow || getOpenStatus(court, now).isOpen) &&
    (!filters.hasFreeSlotToday || (court.isBookable && freeCourtIds.includes(court.id))) &&
    (!hasDistanceLimit || court.distanceMiles <= filters.maxDistanceMiles)
  );
}

/** Returns the matching courts with their `distanceMiles`: nearest first, or by name without `origin`. */
export function findCourts(courts, { filters, searchText, origin, freeCourtIds = [], now }) {
  return courts
    .map((court) => ({
      ...court,
      distanceMiles: origin ? computeDistanceMiles(origin, court) : null,
    }))
    .filter((court) => matchesCourtSearch(court, searchText))
    .filter((court) => matchesFilters(court, filters, { freeCourtIds, now }))
    .sort((first, second) =>
      origin
        ? first.distanceMiles - second.distanceMiles
        : nameCollator.compare(first.name, second.name),
    );
}
