import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';

import { useGetEventQuery, useRecordPickupMatchMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import {
  Button,
  FormChipGroup,
  FormStepper,
  FormTextField,
  Notice,
  QueryState,
  Row,
  Screen,
  SectionHeader,
  useUnsavedChangesGuard,
} from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { useLiveDraw } from '../../matches/hooks/useLiveDraw';
import { SIDES } from '../../matches/matchState';
import { PickupSidesField } from '../components/PickupSidesField';
import { RecordedMatches } from '../components/RecordedMatches';
import { buildPickupRequest, buildPickupValues, pickupMatchSchema } from '../pickupMatchForm';

const TITLE = 'Record a match';
const SET_COUNT_OPTIONS = [
  { value: 1, label: 'One set' },
  { value: 3, label: 'Best of 3' },
  { value: 5, label: 'Best of 5' },
];

function SetFields({ control }) {
  const setCount = useWatch({ control, name: 'scoring.setCount' });

  return Array.from({ length: setCount }, (_, setIndex) => (
    <Row key={setIndex} gap="md">
      {SIDES.map((side) => (
        <FormTextField
          key={side}
          control={control}
          name={`sets.${setIndex}.${side}`}
          label={`Set ${setIndex + 1}, side ${side.toUpperCase()}`}
          inputMode="numeric"
          maxLength={2}
          flex
        />
      ))}
    </Row>
  ));
}

function PickupMatchForm({ event, draw }) {
  const isOffline = useIsOffline();
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: buildPickupValues(event.surface),
    resolver: yupResolver(pickupMatchSchema),
  });
  const [recordMatch] = useToastMutation(useRecordPickupMatchMutation, {
    successMessage: 'Match recorded',
  });
  useUnsavedChangesGuard(Boolean(formState.dirtyFields.sets));

  async function saveMatch(values) {
    const recordPickupMatchRequest = buildPickupRequest(values);
    const { data } = await recordMatch({ eventId: event.id, recordPickupMatchRequest });
    if (data) {
      // The sides often stay the same for the next match.
      reset({ ...buildPickupValues(event.surface), sides: values.sides, scoring: values.scoring });
    }
  }

  const error = formState.errors.sides ?? formState.errors.score;
  const footer = (
    <>
      {error ? <Notice tone="error" message={error.message} /> : null}
      <Button label="Save result" disabled={isOffline} onPress={() => handleSubmit(saveMatch)()} />
    </>
  );

  return (
    <Screen title={TITLE} subtitle={event.name} footer={footer}>
      <SectionHeader title="Sides" detail="Tap A or B" />
      <PickupSidesField control={control} entries={draw.entries} />
      <SectionHeader title="Score" />
      <FormChipGroup control={control} name="scoring.setCount" options={SET_COUNT_OPTIONS} />
      <FormStepper
        control={control}
        name="scoring.targetPoints"
        label="Points per set"
        min={5}
        max={50}
      />
      <SetFields control={control} />
      <RecordedMatches matches={draw.matches} />
    </Screen>
  );
}

export function PickupMatchScreen({ navigation, route }) {
  const { eventId } = route.params;
  const eventQuery = useGetEventQuery({ eventId });
  const drawQuery = useLiveDraw(eventId);
  const event = eventQuery.currentData;
  const draw = drawQuery.currentData;

  if (event && draw?.entries.length >= SIDES.length) {
    return <PickupMatchForm event={event} draw={draw} />;
  }
  return (
    <Screen title={TITLE}>
      <QueryState
        query={event ? drawQuery : eventQuery}
        isEmpty={() => true}
        empty={{
          icon: 'account-group-outline',
          title: 'Not enough players yet',
          message: 'A match needs at least two confirmed players.',
          action: {
            label: 'Open registrations',
            onPress: () => navigation.navigate('Registrations', { eventId }),
          },
        }}
      />
    </Screen>
  );
}
