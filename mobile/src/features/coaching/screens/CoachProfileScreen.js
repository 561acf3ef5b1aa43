import { useDispatch } from 'react-redux';
import { api, useGetCoachQuery } from '../../../api/generatedApi';
import { ListGroup, ListRow, PriceBar, QueryState, Screen } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { formatPrice } from '../../../utils/money';
import { formatCity } from '../../auth/components/CityPicker';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { formatNextFreeTime, getPriceUnit } from '../coachText';
import { CoachActions } from '../components/CoachActions';
import { CoachIntroduction } from '../components/CoachIntroduction';
import { NextSessionCard } from '../components/NextSessionCard';
import { ProgressSummary } from '../components/ProgressSummary';

const PAYMENT_ROWS = {
  in_app: {
    icon: 'credit-card-outline',
    title: 'Pay in the app',
    subtitle: 'Full refund up to 48 hours before',
  },
  in_person: { icon: 'cash', title: 'Pay in person', subtitle: 'Nothing is charged in the app' },
};

function BookingTerms({ coach, onBookTrial }) {
  return (
    <ListGroup>
      {onBookTrial ? (
        <ListRow
          icon="gift-outline"
          tone="success"
          title="Book your free trial"
          subtitle="30 minutes, no card needed"
          onPress={onBookTrial}
        />
      ) : null}
      <ListRow
        icon="map-marker-outline"
        title={coach.locationName}
        subtitle={formatCity(coach.city)}
      />
      {coach.pricePerHourCents > 0 && <ListRow {...PAYMENT_ROWS[coach.paymentMode]} />}
    </ListGroup>
  );
}

export function CoachProfileScreen({ route, navigation }) {
  const { coachId } = route.params;
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const playerId = useCurrentUser().id;
  const query = useGetCoachQuery({ coachId });
  const coach = query.currentData;
  const canBook = coach?.isBookable && !isOffline;
  const openPicker = (isTrial) => navigation.navigate('CoachSlotPicker', { coachId, isTrial });

  function refreshProfile() {
    dispatch(api.util.invalidateTags(['sessions']));
    return query.refetch();
  }

  const priceBar = coach && (
    <PriceBar
      caption={
        coach.isBookable || coachId === playerId
          ? formatNextFreeTime(coach)
          : 'Not available to book'
      }
      price={formatPrice(coach.pricePerHourCents)}
      unit={getPriceUnit(coach)}
      action={{ label: 'Pick a time', disabled: !canBook, onPress: () => openPicker(false) }}
    />
  );

  return (
    <Screen
      actions={coach && <CoachActions coach={coach} />}
      priceBar={priceBar}
      onRefresh={refreshProfile}
      offlineMessage="You’re offline. Booking needs a connection."
    >
      <QueryState query={query}>
        {() => (
          <>
            <CoachIntroduction coach={coach} />
            <NextSessionCard coachId={coachId} playerId={playerId} />
            <ProgressSummary coachId={coachId} playerId={playerId} />
            <BookingTerms
              coach={coach}
              onBookTrial={canBook && coach.isTrialAvailable ? () => openPicker(true) : null}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
