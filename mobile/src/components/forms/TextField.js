import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useTheme } from '../../theme';
import { Icon } from '../display/Icon';
import { MAX_FONT_SCALE, Text } from '../display/Text';
import { FieldFrame } from './FieldFrame';
import { useFieldStyles } from './useFieldStyles';

export function TextField({
  label,
  hideLabel = false,
  error,
  hint,
  icon,
  prefix,
  trailing,
  flex,
  onFocus,
  onBlur,
  boxStyle,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame label={hideLabel ? null : label} error={error} hint={hint} flex={flex}>
      <View
        style={[
          styles.box,
          boxStyle,
          isFocused && styles.focused,
          error && styles.invalid,
          inputProps.editable === false && styles.disabled,
        ]}
      >
        {icon ? <Icon name={icon} color="textTertiary" /> : null}
        {prefix ? (
          <Text variant="input" color="textSecondary">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textTertiary}
          cursorColor={colors.accentText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
