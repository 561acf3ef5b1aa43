import { makeStyles } from '../../theme';
import { moment } from '../../utils/dates';
import { Text } from '../display/Text';
import { ChipRow } from './Chip';
import { Touchable } from './Touchable';

function Day({ date, isToday, disabledLabel, isSelected, onPress }) {
  const styles = useStyles();
  const day = moment(date);
  const isDisabled = Boolean(disabledLabel);
  const unselectedColor = isDisabled ? 'textTertiary' : 'text';
  const color = isSelected ? 'onAccent' : unselectedColor;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[day.format('dddd, MMMM D'), disabledLabel].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.day, isDisabled && styles.disabled, isSelected && styles.selected]}
    >
      <Text variant="captionStrong" color={color}>
        {isToday ? 'Today' : day.format('ddd')}
      </Text>
      <Text variant="numeral" color={color}>
        {day.format('D')}
      </Text>
      <Text variant="caption" color={color}>
        {disabledLabel || day.format('MMM')}
      </Text>
    </Touchable>
  );
}

export function DayStrip({ days, value, onChange }) {
  return (
    <ChipRow role="radiogroup">
      {days.map((day) => (
        <Day
          key={day.date}
          {...day}
          isSelected={day.date === value}
          onPress={() => onChange(day.date)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  day: {
    minWidth: 60,
    alignItems: 'center',
    marginVertical: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  disabled: { backgroundColor: colors.inset },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
