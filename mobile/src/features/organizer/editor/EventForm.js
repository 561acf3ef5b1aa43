import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { getErrorMessage } from '../../../api/errorMessages';
import { useGetPaymentAvailabilityQuery } from '../../../api/generatedApi';
import {
  Button,
  ContentTabs,
  Row,
  Screen,
  useToast,
  useUnsavedChangesGuard,
} from '../../../components';
import { buildEventInput } from '../eventForm';
import { eventSchema } from '../eventSchema';
import { useSaveEvent } from '../hooks/useSaveEvent';
import { findStepWithField, listSteps } from './steps';

const FIELD_NAMES_BY_ERROR_CODE = {
  start_in_past: 'time',
  unknown_court: 'court',
  capacity_below_reserved: 'capacity',
  amount_below_minimum: 'fee',
};

/** `event` is the event being edited, if any. */
export function EventForm({ title, event, defaultValues }) {
  const navigation = useNavigation();
  const toast = useToast();
  const saveEvent = useSaveEvent(event);
  const canTakePayments = useGetPaymentAvailabilityQuery().data?.isAvailable !== false;
  const form = useForm({
    defaultValues,
    mode: 'onChange',
    context: { event },
    resolver: yupResolver(eventSchema),
  });
  const { allowLeave } = useUnsavedChangesGuard(form.formState.isDirty);
  const [stepName, setStepName] = useState('basics');

  const formValues = useWatch({ control: form.control });
  const values = canTakePayments ? formValues : { ...formValues, paymentMode: 'in_person' };
  const isPublished = Boolean(event) && event.status !== 'draft';
  const steps = listSteps({ type: values.type, isPublished });
  const stepIndex = steps.findIndex((step) => step.value === stepName);
  const { Fields } = steps[stepIndex];

  function showInvalidStep(errors) {
    setStepName(findStepWithField(Object.keys(errors)).value);
  }

  /** Moves to a step. A new event first needs the steps before that one to be valid. */
  async function selectStep(name) {
    const targetIndex = steps.findIndex((step) => step.value === name);
    for (const step of event ? [] : steps.slice(0, targetIndex)) {
      if (step.fieldNames.length > 0 && !(await form.trigger(step.fieldNames))) {
        setStepName(step.value);
        return;
      }
    }
    setStepName(name);
  }

  function showSaveError(error) {
    const fieldName = FIELD_NAMES_BY_ERROR_CODE[error.code];
    if (fieldName) {
      form.setError(fieldName, { message: getErrorMessage(error) });
      showInvalidStep({ [fieldName]: error });
    } else {
      toast.showError(error);
    }
  }

  async function saveValues(isDraft) {
    const input = buildEventInput(values, event);
    const savedEvent = await saveEvent(input, { isDraft }).catch(showSaveError);
    if (!savedEvent) {
      return;
    }
    allowLeave();
    toast.showSuccess(isPublished || isDraft ? 'Saved' : 'Published. Registration is open.');
    if (event) {
      navigation.goBack();
    } else {
      navigation.replace('EventDetail', { eventId: savedEvent.id });
    }
  }

  function renderFooter() {
    const disabled = form.formState.isSubmitting;
    const submit = (isDraft) => form.handleSubmit(() => saveValues(isDraft), showInvalidStep);
    if (isPublished) {
      return <Button label="Save changes" onPress={submit(false)} />;
    }
    if (stepName === 'review') {
      return (
        <Row>
          <Button
            label="Save draft"
            variant="secondary"
            disabled={disabled}
            onPress={submit(true)}
          />
          <Button label="Publish" disabled={disabled} onPress={submit(false)} flex />
        </Row>
      );
    }
    const nextStep = steps[stepIndex + 1];
    return (
      <Button
        label={`Next: ${nextStep.label}`}
        trailingIcon="arrow-right"
        onPress={() => selectStep(nextStep.value)}
      />
    );
  }

  // The key scrolls each step to its top.
  return (
    <FormProvider {...form}>
      <Screen
        title={title}
        subtitle={isPublished ? event.name : `Step ${stepIndex + 1} of ${steps.length}`}
        belowHeader={<ContentTabs options={steps} value={stepName} onChange={selectStep} />}
        footer={renderFooter()}
        key={stepName}
      >
        <Fields
          values={values}
          isPublished={isPublished}
          canTakePayments={canTakePayments}
          onSelectStep={setStepName}
        />
      </Screen>
    </FormProvider>
  );
}
