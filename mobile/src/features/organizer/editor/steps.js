import { BasicsStep } from './BasicsStep';
import { EntriesStep } from './EntriesStep';
import { FormatStep } from './FormatStep';
import { ReviewStep } from './ReviewStep';
import { ScheduleStep } from './ScheduleStep';

// `fieldNames` lists the step's fields that can be invalid.
const STEPS = [
  { value: 'basics', label: 'Basics', Fields: BasicsStep, fieldNames: ['name'] },
  {
    value: 'schedule',
    label: 'Venue',
    Fields: ScheduleStep,
    fieldNames: ['court', 'address', 'time'],
  },
  { value: 'entries', label: 'Entries', Fields: EntriesStep, fieldNames: ['capacity', 'fee'] },
  { value: 'format', label: 'Format', Fields: FormatStep, fieldNames: [] },
  { value: 'review', label: 'Review', Fields: ReviewStep, fieldNames: [] },
];

export function listSteps({ type, isPublished }) {
  return STEPS.filter(
    ({ value }) =>
      !(value === 'format' && type === 'pickup') && !(value === 'review' && isPublished),
  );
}

export function findStepWithField(fieldNames) {
  return STEPS.find((step) => step.fieldNames.some((name) => fieldNames.includes(name)));
}
