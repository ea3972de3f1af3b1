import { ApiError, minutesToWait } from '@mill/core';

/** Every limit of size or rate that the server has, besides the rows in a push or a pull. */
export const LIMITS = {
  bodyBytes: 16 * 1024,
  /** Room for a full push of rows that all have the longest notes. */
  pushBodyBytes: 8 * 1024 * 1024,
  unusedCodesAnHour: 5,
  triesACode: 5,
  /** Per minute and client address. A ten-year restore sends about 2,000 pushes, one after another. */
  requestsAMinute: 6000,
  signInRequestsAMinute: 60,
  redeemsAMinute: 20,
};

export function tooMany(cause: string, waitMs: number): ApiError {
  const seconds = Math.ceil(waitMs / 1000);
  return new ApiError('too_many_requests', `${cause} Try again in ${minutesToWait(seconds)} min.`, seconds);
}
