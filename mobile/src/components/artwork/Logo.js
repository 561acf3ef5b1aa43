import { View } from 'react-native';

import { useTheme } from '../../theme';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';
import { BallMark } from './BallMark';

export function Logo({ size = 52 }) {
  const { colors } = useTheme();
  const wordmarkSize = { fontSize: size * 0.76, lineHeight: size };
  const tile = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size * 0.28,
    backgroundColor: colors.accent,
  };

  return (
    <Row gap="md" accessible role="img" aria-label="Cutshot">
      <View style={tile}>
        <BallMark size={size * 0.68} color="onAccent" />
      </View>
      <Text variant="display" allowFontScaling={false} style={wordmarkSize}>
        Cut
        <Text variant="display" color="accentText" allowFontScaling={false} style={wordmarkSize}>
          shot
        </Text>
      </Text>
    </Row>
  );
}
