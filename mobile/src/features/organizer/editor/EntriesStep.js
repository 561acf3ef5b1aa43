import { useController } from 'react-hook-form';

import {
  FormChipGroup,
  FormMoneyField,
  FormStepper,
  FormTextField,
  ListGroup,
  ListRow,
  Notice,
  SectionHeader,
} from '../../../components';
import { getEntryNoun } from '../../events/eventText';
import { getRegistersTeams, parseFee } from '../eventForm';

const DOUBLES_TEAM_SIZE = 2;
const MAX_TEAM_SIZE = 9;

const PAYMENT_MODE_OPTIONS = [
  { value: 'in_app', label: 'In the app' },
  { value: 'in_person', label: 'In person' },
];
const PAYMENT_MODE_HINTS = {
  in_app: "Players pay by card. You're paid after the event, less a 5% fee.",
  in_person: 'You collect the fee yourself and mark each entry as paid.',
};

function RegistrantFields() {
  const { field } = useController({ name: 'teamSize' });
  const registersTeams = field.value > 1;

  return (
    <>
      <SectionHeader title="Who registers?" />
      <ListGroup>
        <ListRow
          icon="account-group-outline"
          title="Teams"
          subtitle="A captain signs up and pays for the team"
          selected={registersTeams}
          onPress={() => field.onChange(Math.max(field.value, DOUBLES_TEAM_SIZE))}
        />
        <ListRow
          icon="account-outline"
          title="Individuals"
          subtitle="Each player enters and competes alone"
          selected={!registersTeams}
          onPress={() => field.onChange(1)}
        />
      </ListGroup>
      {registersTeams && (
        <FormStepper
          name="teamSize"
          label="Players per team"
          min={DOUBLES_TEAM_SIZE}
          max={MAX_TEAM_SIZE}
        />
      )}
    </>
  );
}

function PaymentModeField({ paymentMode, canTakePayments }) {
  return canTakePayments ? (
    <FormChipGroup
      name="paymentMode"
      label="How players pay"
      options={PAYMENT_MODE_OPTIONS}
      hint={PAYMENT_MODE_HINTS[paymentMode]}
    />
  ) : (
    <Notice title="Players pay in person" message={PAYMENT_MODE_HINTS.in_person} />
  );
}

export function EntriesStep({ values, isPublished, canTakePayments }) {
  const noun = getEntryNoun({ registersTeams: getRegistersTeams(values) });

  return (
    <>
      {values.type === 'pickup' ? (
        <FormStepper
          name="teamSize"
          label="Players per side"
          hint="Everyone registers individually"
          min={1}
          max={MAX_TEAM_SIZE}
        />
      ) : (
        <RegistrantFields />
      )}
      <FormTextField
        name="capacity"
        label={`Number of ${noun}s`}
        hint="Once it's full, people join a waitlist."
        inputMode="numeric"
        maxLength={4}
        selectTextOnFocus
      />
      <FormMoneyField
        name="fee"
        label={`Fee per ${noun}`}
        hint={
          isPublished ? 'A new fee applies to new entries only.' : "Leave it empty if it's free."
        }
      />
      {parseFee(values.fee) > 0 && (
        <PaymentModeField paymentMode={values.paymentMode} canTakePayments={canTakePayments} />
      )}
    </>
  );
}
