/** Each way that a whole call can fail, with its HTTP status. */
export const API_FAILURES = {
  unreachable: 0,
  timed_out: 0,
  not_our_server: 0,
  bad_request: 400,
  bad_contact: 400,
  email_only: 400,
  phone_only: 400,
  other_country: 400,
  bad_invite: 400,
  server_too_old: 400,
  signed_out: 401,
  bad_code: 401,
  member_removed: 403,
  no_mill: 403,
  owner_only: 403,
  owner_stays: 403,
  sign_up_closed: 403,
  unknown_address: 403,
  not_found: 404,
  other_server: 404,
  has_mill: 409,
  invite_spent: 409,
  unknown_commit: 409,
  too_large: 413,
  app_too_old: 426,
  too_many_requests: 429,
  server_error: 500,
  code_not_sent: 502,
  mill_full: 507,
} as const;

export type ApiFailure = keyof typeof API_FAILURES;

export class ApiError extends Error {
  constructor(
    readonly code: ApiFailure,
    message: string = code,
    /** With `too_many_requests`: how long until the call can succeed. */
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const isApiFailure = (error: unknown, ...codes: ApiFailure[]) =>
  error instanceof ApiError && codes.includes(error.code);

/** A wait as people are told it: whole minutes, rounded up. */
export const minutesToWait = (seconds: number) => Math.max(1, Math.ceil(seconds / 60));
