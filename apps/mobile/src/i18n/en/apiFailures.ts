import type { ApiFailure } from '@mill/core';

export const apiFailures = {
  apiFailures: {
    unreachable: 'The server cannot be reached. Check the internet connection.',
    timed_out: 'The server took too long to answer. The network may be slow.',
    not_our_server:
      'Something other than a Flour Mill Ledger server answered. Check the server address and the network.',
    bad_request: 'The server refused this: {{detail}}',
    bad_contact: 'Enter a ten-digit mobile number, or an e-mail address.',
    email_only: 'This server sends codes by e-mail only. Enter an e-mail address.',
    phone_only: 'This server sends codes by SMS only. Enter a mobile number.',
    bad_invite: 'This code is wrong, used or more than seven days old. Ask the Owner for a new one.',
    server_too_old: 'The server is older than this app. Ask whoever runs it to update it.',
    signed_out: 'You are signed out. Go back and sign in again.',
    bad_code: 'This code is wrong or too old. Check it, or go back for a new one.',
    member_removed: 'The Owner has removed you from the mill.',
    no_mill: 'You do not belong to a mill. Sign out, then sign in again.',
    owner_only: 'Only the Owner can do this.',
    owner_stays: 'The Owner cannot be removed.',
    not_found: 'The server does not know this. Check the server address.',
    has_mill: 'You already belong to a mill. Go back and sign in again to open it.',
    unknown_commit: 'The server was put back to an older copy. This phone will send it what is missing.',
    too_large: 'That was too much for the server to take at once. Try again.',
    app_too_old: 'Update the app to sync again. Your entries are safe on this phone.',
    too_many_requests: 'Too many tries. Wait a while, then try again.',
    server_error: 'The server has a problem. Try again in a minute.',
    code_not_sent: 'The code could not be sent. Try again in a minute.',
  } satisfies Record<ApiFailure, string>,
} as const;
