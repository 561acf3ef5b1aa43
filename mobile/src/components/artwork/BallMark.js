import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../theme';

// One third of the seams of a ball of radius 50, centred on the origin.
const SEAM_PATH = 'M0 0Q-6-28 10-49M17 8Q12-22 29-41M29 19Q29-6 43-26';
const SEAM_ROTATIONS = [0, 120, 240];

export function BallShape({ fill, seamColor, transform }) {
  return (
    <G transform={transform} stroke={seamColor} fill="none">
      <Circle r={50} fill={fill} strokeWidth={3} />
      {SEAM_ROTATIONS.map((angle) => (
        <Path key={angle} d={SEAM_PATH} strokeWidth={5} transform={`rotate(${angle})`} />
      ))}
    </G>
  );
}

export function BallMark({ size = 24, color = 'accent' }) {
  const { colors } = useTheme();
  const seamColor = color === 'onAccent' ? colors.accent : colors.onAccent;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="-52 -52 104 104">
      <BallShape fill={colors[color]} seamColor={seamColor} />
    </Svg>
  );
}
