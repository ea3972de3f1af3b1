import { ApiError, minutesToWait } from '@mill/core';

/** Every limit of size or rate that the server has, besides the rows in a push or a pull, and the settings. */
export const LIMITS = {
  bodyBytes: 16 * 1024,
  /** Room for a full push of rows that all have the longest notes. */
  pushBodyBytes: 8 * 1024 * 1024,
  bodyDepth: 20,
  /** A full push of rows with every field stamped has under 50,000. */
  bodyValues: 100_000,

  /** Unused codes for one contact. */
  codesAnHour: 50,
  codesAnHourFromAnAddress: 5,
  /** Codes for all contacts that belong to no mill. */
  newcomerCodesADay: 200,
  newcomerCodesADayFromAnAddress: 50,
  triesACode: 5,
  /** Some, as a phone's address can change. Not all, or a stranger's guesses would use the code up. */
  triesACodeFromOtherAddresses: 2,
  /** For one contact. With the tries at long codes, the odds of a guess stay under 25 in a million an hour. */
  triesAtShortCodesAnHour: 20,
  /** At eight digits these are the odds of five tries at six. */
  triesAnOperatorsCode: 500,

  /** Per minute and client address. A ten-year restore sends about 2,000 pushes, one after another. */
  requestsAMinute: 6000,
  signInRequestsAMinute: 60,
  redeemsAMinute: 20,
};

export function tooMany(cause: string, waitMs: number): ApiError {
  const seconds = Math.ceil(waitMs / 1000);
  return new ApiError('too_many_requests', `${cause} Try again in ${minutesToWait(seconds)} min.`, seconds);
}
