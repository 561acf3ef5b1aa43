import { useController } from 'react-hook-form';
import { Row, Stack, TextField } from '../../../components';
import { formatCardNumberInput, formatExpiryInput, formatSecurityCodeInput } from '../cardInput';

function DigitsField({ control, name, formatInput, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(formatInput(text))}
      error={fieldState.error?.message}
      inputMode="numeric"
      returnKeyType="done"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CardFields({ control }) {
  return (
    <Stack>
      <DigitsField
        control={control}
        name="number"
        formatInput={formatCardNumberInput}
        label="Card number"
        icon="credit-card-outline"
        placeholder="1234 1234 1234 1234"
        autoComplete="cc-number"
      />
      <Row gap="md" align="flex-start">
        <DigitsField
          flex
          control={control}
          name="expiry"
          formatInput={formatExpiryInput}
          label="Expiry"
          placeholder="MM/YY"
          autoComplete="cc-exp"
        />
        <DigitsField
          flex
          control={control}
          name="cvc"
          formatInput={formatSecurityCodeInput}
          label="Security code"
          placeholder="123"
          autoComplete="cc-csc"
        />
      </Row>
    </Stack>
  );
}
