import { memo } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../../theme';

const LINE_WIDTH = 2;

/** An elbow from a match to the one that its winner advances to, within the given bounding box. */
export const BracketConnector = memo(function BracketConnector({
  x,
  y,
  width,
  height,
  isDescending,
  isViewerPath,
}) {
  const { colors } = useTheme();
  const [sourceY, targetY] = isDescending ? [y, y + height] : [y + height, y];
  const middleX = x + width / 2;
  const segments = [
    { left: x, top: sourceY, width: width / 2, height: LINE_WIDTH },
    { left: middleX, top: y, width: LINE_WIDTH, height: height + LINE_WIDTH },
    { left: middleX, top: targetY, width: width / 2, height: LINE_WIDTH },
  ];
  const lineStyle = {
    position: 'absolute',
    zIndex: isViewerPath ? 1 : 0,
    backgroundColor: isViewerPath ? colors.accent : colors.borderStrong,
  };

  return segments.map((segment, index) => <View key={index} style={[lineStyle, segment]} />);
});
