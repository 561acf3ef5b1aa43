import { View } from 'react-native';

import { useTheme } from '../../theme';
import { Icon } from './Icon';
import { TONES } from './tones';

export function IconTile({ icon, tone = 'accent', size = 40, rounded = false }) {
  const { colors, radii } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: rounded ? radii.pill : radii.input,
        backgroundColor: colors[background],
      }}
    >
      <Icon name={icon} size={Math.max(size / 2, 18)} color={foreground} />
    </View>
  );
}
