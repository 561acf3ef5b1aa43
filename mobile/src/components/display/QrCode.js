import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useTheme } from '../../theme';

/** Dark modules on a light tile in both themes, which is what scanners expect. */
export function QrCode({ value, label, size = 168 }) {
  const { colors, radii } = useTheme();
  const tile = {
    alignSelf: 'center',
    padding: size / 12,
    borderRadius: radii.input,
    backgroundColor: colors.qrBackground,
  };

  return (
    <View accessible role="img" aria-label={label} style={tile}>
      <QRCode
        value={value}
        size={size}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
}
