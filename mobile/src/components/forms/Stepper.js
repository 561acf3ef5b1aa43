import { StyleSheet } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Row, Stack } from '../layout/Stack';
import { FieldFrame } from './FieldFrame';

export function Stepper({
  label,
  hint,
  error,
  value,
  onChange,
  min = 0,
  max = 99,
  step = 1,
  formatValue = String,
  disabled = false,
}) {
  return (
    <FieldFrame error={error}>
      <Row>
        <Stack gap={null} flex>
          <Text variant="bodyStrong">{label}</Text>
          {hint ? (
            <Text variant="meta" color="textSecondary">
              {hint}
            </Text>
          ) : null}
        </Stack>
        <IconButton
          icon="minus"
          label={`Decrease ${label}`}
          disabled={disabled || value <= min}
          onPress={() => onChange(Math.max(value - step, min))}
        />
        <Text
          variant="cardTitle"
          align="center"
          tabular
          accessibilityLiveRegion="polite"
          style={styles.value}
        >
          {formatValue(value)}
        </Text>
        <IconButton
          icon="plus"
          label={`Increase ${label}`}
          disabled={disabled || value >= max}
          onPress={() => onChange(Math.min(value + step, max))}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 36 } });
