import { useState } from 'react';
import { useController } from 'react-hook-form';
import {
  FormChipGroup,
  FormMoneyField,
  FormSwitchRow,
  FormTextField,
  ListGroup,
  Notice,
  PickerField,
  SectionHeader,
} from '../../../components';
import { SURFACE_LABELS, toOptions } from '../../../utils/labels';
import { CityPicker, formatCity } from '../../auth/components/CityPicker';
import { SPECIALITY_LABELS } from '../coachText';

const PAYMENT_OPTIONS = toOptions({ in_app: 'In the app', in_person: 'In person' });

function CityField({ control }) {
  const { field, fieldState } = useController({ control, name: 'city' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <PickerField
        label="City"
        icon="map-marker-outline"
        valueLabel={field.value && formatCity(field.value)}
        error={fieldState.error?.message}
        onPress={() => setIsPickerVisible(true)}
      />
      <CityPicker
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={field.onChange}
      />
    </>
  );
}

export function CoachFields({ control, canPayInApp }) {
  return (
    <>
      <FormTextField
        control={control}
        name="certification"
        label="Certification"
        placeholder="Beach level 2"
        hint="Name the level and who issued it. An admin verifies it, and players see it."
      />
      <FormTextField
        control={control}
        name="bio"
        label="Bio"
        placeholder="Who you help, and what a session is like"
        multiline
      />
      <FormChipGroup
        control={control}
        name="specialities"
        label="Specialities (up to 5)"
        options={toOptions(SPECIALITY_LABELS)}
        multiple
      />
      <SectionHeader title="Where you coach" />
      <FormChipGroup
        control={control}
        name="surfaces"
        label="Surfaces"
        options={toOptions(SURFACE_LABELS)}
        multiple
      />
      <FormTextField
        control={control}
        name="locationName"
        label="Court or address"
        autoCapitalize="words"
      />
      <CityField control={control} />
      <SectionHeader title="What you charge" />
      <FormMoneyField control={control} name="price" label="Price per hour" />
      {canPayInApp ? (
        <FormChipGroup
          control={control}
          name="paymentMode"
          label="Players pay"
          options={PAYMENT_OPTIONS}
          hint="In the app, you’re paid after each session, less 5%."
        />
      ) : (
        <Notice icon="cash" message="Players pay you in person, and you mark each session paid." />
      )}
      <ListGroup>
        <FormSwitchRow
          control={control}
          name="offersTrial"
          icon="gift-outline"
          title="Offer a free trial"
          subtitle="30 minutes, once per player"
        />
      </ListGroup>
    </>
  );
}
