export const settings = {
  settings: {
    serverBody: 'If your server has a new address, enter it here. Your books and unsent entries go with it.',
    joinBody: 'If you work at someone else’s mill, join it with their invite code. This empty mill is then closed.',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutBody_zero: 'You will need the internet and a new code to sign in again.',
    signOutBody_one: '1 entry is not sent yet. It stays on this phone, and is sent when you sign in again.',
    signOutBody_other:
      '{{count}} entries are not sent yet. They stay on this phone, and are sent when you sign in again.',
    signedInAs: 'Signed in as {{contact}} ({{role}}) at {{server}}',
    rateHint: 'New intakes start at this rate. Earlier orders keep theirs.',
    roundOffLimit: 'Most that staff may round off',
    roundOffLimitHint: 'On one payment, up or down. At 0, only the Owner can round off.',
    upiId: 'The mill’s UPI ID (optional)',
    upiIdHint: 'Reminders ask customers to pay to this ID.',
    notUpiId: 'This is not a UPI ID. Copy it from your UPI app. It looks like 9876543210@ybl or name@okaxis.',
    yieldHint: 'The app warns when a job is more than 5 points away from this.',
  },
} as const;
