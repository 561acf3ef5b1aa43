import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import { useTheme } from '../../theme';

export function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
}
