import { useState } from 'react';
import { api, useGetPayoutOverviewQuery } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import {
  Card,
  PagedList,
  QueryState,
  Screen,
  SectionHeader,
  SkeletonList,
  StatStrip,
} from '../../../components';
import { formatDate } from '../../../utils/dates';
import { AmountRow } from '../components/AmountRow';
import { NextPayoutSummary } from '../components/NextPayoutSummary';
import { PayoutOnboardingCard } from '../components/PayoutOnboardingCard';
import { StatementSheet } from '../components/StatementSheet';
import { formatExactMoney } from '../paymentText';
import { STATEMENT_STATUSES } from '../payoutText';
import { PURCHASE_KINDS } from '../purchaseKinds';

const UNAVAILABLE_STATE = {
  icon: 'bank-off-outline',
  title: "Payouts aren't available yet",
  message: 'Players pay you in person for now, so you keep everything that you collect.',
};

const NO_STATEMENTS_STATE = {
  icon: 'file-document-outline',
  title: 'No statements yet',
  message: 'Each event or session gets one with its first payment in the app.',
};

function PayoutsHeader({ overview }) {
  const { onboardingStatus, unsentCents, sentCents } = overview;

  return (
    <>
      {onboardingStatus !== 'complete' && (
        <PayoutOnboardingCard hasStarted={onboardingStatus === 'incomplete'} />
      )}
      <Card>
        <NextPayoutSummary overview={overview} />
      </Card>
      <StatStrip
        stats={[
          { label: 'Still to come', value: formatExactMoney(unsentCents) },
          { label: 'Sent so far', value: formatExactMoney(sentCents) },
        ]}
      />
      <SectionHeader title="Statements" />
    </>
  );
}

export function PayoutsScreen() {
  const overviewQuery = useGetPayoutOverviewQuery();
  const statementsQuery = usePagedList(api.endpoints.listPayoutStatements);
  const [sheet, setSheet] = useState({ statementId: null, isVisible: false });
  const openStatement = statementsQuery.items.find(({ id }) => id === sheet.statementId);

  const refetch = () => Promise.all([overviewQuery.refetch(), statementsQuery.refetch()]);

  return (
    <Screen title="Payouts" scroll={false} padded={false}>
      <QueryState
        padded
        query={{ ...overviewQuery, refetch }}
        isEmpty={({ onboardingStatus }) => onboardingStatus === 'unavailable'}
        empty={UNAVAILABLE_STATE}
      >
        {(overview) => (
          <PagedList
            grouped
            query={{ ...statementsQuery, refetch }}
            header={<PayoutsHeader overview={overview} />}
            skeleton={<SkeletonList variant="row" />}
            empty={NO_STATEMENTS_STATE}
            renderItem={({ item: statement }) => (
              <AmountRow
                icon={PURCHASE_KINDS[statement.kind].icon}
                title={statement.title}
                subtitle={formatDate(statement.startAt, statement.timeZone)}
                amountCents={statement.netCents}
                status={STATEMENT_STATUSES[statement.status]}
                onPress={() => setSheet({ statementId: statement.id, isVisible: true })}
              />
            )}
          />
        )}
      </QueryState>
      {openStatement ? (
        <StatementSheet
          statement={openStatement}
          visible={sheet.isVisible}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      ) : null}
    </Screen>
  );
}
