import { useNavigation } from '@react-navigation/native';
import { useGetPayoutOverviewQuery } from '../../../api/generatedApi';
import { Card, ListGroup, ListRow, Skeleton } from '../../../components';
import { NextPayoutSummary } from './NextPayoutSummary';

export function NextPayoutCard() {
  const navigation = useNavigation();
  const { data: overview, isLoading } = useGetPayoutOverviewQuery();
  const openPayouts = () => navigation.navigate('Payouts');

  if (isLoading) {
    return <Skeleton height={120} radius="card" />;
  }
  if (!overview) {
    return (
      <ListGroup>
        <ListRow icon="bank-outline" title="Payouts" onPress={openPayouts} />
      </ListGroup>
    );
  }
  if (overview.onboardingStatus === 'unavailable') {
    return null;
  }
  return (
    <Card onPress={openPayouts}>
      <NextPayoutSummary overview={overview} linkLabel="Payouts" />
    </Card>
  );
}
