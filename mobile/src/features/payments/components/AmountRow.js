import { IconTile, Row, Stack, Text, Touchable } from '../../../components';
import { formatExactMoney } from '../paymentText';

/** A list row with an amount, and under it `status`: `{label, tone}`. */
export function AmountRow({ icon, title, subtitle, amountCents, status, onPress }) {
  const amount = formatExactMoney(amountCents);

  return (
    <Touchable label={[title, subtitle, amount, status.label].join(', ')} onPress={onPress}>
      <Row gap="md" padding="md">
        <IconTile icon={icon} />
        <Stack gap={null} flex>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="meta" color="textSecondary">
            {subtitle}
          </Text>
        </Stack>
        <Stack gap={null} align="flex-end">
          <Text variant="cardTitle" tabular>
            {amount}
          </Text>
          <Text
            variant="captionStrong"
            color={status.tone === 'neutral' ? 'textSecondary' : status.tone}
          >
            {status.label}
          </Text>
        </Stack>
      </Row>
    </Touchable>
  );
}
