import { Text } from '../display/Text';
import { Stack } from '../layout/Stack';

/** Lays out a field's label above it, and its error or hint below it. */
export function FieldFrame({ label, error, hint, flex, children }) {
  return (
    <Stack gap="sm" flex={flex}>
      {label ? (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text variant="meta" color="error" role="alert" accessibilityLiveRegion="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="meta" color="textTertiary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
