import { Keyboard } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { FieldFrame } from './FieldFrame';
import { useFieldStyles } from './useFieldStyles';

/** A field that displays `valueLabel` and opens a picker when pressed. */
export function PickerField({
  label,
  valueLabel,
  placeholder = 'Choose',
  icon,
  error,
  hint,
  flex,
  disabled,
  onPress,
}) {
  const styles = useFieldStyles();
  const displayedText = valueLabel || placeholder;

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} error={error} hint={hint} flex={flex}>
      <Touchable
        label={`${label}: ${displayedText}`}
        onPress={handlePress}
        disabled={disabled}
        style={[styles.box, error && styles.invalid, disabled && styles.disabled]}
      >
        <Text variant="input" color={valueLabel ? 'text' : 'textTertiary'} numberOfLines={1} flex>
          {displayedText}
        </Text>
        <Icon name={icon ?? 'chevron-down'} color="textTertiary" />
      </Touchable>
    </FieldFrame>
  );
}
