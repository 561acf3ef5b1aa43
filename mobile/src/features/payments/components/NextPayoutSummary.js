import { Row, Stack, Text } from '../../../components';
import { formatExactMoney } from '../paymentText';
import { describeNextPayout } from '../payoutText';

export function NextPayoutSummary({ overview, linkLabel }) {
  const { amountCents, description } = describeNextPayout(overview);

  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <Text variant="overline" color="textTertiary">
          Next payout
        </Text>
        {linkLabel ? (
          <Text variant="label" color="accentText">
            {linkLabel}
          </Text>
        ) : null}
      </Row>
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {formatExactMoney(amountCents)}
      </Text>
      <Text variant="meta" color="textSecondary">
        {description}
      </Text>
    </Stack>
  );
}
