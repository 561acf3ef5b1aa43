import { geoPath, geoTransform } from 'd3-geo';
import Svg, { Defs, Path, Pattern, Rect, Text } from 'react-native-svg';
import { feature } from 'topojson-client';
import topology from 'us-atlas/counties-10m.json';
import { mapColors, useTheme } from '../../../src/theme';
import { CITY_LABELS, HIGHWAYS, LAKES, PARKS } from './landmarks';

const NORTH_CAROLINA_FIPS_PREFIX = '37';
const NEIGHBOR_STATE_IDS = ['13', '21', '45', '47', '51', '54'];
const STREET_BLOCK_DEGREES = 0.024;
const STREET_MIN_SCALE = 700;
const MAX_STREET_WIDTH = 3;
const STREET_WIDTH_PER_BLOCK = 0.035;
const STREET_GRID_ORIGIN = { lat: 35.78, lng: -78.64 };

function selectFeatures(collection, isIncluded) {
  return feature(topology, { ...collection, geometries: collection.geometries.filter(isIncluded) });
}

const { counties, states } = topology.objects;
const COUNTIES = selectFeatures(counties, ({ id }) => id.startsWith(NORTH_CAROLINA_FIPS_PREFIX));
const NEIGHBOR_STATES = selectFeatures(states, ({ id }) => NEIGHBOR_STATE_IDS.includes(id));

/** Returns a curve through the midpoints of `points`, with each point as a control point. */
function buildSmoothPath(points, isClosed) {
  const padded = isClosed
    ? [points.at(-1), ...points, points[0]]
    : [points[0], ...points, points.at(-1)];
  const getMidpoint = (index) =>
    [0, 1].map((axis) => (padded[index][axis] + padded[index + 1][axis]) / 2);
  const curves = points.map((point, index) => `Q${point} ${getMidpoint(index + 1)}`);
  return `M${getMidpoint(0)}${curves.join('')}`;
}

export function Basemap({ size, project, pixelsPerDegree }) {
  const { isDark, fonts, typography } = useTheme();
  const colors = isDark ? mapColors.dark : mapColors.light;
  const hasStreets = pixelsPerDegree >= STREET_MIN_SCALE;
  const blockSize = STREET_BLOCK_DEGREES * pixelsPerDegree;
  const [gridX, gridY] = project(STREET_GRID_ORIGIN);
  const buildFeaturePath = geoPath(
    geoTransform({
      point(lng, lat) {
        this.stream.point(...project({ lat, lng }));
      },
    }),
  );
  const buildShapesPath = (shapes, isClosed) =>
    shapes.map((shape) => buildSmoothPath(shape.map(project), isClosed)).join('');

  return (
    <Svg width={size.width} height={size.height}>
      <Defs>
        <Pattern
          id="streets"
          patternUnits="userSpaceOnUse"
          x={gridX}
          y={gridY}
          width={blockSize * 3}
          height={blockSize * 3}
        >
          <Path
            d="M0 .1H3M0 1.3H2.2M.9 2.1H3M.1 0V3M.9 1.3V3M1.3 0V1.3M2.2 0V2.1"
            transform={`scale(${blockSize})`}
            stroke={colors.road}
            strokeWidth={Math.min(STREET_WIDTH_PER_BLOCK, MAX_STREET_WIDTH / blockSize)}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={colors.water} />
      <Path d={buildFeaturePath(NEIGHBOR_STATES)} fill={colors.boundary} stroke={colors.land} />
      <Path d={buildFeaturePath(COUNTIES)} fill={colors.land} stroke={colors.boundary} />
      <Path d={buildShapesPath(PARKS, true)} fill={colors.park} />
      {hasStreets && <Path d={buildFeaturePath(COUNTIES)} fill="url(#streets)" />}
      <Path d={buildShapesPath(LAKES, true)} fill={colors.water} />
      <Path
        d={buildShapesPath(HIGHWAYS, false)}
        fill="none"
        stroke={colors.road}
        strokeWidth={hasStreets ? 6 : 2}
        strokeLinecap="round"
      />
      {CITY_LABELS.filter((city) => pixelsPerDegree >= city.minScale).map((city) => {
        const [x, y] = project(city);
        return (
          <Text
            key={city.name}
            x={x}
            y={y}
            textAnchor="middle"
            fill={colors.label}
            fontFamily={fonts.semiBold}
            fontSize={typography.meta.fontSize}
          >
            {city.name}
          </Text>
        );
      })}
    </Svg>
  );
}
