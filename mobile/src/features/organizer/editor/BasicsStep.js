import { useController } from 'react-hook-form';

import { FormChipGroup, FormTextField, ListGroup, ListRow } from '../../../components';
import { DIVISION_LABELS, SKILL_LEVEL_LABELS, toOptions } from '../../../utils/labels';
import { CATEGORY_LABELS } from '../../events/eventText';

const EVENT_TYPES = {
  tournament: { title: 'Tournament', subtitle: 'A draw and a champion', icon: 'trophy-outline' },
  league: { title: 'League', subtitle: 'A season with standings', icon: 'calendar-sync-outline' },
  pickup: { title: 'Pickup game', subtitle: 'Sign up, show up, play', icon: 'volleyball' },
};

function TypeField() {
  const { field } = useController({ name: 'type' });

  return (
    <ListGroup>
      {Object.entries(EVENT_TYPES).map(([type, rowProps]) => (
        <ListRow
          key={type}
          {...rowProps}
          selected={type === field.value}
          onPress={() => field.onChange(type)}
        />
      ))}
    </ListGroup>
  );
}

export function BasicsStep({ isPublished }) {
  return (
    <>
      <FormTextField
        name="name"
        label="Event name"
        placeholder="Saturday Sand Doubles"
        maxLength={60}
        autoCapitalize="words"
      />
      {!isPublished && <TypeField />}
      <FormChipGroup name="division" label="Division" options={toOptions(DIVISION_LABELS)} />
      <FormChipGroup
        name="skillLevel"
        label="Skill level"
        options={toOptions(SKILL_LEVEL_LABELS)}
      />
      <FormChipGroup name="category" label="Who plays" options={toOptions(CATEGORY_LABELS)} />
      <FormTextField
        name="description"
        label="Description (optional)"
        placeholder="Check-in, parking, prizes, house rules"
        maxLength={2000}
        multiline
      />
    </>
  );
}
