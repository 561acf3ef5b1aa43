import { StyleSheet, TextInput, View } from 'react-native';
import { Row, Text } from '../../../components';
import { makeStyles, useTheme } from '../../../theme';

export const CODE_LENGTH = 6;

/** Six boxes under one invisible field, so that paste and the keyboard's autofill work. */
export function CodeInput({ value, onChange, hasError }) {
  const styles = useStyles();
  const { isDark } = useTheme();

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              hasError && styles.invalid,
              index === value.length && styles.active,
            ]}
          >
            <Text variant="title" role="none" tabular>
              {value[index] ?? ''}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="6-digit code"
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
  active: { borderWidth: 2, borderColor: colors.accentText },
  invalid: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
}));
