import { BottomSheet, Button, ChipGroup, ListGroup, Row, SwitchRow } from '../../../components';
import { SURFACE_LABELS, toOptions } from '../../../utils/labels';
import { pluralize } from '../../../utils/text';
import { DEFAULT_FILTERS } from '../courtFilters';
import { AMENITY_OPTIONS } from '../courtText';
import { LocationNotice } from './LocationNotice';

const DISTANCE_OPTIONS = [
  { value: null, label: 'Any' },
  ...[5, 10, 25, 50].map((miles) => ({ value: miles, label: `${miles} mi` })),
];

export function CourtFilterSheet({ visible, onClose, search, location }) {
  const { filters, setFilters, courts, query } = search;

  function bindFilter(name) {
    return { value: filters[name], onChange: (value) => setFilters({ ...filters, [name]: value }) };
  }

  const footer = (
    <Row>
      <Button label="Reset" variant="secondary" onPress={() => setFilters(DEFAULT_FILTERS)} />
      <Button
        flex
        label={query.currentData ? `Show ${pluralize(courts.length, 'court')}` : 'Show courts'}
        onPress={onClose}
      />
    </Row>
  );

  return (
    <BottomSheet visible={visible} onClose={onClose} title="Filters" footer={footer}>
      <ChipGroup
        label="Surface"
        multiple
        options={toOptions(SURFACE_LABELS)}
        {...bindFilter('surfaces')}
      />
      <ChipGroup
        label="Amenities"
        multiple
        options={AMENITY_OPTIONS}
        {...bindFilter('amenities')}
      />
      <ChipGroup
        label="Distance"
        options={DISTANCE_OPTIONS}
        disabled={!location.coordinates}
        {...bindFilter('maxDistanceMiles')}
      />
      <LocationNotice location={location} />
      <ListGroup>
        <SwitchRow title="Open now" icon="clock-outline" {...bindFilter('isOpenNow')} />
        <SwitchRow
          title="Reservable only"
          icon="calendar-check-outline"
          {...bindFilter('isReservable')}
        />
        <SwitchRow
          title="Has a free slot today"
          icon="lightning-bolt-outline"
          {...bindFilter('hasFreeSlotToday')}
        />
      </ListGroup>
    </BottomSheet>
  );
}
