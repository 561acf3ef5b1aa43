import { useGetCoachQuery } from '../../../api/generatedApi';
import {
  EmptyState,
  Notice,
  PriceBar,
  QueryState,
  Screen,
  SegmentedControl,
} from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { formatDateTime } from '../../../utils/dates';
import { formatPrice } from '../../../utils/money';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { useOpenChat } from '../../chat/hooks/useOpenChat';
import { CoachSlots } from '../components/CoachSlots';
import { TRIAL_MINUTES, useCoachSlotPicker } from '../hooks/useCoachSlotPicker';

const SCREEN_PROPS = {
  title: 'Pick a time',
  offlineMessage: 'You’re offline. Booking needs a connection.',
};

function getBookingTerms(coach, durationMinutes) {
  const reply = `${coach.user.displayName} has up to 48 hours to accept.`;
  if (durationMinutes === TRIAL_MINUTES) {
    return {
      actionLabel: 'Book trial',
      message: `A trial is 30 minutes and always free. ${reply}`,
    };
  }
  if (coach.pricePerHourCents === 0) {
    return { actionLabel: 'Request', message: reply };
  }
  if (coach.paymentMode === 'in_person') {
    return { actionLabel: 'Request', message: `You pay in person. ${reply}` };
  }
  return { actionLabel: 'Continue', message: `${reply} If not, you get a full refund.` };
}

function CoachSlotPicker({ coach, startsWithTrial }) {
  const isOffline = useIsOffline();
  const openChat = useOpenChat();
  const pair = { coachId: coach.user.id, playerId: useCurrentUser().id };
  const picker = useCoachSlotPicker(coach, startsWithTrial);
  const { slotsQuery, startAt, durationMinutes } = picker;
  const terms = getBookingTerms(coach, durationMinutes);

  const noSlots = {
    icon: 'calendar-remove-outline',
    title: 'No open times',
    message: 'Nothing of this length is free in the next 30 days.',
    action: { label: 'Message the coach', onPress: () => openChat(pair) },
  };
  const priceBar = picker.day && (
    <PriceBar
      caption={startAt ? formatDateTime(startAt, coach.timeZone) : 'Pick a start time'}
      price={formatPrice(slotsQuery.currentData.amountCents)}
      unit={`for ${durationMinutes} min`}
      action={{
        label: terms.actionLabel,
        disabled: isOffline || !startAt,
        onPress: picker.bookSelection,
      }}
    />
  );

  return (
    <Screen
      {...SCREEN_PROPS}
      subtitle={`${coach.user.displayName} · ${coach.locationName}`}
      onRefresh={slotsQuery.refetch}
      priceBar={priceBar}
    >
      <SegmentedControl
        options={picker.durationOptions}
        value={durationMinutes}
        onChange={picker.changeDuration}
      />
      <QueryState query={slotsQuery} isEmpty={() => !picker.day} empty={noSlots}>
        {(slots) => (
          <>
            <CoachSlots slots={slots} picker={picker} />
            <Notice message={terms.message} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export function CoachSlotPickerScreen({ route, navigation }) {
  const { coachId, isTrial } = route.params;
  const query = useGetCoachQuery({ coachId });

  if (query.currentData?.isBookable) {
    return <CoachSlotPicker coach={query.currentData} startsWithTrial={isTrial} />;
  }
  return (
    <Screen {...SCREEN_PROPS}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="calendar-remove-outline"
            title="Not available to book"
            message="You can’t book this coach right now."
            action={{
              label: 'Find another coach',
              onPress: () => navigation.popTo('Tabs', { screen: 'Coaches' }),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
