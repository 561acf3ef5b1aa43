import { Card, DetailRow, Divider, Row, Stack, Text } from '../../../components';
import { formatExactMoney } from '../paymentText';
import { PurchaseThumbnail } from './PurchaseThumbnail';

/** `children` are further detail rows, shown above the total. */
export function PurchaseSummary({ kind, checkout, children }) {
  const amount = formatExactMoney(checkout.amountCents);

  return (
    <Card gap="md">
      <Row gap="md">
        <PurchaseThumbnail kind={kind} purchase={checkout} size={64} />
        <Stack gap={null} flex>
          <Text variant="cardTitle" numberOfLines={3}>
            {checkout.title}
          </Text>
          {checkout.lines.map((line) => (
            <Text key={line} variant="meta" color="textSecondary" numberOfLines={2}>
              {line}
            </Text>
          ))}
        </Stack>
      </Row>
      <DetailRow label={checkout.itemLabel} value={amount} />
      {children}
      <Divider dashed />
      <DetailRow label="Total" value={amount} emphasized />
    </Card>
  );
}
