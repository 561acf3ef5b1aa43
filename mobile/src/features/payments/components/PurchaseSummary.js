import {
  Card,
  DetailRow,
  Divider,
  IconTile,
  Row,
  Stack,
  SurfaceCover,
  Text,
} from '../../../components';
import { formatExactMoney } from '../paymentText';
import { PURCHASE_KINDS } from '../purchaseKinds';

const THUMBNAIL_SIZE = 64;

/** `children` are further detail rows, shown above the total. */
export function PurchaseSummary({ kind, checkout, children }) {
  const amount = formatExactMoney(checkout.amountCents);

  return (
    <Card gap="md">
      <Row gap="md">
        {checkout.surface ? (
          <SurfaceCover surface={checkout.surface} id={checkout.sourceId} size={THUMBNAIL_SIZE} />
        ) : (
          <IconTile icon={PURCHASE_KINDS[kind].icon} size={THUMBNAIL_SIZE} />
        )}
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
