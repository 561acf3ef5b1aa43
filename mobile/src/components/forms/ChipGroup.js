import { makeStyles } from '../../theme';
import { Chip, ChipRow } from '../controls/Chip';
import { useScrollToSelected } from '../controls/useScrollToSelected';
import { Row } from '../layout/Stack';
import { FieldFrame } from './FieldFrame';

function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** With `multiple`, `value` is an array of option values; otherwise it is one option value. */
export function ChipGroup({
  options,
  value,
  onChange,
  multiple = false,
  scrollable = false,
  leading,
  disabled,
  label,
  error,
  hint,
}) {
  const styles = useStyles();
  const { scrollViewRef, recordLayout } = useScrollToSelected(value);
  const selectedValues = multiple ? (value ?? []) : [value];
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      role={multiple ? 'checkbox' : 'radio'}
      label={option.label}
      icon={option.icon}
      selected={selectedValues.includes(option.value)}
      disabled={disabled || option.disabled}
      onLayout={(event) => recordLayout(option.value, event)}
      onPress={() => onChange(multiple ? toggleValue(selectedValues, option.value) : option.value)}
    />
  ));

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      {scrollable ? (
        <ChipRow ref={scrollViewRef}>
          {leading}
          {chips}
        </ChipRow>
      ) : (
        <Row wrap style={styles.wrappingRow}>
          {leading}
          {chips}
        </Row>
      )}
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  wrappingRow: { rowGap: 0, marginVertical: -spacing.xs },
}));
