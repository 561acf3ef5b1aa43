import { View } from 'react-native';

import { getAvatarColor, makeStyles, useTheme } from '../../theme';
import { Photo } from './Photo';
import { Text } from './Text';

const INITIALS_SIZE_RATIO = 0.38;
const MIN_INITIALS_SIZE = 12;

/** Returns the first letter or digit of the first two words that contain one. */
function getInitials(name) {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ name = '', photoUrl, size = 40, highlighted = false, shape = 'circle' }) {
  const { colors, radii } = useTheme();
  const styles = useStyles();
  const fontSize = Math.max(size * INITIALS_SIZE_RATIO, MIN_INITIALS_SIZE);
  const frame = {
    width: size,
    height: size,
    borderRadius: shape === 'circle' ? radii.pill : size / 4,
    backgroundColor: highlighted ? colors.accent : getAvatarColor(name),
  };

  return (
    <View aria-hidden style={[styles.avatar, frame]}>
      <Text
        variant="cardTitle"
        color="onAccent"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {getInitials(name)}
      </Text>
      {photoUrl ? <Photo url={photoUrl} /> : null}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
}));
