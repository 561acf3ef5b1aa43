import { useState } from 'react';
import { api } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import { PagedList, Screen, SkeletonList } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { AmountRow } from '../components/AmountRow';
import { ReceiptSheet } from '../components/ReceiptSheet';
import { RECEIPT_STATUSES } from '../paymentText';
import { PURCHASE_KINDS } from '../purchaseKinds';

export function PaymentHistoryScreen({ navigation }) {
  const query = usePagedList(api.endpoints.listPayments);
  const [sheet, setSheet] = useState({ receiptId: null, isVisible: false });
  const openReceipt = query.items.find(({ id }) => id === sheet.receiptId);

  return (
    <Screen title="Payments" scroll={false} padded={false}>
      <PagedList
        grouped
        query={query}
        skeleton={<SkeletonList variant="row" count={5} />}
        empty={{
          icon: 'receipt-text-outline',
          title: 'No payments yet',
          message: 'Receipts and refunds for events, courts and coaching will be here.',
          action: {
            label: 'Find a game',
            onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
          },
        }}
        renderItem={({ item: receipt }) => (
          <AmountRow
            icon={PURCHASE_KINDS[receipt.kind].icon}
            title={receipt.title}
            subtitle={formatDate(receipt.paidAt)}
            amountCents={receipt.amountCents}
            status={RECEIPT_STATUSES[receipt.status]}
            onPress={() => setSheet({ receiptId: receipt.id, isVisible: true })}
          />
        )}
      />
      {openReceipt ? (
        <ReceiptSheet
          receipt={openReceipt}
          visible={sheet.isVisible}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      ) : null}
    </Screen>
  );
}
