import { useWatch } from 'react-hook-form';
import {
  Card,
  FormChipGroup,
  FormSwitchRow,
  FormTextField,
  FormTimeField,
  Row,
  SectionHeader,
  Stack,
} from '../../../../components';
import { makeStyles } from '../../../../theme';
import { WEEKDAY_LABELS } from '../../courtText';

const HOURS_MODE_OPTIONS = [
  { value: 'unknown', label: 'Not listed' },
  { value: 'daily', label: 'Same every day' },
  { value: 'weekly', label: 'By day' },
];

function TimeFields({ control, weekday, style }) {
  return (
    <Row align="flex-start" style={style}>
      <FormTimeField flex control={control} name={`days.${weekday}.openTime`} label="Opens" />
      <FormTimeField flex control={control} name={`days.${weekday}.closeTime`} label="Closes" />
    </Row>
  );
}

function WeekdayFields({ control, weekday }) {
  const styles = useStyles();
  const isOpen = useWatch({ control, name: `days.${weekday}.isOpen` });

  return (
    <Card padding={null} gap={null}>
      <FormSwitchRow
        control={control}
        name={`days.${weekday}.isOpen`}
        title={WEEKDAY_LABELS[weekday]}
        subtitle={isOpen ? null : 'Closed'}
      />
      {isOpen && <TimeFields control={control} weekday={weekday} style={styles.times} />}
    </Card>
  );
}

export function HoursFields({ control }) {
  const hoursMode = useWatch({ control, name: 'hoursMode' });

  return (
    <Stack>
      <SectionHeader title="Hours" />
      <FormChipGroup
        control={control}
        name="hoursMode"
        options={HOURS_MODE_OPTIONS}
        hint={
          hoursMode === 'unknown'
            ? null
            : "In the court's time zone. Closing can be after midnight."
        }
      />
      {hoursMode === 'daily' && <TimeFields control={control} weekday="mon" />}
      {hoursMode === 'weekly' &&
        Object.keys(WEEKDAY_LABELS).map((weekday) => (
          <WeekdayFields key={weekday} control={control} weekday={weekday} />
        ))}
      <FormTextField
        control={control}
        name="hoursNote"
        label="Note on hours"
        placeholder="Sunrise to sunset"
        maxLength={200}
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  times: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
