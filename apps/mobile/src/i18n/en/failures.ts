export const failures = {
  errors: {
    couldNotOpen: 'This could not be opened',
    crashed: 'Something went wrong',
    crashedBody: 'This screen could not be shown. Everything that you saved is safe.',
    notDone: 'That did not work',
    newerBooks: 'These books were saved by a newer version of the app. Update the app to open them.',
    diskFull: 'The phone’s storage is full, so this was not saved. Free some space, then try again.',
    unexpected: 'Something went wrong, and nothing was changed. Try again. ({{detail}})',
  },
} as const;
