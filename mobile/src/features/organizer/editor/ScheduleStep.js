import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';

import {
  Card,
  FormChipGroup,
  FormDateField,
  FormStepper,
  FormTimeField,
  SectionHeader,
  Text,
} from '../../../components';
import { formatIsoDate, getDeviceTimeZone } from '../../../utils/dates';
import { SURFACE_LABELS, toOptions } from '../../../utils/labels';
import { LeagueDateList } from '../../events/components/LeagueDateList';
import { FREQUENCY_LABELS } from '../../events/eventText';
import { getStart, getTimeZone } from '../eventForm';
import { MAX_COURT_COUNT } from '../eventSchema';
import { useFormatSummary } from '../hooks/useFormatSummary';
import { VenueFields } from './VenueFields';

const MAX_DATE_COUNT = 52;

function RecurrenceFields({ values }) {
  const formatSummary = useFormatSummary(values);

  return (
    <Card gap="md">
      <FormChipGroup name="recurrence.frequency" options={toOptions(FREQUENCY_LABELS)} />
      <FormStepper name="recurrence.weekCount" label="Dates" min={1} max={MAX_DATE_COUNT} />
      {formatSummary && (
        <LeagueDateList dates={formatSummary.dates} timeZone={getTimeZone(values)} />
      )}
    </Card>
  );
}

export function ScheduleStep({ values }) {
  const { trigger } = useFormContext();
  const isLeague = values.type === 'league';

  // The time field reports the error of the whole start, which the date also changes.
  useEffect(() => {
    trigger('time');
  }, [trigger, values.date]);

  return (
    <>
      <VenueFields />
      <FormChipGroup name="surface" label="Surface" options={toOptions(SURFACE_LABELS)} />
      <FormStepper
        name="courtCount"
        label="Courts"
        hint="How many you can play on at once"
        min={1}
        max={MAX_COURT_COUNT}
      />
      <SectionHeader title="When" />
      <FormDateField
        name="date"
        label={isLeague ? 'First date' : 'Date'}
        minimumDate={formatIsoDate(Date.now())}
      />
      <FormTimeField name="time" label="Start time" />
      {getTimeZone(values) !== getDeviceTimeZone() && (
        <Text variant="meta" color="textSecondary">
          Times are local to the venue ({getStart(values).zoneAbbr()}).
        </Text>
      )}
      {isLeague && <RecurrenceFields values={values} />}
    </>
  );
}
