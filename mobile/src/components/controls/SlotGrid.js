import { View } from 'react-native';

import { makeStyles } from '../../theme';
import { Icon } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';
import { Row, Stack } from '../layout/Stack';
import { Touchable } from './Touchable';

const DAY_PERIODS = [
  { title: 'Morning', icon: 'weather-sunset-up', startHour: 0, endHour: 12 },
  { title: 'Afternoon', icon: 'white-balance-sunny', startHour: 12, endHour: 17 },
  { title: 'Evening', icon: 'weather-night', startHour: 17, endHour: 24 },
];

function Slot({ slot, onPress }) {
  const styles = useStyles();
  const { label, detail, selected = false, unavailable, disabled } = slot;
  const isMuted = unavailable || disabled;
  const icon = selected ? 'check' : slot.icon;

  return (
    <View style={styles.cell}>
      <Touchable
        role="checkbox"
        aria-checked={selected}
        label={[label, detail].filter(Boolean).join(', ')}
        disabled={disabled}
        onPress={onPress}
        style={[styles.slot, isMuted && styles.muted, selected && styles.selected]}
      >
        <Text variant="bodyStrong" color={isMuted ? 'textTertiary' : 'text'} numberOfLines={1}>
          {label}
        </Text>
        {detail ? (
          <Row gap="xs">
            {icon ? <Icon name={icon} size={14} color="textSecondary" /> : null}
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {detail}
            </Text>
          </Row>
        ) : null}
      </Touchable>
    </View>
  );
}

export function SlotGrid({ slots, onPressSlot }) {
  const styles = useStyles();
  const periods = DAY_PERIODS.map((period) => ({
    ...period,
    slots: slots.filter(({ hour }) => hour >= period.startHour && hour < period.endHour),
  })).filter((period) => period.slots.length > 0);

  return (
    <Stack gap="xl">
      {periods.map((period) => (
        <Stack key={period.title}>
          <Row>
            <IconTile icon={period.icon} size={32} />
            <Text variant="cardTitle" role="heading">
              {period.title}
            </Text>
          </Row>
          <View style={styles.grid}>
            {period.slots.map((slot) => (
              <Slot key={slot.id} slot={slot} onPress={() => onPressSlot(slot)} />
            ))}
          </View>
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  slot: {
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  muted: { borderColor: colors.inset, backgroundColor: colors.inset },
  selected: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
