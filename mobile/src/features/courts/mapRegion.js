import { computeDistanceMiles } from '../../utils/distance';

const NORTH_CAROLINA = { lat: 35.4, lng: -79.6, latSpan: 3, lngSpan: 7.5 };
const NEARBY_COURT_COUNT = 6;
const MIN_SPAN_DEGREES = 0.04;
const MARGIN_FACTOR = 1.45;

function measureRange(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, span: Math.max((max - min) * MARGIN_FACTOR, MIN_SPAN_DEGREES) };
}

function selectNearestCourts(courts, focus) {
  return [...courts]
    .sort(
      (first, second) => computeDistanceMiles(focus, first) - computeDistanceMiles(focus, second),
    )
    .slice(0, NEARBY_COURT_COUNT);
}

/** Returns the region around the courts nearest to `focus`, or around all of them without it. */
export function computeMapRegion(courts, focus) {
  if (courts.length === 0 && !focus) {
    return NORTH_CAROLINA;
  }
  const points = focus ? [focus, ...selectNearestCourts(courts, focus)] : courts;
  const latRange = measureRange(points.map(({ lat }) => lat));
  const lngRange = measureRange(points.map(({ lng }) => lng));
  return {
    lat: latRange.center,
    lng: lngRange.center,
    latSpan: latRange.span,
    lngSpan: lngRange.span,
  };
}
