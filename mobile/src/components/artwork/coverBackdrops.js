import { Circle, G, Path, Rect } from 'react-native-svg';

// Coordinates are in SurfaceCover's view box: x from -400 to 400, y from 0 to 270, ground at y=140.

const LIGHT_BEAM_POSITIONS = [-330, -220, -110, 0, 110, 220, 330];

const TREES = [
  { x: 372, radius: 34 },
  { x: 318, radius: 26 },
  { x: 266, radius: 38 },
  { x: 212, radius: 28 },
  { x: 166, radius: 36 },
  { x: 120, radius: 26 },
  { x: 88, radius: 16 },
];

function BeachBackdrop({ palette }) {
  return (
    <G>
      <Circle cx={108} cy={124} r={54} fill={palette.light} opacity={0.14} />
      <Circle cx={108} cy={124} r={36} fill={palette.light} />
      <Rect x={-400} y={124} width={800} height={18} fill={palette.backdrop} />
      <Path
        d="M82 129h52M94 134h28"
        stroke={palette.light}
        strokeWidth={1.5}
        strokeLinecap="round"
        opacity={0.5}
      />
    </G>
  );
}

function ArenaBackdrop({ palette }) {
  return (
    <G>
      {LIGHT_BEAM_POSITIONS.map((x) => (
        <Path key={x} d={`M${x - 8} 0h16l56 140h-128z`} fill={palette.light} opacity={0.06} />
      ))}
      <Rect x={-400} y={128} width={800} height={14} fill={palette.backdrop} />
    </G>
  );
}

function ParkBackdrop({ palette }) {
  return (
    <G>
      <Path
        d="M-126 62a11 11 0 0 1 9-17a17 17 0 0 1 32-3a11 11 0 0 1 9 20zM170 48a9 9 0 0 1 8-14a14 14 0 0 1 26-2a9 9 0 0 1 7 16z"
        fill={palette.light}
        opacity={0.6}
      />
      <G fill={palette.backdrop}>
        {TREES.map(({ x, radius }) => (
          <G key={x}>
            <Circle cx={x} cy={130} r={radius} />
            <Circle cx={-x} cy={134} r={radius} />
          </G>
        ))}
      </G>
    </G>
  );
}

export const BACKDROPS_BY_SURFACE = {
  sand: BeachBackdrop,
  indoor: ArenaBackdrop,
  grass: ParkBackdrop,
};
