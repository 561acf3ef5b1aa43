import { View } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../theme';
import { Text } from '../display/Text';
import { Row } from './Stack';

export function Divider({ label, dashed = false }) {
  const { colors } = useTheme();

  if (dashed) {
    return (
      <Svg width="100%" height={2}>
        <Line x2="100%" y1={1} y2={1} stroke={colors.textTertiary} strokeDasharray="3 3" />
      </Svg>
    );
  }
  if (!label) {
    return <PaperDivider bold />;
  }
  const rule = (
    <View style={{ flex: 1 }}>
      <PaperDivider bold />
    </View>
  );
  return (
    <Row>
      {rule}
      <Text variant="meta" color="textTertiary">
        {label}
      </Text>
      {rule}
    </Row>
  );
}
