import {
  Badge,
  BottomSheet,
  Button,
  Card,
  DetailRow,
  Divider,
  Notice,
  Row,
  Stack,
  Text,
} from '../../../components';
import { useOpenLink } from '../../../navigation/useOpenLink';
import { useServices } from '../../../services/ServicesContext';
import { formatDateTime } from '../../../utils/dates';
import { formatCardName, formatExactMoney, RECEIPT_STATUSES } from '../paymentText';
import { PURCHASE_KINDS } from '../purchaseKinds';

function listReceiptLines(receipt) {
  return [
    ['Receipt', receipt.number],
    ['Paid on', formatDateTime(receipt.paidAt)],
    ['Paid with', formatCardName(receipt.cardBrand, receipt.cardLastDigits)],
    [receipt.itemLabel, formatExactMoney(receipt.amountCents)],
    ...(receipt.refundedAt ? [['Refunded on', formatDateTime(receipt.refundedAt)]] : []),
  ];
}

export function ReceiptSheet({ receipt, visible, onClose }) {
  const { sharing } = useServices();
  const openLink = useOpenLink();
  const lines = listReceiptLines(receipt);
  const isRefunded = receipt.status !== 'paid';

  function shareReceipt() {
    const textLines = lines.map(([label, value]) => `${label}: ${value}`);
    sharing.shareText({ message: [`Cutshot · ${receipt.title}`, ...textLines].join('\n') });
  }

  function openPurchase() {
    onClose();
    openLink(receipt.link);
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Receipt"
      footer={
        <Row>
          <Button flex variant="secondary" label="Share" onPress={shareReceipt} />
          <Button flex label={PURCHASE_KINDS[receipt.kind].openLabel} onPress={openPurchase} />
        </Row>
      }
    >
      <Stack gap="sm" align="flex-start">
        <Badge {...RECEIPT_STATUSES[receipt.status]} />
        <Text variant="subsection">{receipt.title}</Text>
      </Stack>
      <Card variant="inset" gap="md">
        {lines.map(([label, value]) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
        <Divider dashed />
        <DetailRow
          label={isRefunded ? 'Refund' : 'Total'}
          value={formatExactMoney(receipt.amountCents)}
          emphasized
        />
      </Card>
      {isRefunded && (
        <Notice icon="cash-refund" message="A refund can take 5 to 10 days to reach your card." />
      )}
    </BottomSheet>
  );
}
