import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBookCoachSessionMutation, useListCoachSlotsQuery } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';

export const TRIAL_MINUTES = 30;
const DEFAULT_MINUTES = 60;

function buildDurationOptions(coach) {
  const options = [
    { value: DEFAULT_MINUTES, label: '60 min' },
    { value: 90, label: '90 min' },
  ];
  return coach.isTrialAvailable
    ? [{ value: TRIAL_MINUTES, label: 'Free trial' }, ...options]
    : options;
}

/** Each choice is kept only while the latest data still offers it. */
export function useCoachSlotPicker(coach, startsWithTrial) {
  const navigation = useNavigation();
  const [bookSession] = useToastMutation(useBookCoachSessionMutation);
  const [chosenMinutes, setChosenMinutes] = useState(
    startsWithTrial ? TRIAL_MINUTES : DEFAULT_MINUTES,
  );
  const [chosenDate, setChosenDate] = useState(null);
  const [chosenStartAt, setChosenStartAt] = useState(null);

  const coachId = coach.user.id;
  const durationOptions = buildDurationOptions(coach);
  const isDurationOffered = durationOptions.some(({ value }) => value === chosenMinutes);
  const durationMinutes = isDurationOffered ? chosenMinutes : DEFAULT_MINUTES;
  const slotsQuery = useListCoachSlotsQuery({ coachId, durationMinutes });
  const freeDays = slotsQuery.currentData?.days.filter((day) => day.startTimes.length > 0) ?? [];
  const day = freeDays.find(({ date }) => date === chosenDate) ?? freeDays[0];
  const startAt = day?.startTimes.includes(chosenStartAt) ? chosenStartAt : null;

  async function bookSelection() {
    const { data: session } = await bookSession({
      coachSessionCreate: { coachId, startAt, durationMinutes },
    });
    if (session?.status === 'pending_payment') {
      navigation.replace('Checkout', { kind: 'coaching', purchaseId: session.id });
    } else if (session) {
      navigation.replace('SessionDetail', { sessionId: session.id });
    }
  }

  return {
    slotsQuery,
    durationOptions,
    durationMinutes,
    day,
    startAt,
    changeDuration: setChosenMinutes,
    changeDate: setChosenDate,
    changeStartAt: setChosenStartAt,
    bookSelection,
  };
}
