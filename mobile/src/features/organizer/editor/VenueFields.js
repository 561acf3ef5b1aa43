import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { FormTextField, PickerField, SegmentedControl } from '../../../components';
import { CityPicker } from '../../auth/components/CityPicker';
import { CourtPicker } from './CourtPicker';

const VENUE_KIND_OPTIONS = [
  { value: 'court', label: 'Listed court' },
  { value: 'address', label: 'Other address' },
];

function CourtField() {
  const { setValue } = useFormContext();
  const { field, fieldState } = useController({ name: 'court' });
  const [isOpen, setIsOpen] = useState(false);

  function selectCourt({ id, name, timeZone, surface }) {
    setIsOpen(false);
    field.onChange({ id, name, timeZone });
    setValue('surface', surface, { shouldDirty: true });
  }

  return (
    <>
      <PickerField
        label="Court"
        icon="map-marker-outline"
        placeholder="Choose a court"
        valueLabel={field.value?.name}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <CourtPicker visible={isOpen} onClose={() => setIsOpen(false)} onSelect={selectCourt} />
    </>
  );
}

function AddressFields() {
  const { field } = useController({ name: 'city' });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <FormTextField name="address" label="Address" autoComplete="street-address" maxLength={120} />
      <PickerField label="City" valueLabel={field.value.name} onPress={() => setIsOpen(true)} />
      <CityPicker visible={isOpen} onClose={() => setIsOpen(false)} onSelect={field.onChange} />
    </>
  );
}

export function VenueFields() {
  const { field } = useController({ name: 'venueKind' });

  return (
    <>
      <SegmentedControl
        options={VENUE_KIND_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'court' ? <CourtField /> : <AddressFields />}
    </>
  );
}
