import {
  Badge,
  BottomSheet,
  Card,
  DetailRow,
  Divider,
  Notice,
  Stack,
  Text,
} from '../../../components';
import { formatDate, formatDateTime } from '../../../utils/dates';
import { pluralize } from '../../../utils/text';
import { formatExactMoney } from '../paymentText';
import { STATEMENT_STATUSES } from '../payoutText';

export function StatementSheet({ statement, visible, onClose }) {
  const { label, tone } = STATEMENT_STATUSES[statement.status];

  return (
    <BottomSheet visible={visible} onClose={onClose} title="Statement">
      <Stack gap="sm" align="flex-start">
        <Badge
          tone={tone}
          label={statement.sentAt ? `${label} ${formatDate(statement.sentAt)}` : label}
        />
        <Text variant="subsection">{statement.title}</Text>
        <Text variant="meta" color="textSecondary">
          {formatDateTime(statement.startAt, statement.timeZone)}
        </Text>
      </Stack>
      <Card variant="inset" gap="md">
        <DetailRow
          label={`Collected, ${pluralize(statement.paymentCount, 'payment')}`}
          value={formatExactMoney(statement.collectedCents)}
        />
        <DetailRow label="Refunded" value={formatExactMoney(-statement.refundedCents)} />
        <DetailRow label="5% fee" value={formatExactMoney(-statement.feeCents)} />
        {statement.deductionCents > 0 && (
          <DetailRow label="Earlier refunds" value={formatExactMoney(-statement.deductionCents)} />
        )}
        <Divider dashed />
        <DetailRow label="Net" value={formatExactMoney(statement.netCents)} emphasized />
      </Card>
      {statement.lateRefundCents > 0 && (
        <Notice
          icon="cash-refund"
          message={`${formatExactMoney(statement.lateRefundCents)} was refunded after this payout, so it comes out of the next one.`}
        />
      )}
    </BottomSheet>
  );
}
