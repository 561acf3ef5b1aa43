import {
  DayStrip,
  EmptyState,
  Notice,
  PriceBar,
  QueryState,
  Row,
  Screen,
  Skeleton,
  Stack,
} from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { formatPrice } from '../../../utils/money';
import { formatSlotUnit } from '../../courts/courtText';
import { useCourt } from '../../courts/hooks/useCourt';
import { formatShortPeriod, getForeignZoneName } from '../bookingText';
import { CourtSlotGrid } from '../components/CourtSlotGrid';
import { useLiveAvailability } from '../hooks/useLiveAvailability';
import { useSlotPicker } from '../hooks/useSlotPicker';

const TITLE = 'Pick a time';
const OFFLINE_MESSAGE = "You're offline. Booking needs a connection.";
const NO_SLOTS = {
  icon: 'calendar-remove-outline',
  title: 'No times on this day',
  message: 'Pick another day above.',
};

function SlotsSkeleton() {
  return (
    <Stack gap="sm">
      {[0, 1, 2, 3].map((rowIndex) => (
        <Row key={rowIndex}>
          {[0, 1, 2].map((columnIndex) => (
            <Stack key={columnIndex} flex>
              <Skeleton height={60} radius="button" />
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

function getPriceBarText({ selection, isSelectionTaken, totalCents }, court) {
  if (selection) {
    return {
      caption: formatShortPeriod(selection, court.timeZone),
      price: formatPrice(totalCents),
    };
  }
  return {
    caption: isSelectionTaken ? 'That time was just taken' : 'Pick one or more times',
    captionColor: isSelectionTaken ? 'error' : 'textSecondary',
    price: formatPrice(court.pricePerSlotCents),
    unit: court.pricePerSlotCents > 0 ? formatSlotUnit(court.slotMinutes) : null,
  };
}

function SlotPicker({ court, days, requestedDate }) {
  const isOffline = useIsOffline();
  const picker = useSlotPicker({ court, days, requestedDate });
  const slots = picker.slotsQuery.currentData ?? [];
  const zoneName = slots.length > 0 && getForeignZoneName(slots[0].startAt, court.timeZone);
  const stripDays = days.map(({ date, slotCount }, index) => ({
    date,
    isToday: index === 0,
    disabledLabel: slotCount === 0 ? 'Closed' : null,
  }));
  const action = {
    label: court.pricePerSlotCents > 0 ? 'Continue' : 'Book',
    trailingIcon: 'arrow-right',
    disabled: isOffline || !picker.selection,
    onPress: picker.bookSelection,
  };

  return (
    <Screen
      title={TITLE}
      subtitle={court.name}
      offlineMessage={OFFLINE_MESSAGE}
      onRefresh={picker.slotsQuery.refetch}
      priceBar={<PriceBar {...getPriceBarText(picker, court)} action={action} />}
    >
      <DayStrip days={stripDays} value={picker.date} onChange={picker.changeDate} />
      {zoneName ? (
        <Notice tone="info" icon="earth" message={`Times are local to the court (${zoneName}).`} />
      ) : null}
      <QueryState
        query={picker.slotsQuery}
        skeleton={<SlotsSkeleton />}
        isEmpty={() => slots.length === 0}
        empty={NO_SLOTS}
      >
        {() => (
          <CourtSlotGrid
            court={court}
            date={picker.date}
            slots={slots}
            selection={picker.selection}
            onPressSlot={picker.pressSlot}
          />
        )}
      </QueryState>
      {slots.some(({ status }) => status === 'taken') && (
        <Notice
          icon="bell-plus-outline"
          message="Tap a booked time and we'll tell you if it opens up."
        />
      )}
    </Screen>
  );
}

export function SlotPickerScreen({ route, navigation }) {
  const { courtId, date } = route.params;
  const courtQuery = useCourt(courtId);
  const availabilityQuery = useLiveAvailability(courtId);
  const court = courtQuery.currentData;
  const availability = availabilityQuery.currentData;

  if (court?.isBookable && availability) {
    return <SlotPicker court={court} days={availability.days} requestedDate={date} />;
  }
  return (
    <Screen title={TITLE} subtitle={court?.name} offlineMessage={OFFLINE_MESSAGE}>
      <QueryState
        query={court?.isBookable ? availabilityQuery : courtQuery}
        skeleton={<SlotsSkeleton />}
      >
        {() => (
          <EmptyState
            icon="calendar-remove-outline"
            title="No bookings here"
            message="This court isn't taking bookings in the app."
            action={{
              label: 'View court',
              onPress: () => navigation.popTo('CourtDetail', { courtId }),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
