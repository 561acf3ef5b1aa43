import { skipToken } from '@reduxjs/toolkit/query';

import { useSummarizeFormatQuery } from '../../../api/generatedApi';
import { buildEventInput, getTimeZone } from '../eventForm';
import { findCapacityError } from '../eventSchema';

/** Returns the server's estimate for a full event with these form values, if they allow one. */
export function useFormatSummary(values) {
  const { format, drawOptions, capacity, courtCount, startAt, recurrence } =
    buildEventInput(values);
  const isValid = Boolean(format) && !findCapacityError(values);
  const formatSummaryRequest = {
    format,
    drawOptions,
    entryCount: capacity,
    courtCount,
    startAt,
    timeZone: getTimeZone(values),
    recurrence,
  };
  const { data, error } = useSummarizeFormatQuery(isValid ? { formatSummaryRequest } : skipToken);
  return isValid && !error ? data : undefined;
}
