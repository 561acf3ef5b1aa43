import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import {
  FormChipGroup,
  FormMoneyField,
  FormStepper,
  FormSwitchRow,
  FormTextField,
  ListGroup,
  PickerField,
  SectionHeader,
  Stack,
} from '../../../../components';
import { formatDuration } from '../../../../utils/dates';
import { SURFACE_LABELS, toOptions } from '../../../../utils/labels';
import { CityPicker, formatCity } from '../../../auth/components/CityPicker';
import { AMENITY_OPTIONS } from '../../courtText';
import { HoursFields } from './HoursFields';

const SLOT_OPTIONS = [30, 45, 60, 90, 120].map((minutes) => ({
  value: minutes,
  label: formatDuration(minutes),
}));

function BasicFields({ control }) {
  return (
    <Stack gap="lg">
      <FormTextField
        control={control}
        name="name"
        label="Name"
        maxLength={60}
        autoCapitalize="words"
      />
      <FormChipGroup
        control={control}
        name="surface"
        label="Surface"
        options={toOptions(SURFACE_LABELS)}
      />
      <FormChipGroup
        control={control}
        name="amenities"
        label="Amenities"
        multiple
        options={AMENITY_OPTIONS}
      />
      <FormStepper
        control={control}
        name="courtCount"
        label="Number of courts"
        formatValue={(count) => (count === 0 ? '–' : String(count))}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        multiline
        maxLength={1000}
      />
    </Stack>
  );
}

function LocationFields({ control }) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { field, fieldState } = useController({ control, name: 'city' });

  return (
    <Stack>
      <SectionHeader title="Location and contact" />
      <FormTextField
        control={control}
        name="address"
        label="Street address"
        maxLength={200}
        autoCapitalize="words"
      />
      <PickerField
        label="City"
        icon="map-marker-outline"
        placeholder="Choose a city"
        valueLabel={field.value && formatCity(field.value)}
        error={fieldState.error?.message}
        onPress={() => setIsPickerVisible(true)}
      />
      <CityPicker
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={field.onChange}
      />
      <FormTextField
        control={control}
        name="coordinates"
        label="Coordinates"
        placeholder="35.7796, -78.6382"
        hint="Drop a pin in your maps app, then copy its coordinates."
        keyboardType="numbers-and-punctuation"
        maxLength={60}
      />
      <FormTextField control={control} name="phone" label="Phone" inputMode="tel" maxLength={30} />
      <FormTextField
        control={control}
        name="website"
        label="Website"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={300}
      />
    </Stack>
  );
}

function BookingFields({ control }) {
  const [isReservable, takesBookings] = useWatch({
    control,
    name: ['isReservable', 'takesBookings'],
  });

  return (
    <Stack>
      <SectionHeader title="Booking" />
      <ListGroup>
        <FormSwitchRow
          control={control}
          name="isReservable"
          icon="calendar-check-outline"
          title="Reservable"
          subtitle="Otherwise it's listed as open play."
        />
        {isReservable && (
          <FormSwitchRow
            control={control}
            name="takesBookings"
            icon="credit-card-outline"
            title="Take bookings in the app"
            subtitle="For one physical court, once the venue has agreed."
          />
        )}
      </ListGroup>
      {isReservable && takesBookings && (
        <>
          <FormChipGroup
            control={control}
            name="slotMinutes"
            label="Slot length"
            options={SLOT_OPTIONS}
          />
          <FormMoneyField
            control={control}
            name="price"
            label="Price per slot"
            hint="A new price applies to new bookings."
          />
        </>
      )}
    </Stack>
  );
}

export function CourtFormFields({ control, isNew }) {
  return (
    <Stack gap="xxl">
      <BasicFields control={control} />
      <LocationFields control={control} />
      <HoursFields control={control} />
      <BookingFields control={control} />
      {!isNew && (
        <ListGroup>
          <FormSwitchRow
            control={control}
            name="isRetired"
            icon="archive-outline"
            title="Retire this court"
            subtitle="It leaves the directory. You can bring it back."
          />
        </ListGroup>
      )}
    </Stack>
  );
}
