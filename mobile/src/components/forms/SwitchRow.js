import { Switch } from 'react-native-paper';

import { useTheme } from '../../theme';
import { ListRow } from '../layout/ListRow';

export function SwitchRow({ title, subtitle, icon, value, onChange, disabled }) {
  const { colors } = useTheme();

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={
        <Switch
          accessibilityLabel={title}
          value={Boolean(value)}
          onValueChange={onChange}
          disabled={disabled}
          color={colors.accent}
          hitSlop={12}
        />
      }
    />
  );
}
