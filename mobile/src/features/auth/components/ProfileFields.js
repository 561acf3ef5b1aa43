import { useState } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField, PickerField } from '../../../components';
import { CityPicker, formatCity } from './CityPicker';

function HomeCityField({ control }) {
  const { field, fieldState } = useController({ control, name: 'homeCity' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <PickerField
        label="Home city"
        placeholder="Choose a city"
        valueLabel={field.value && formatCity(field.value)}
        hint="We show games around here when location is off."
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <CityPicker
        visible={isPickerOpen}
        title="Home city"
        onSelect={field.onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

export function ProfileFields({ form }) {
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        placeholder="As it should appear on brackets"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('username')}
      />
      <FormTextField
        control={form.control}
        name="username"
        label="Username"
        prefix="@"
        hint="Teammates invite you with this."
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <HomeCityField control={form.control} />
    </>
  );
}
