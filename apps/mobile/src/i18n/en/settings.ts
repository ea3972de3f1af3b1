export const settings = {
  settings: {
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutBody_zero: 'You will need the internet and a new code to sign in again.',
    signOutBody_one: '1 entry is not sent yet. It stays on this phone, and is sent when you sign in again.',
    signOutBody_other:
      '{{count}} entries are not sent yet. They stay on this phone, and are sent when you sign in again.',
    signedInAs: 'Signed in as {{contact}} ({{role}}) at {{server}}',
    rateHint: 'New intakes start at this rate. Earlier orders keep theirs.',
    yieldHint: 'The app warns when a job is more than 5 points away from this.',
  },
} as const;
