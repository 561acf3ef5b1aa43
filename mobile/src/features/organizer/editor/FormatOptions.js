import { useController } from 'react-hook-form';

import { FormSelectField, FormStepper, Stepper } from '../../../components';

const MAX_PLAYOFF_SIZE = 32;

const FINAL_FORMAT_OPTIONS = [
  {
    value: 'grand_final',
    label: 'Grand final',
    description: 'With a second match if the unbeaten side loses the first',
  },
  {
    value: 'crossover',
    label: 'Crossover semifinals',
    description: 'As on the beach: two unbeaten sides meet the last two from the losers bracket',
  },
];

function PoolSizeFields() {
  const { field: poolSize } = useController({ name: 'drawOptions.poolSize' });
  const { field: goldCount } = useController({ name: 'drawOptions.goldCountPerPool' });

  function changePoolSize(size) {
    poolSize.onChange(size);
    goldCount.onChange(Math.min(goldCount.value, size));
  }

  return (
    <>
      <Stepper label="Pool size" value={poolSize.value} min={3} max={6} onChange={changePoolSize} />
      <Stepper
        label="Advance per pool"
        hint="To the Gold bracket"
        value={goldCount.value}
        min={1}
        max={poolSize.value}
        onChange={goldCount.onChange}
      />
    </>
  );
}

function PlayoffSizeField() {
  const { field } = useController({ name: 'drawOptions.playoffSize' });

  return (
    <Stepper
      label="Playoff"
      hint="A bracket for the top of the standings"
      value={field.value ?? 1}
      min={1}
      max={MAX_PLAYOFF_SIZE}
      formatValue={(size) => (size > 1 ? `Top ${size}` : 'None')}
      onChange={(size) => field.onChange(size > 1 ? size : null)}
    />
  );
}

/** The options that shape the draw of one format. */
export function FormatOptions({ format, isLeague }) {
  return (
    <>
      {format === 'double_elimination' && (
        <FormSelectField
          name="drawOptions.finalFormat"
          label="Ending"
          options={FINAL_FORMAT_OPTIONS}
        />
      )}
      {format === 'pool_play' && <PoolSizeFields />}
      {isLeague && (
        <FormStepper
          name="drawOptions.matchesPerDate"
          label="Matches per date"
          hint="For each entry"
          min={1}
          max={6}
        />
      )}
      {isLeague && <PlayoffSizeField />}
    </>
  );
}
