export const corrections = {
  history: {
    title: 'Changes',
    changed: 'Changed',
    line: '{{field}}: {{before}} → {{after}}',
    none: 'none',
    deleted: 'Deleted',
    broughtBack: 'Brought back',
    cancelled: 'Cancelled',
    uncancelled: 'Cancellation taken back',
    movedOrder: 'Moved to another order',
    groundOn: 'Ground on',
    kind: 'Kind',
  },
  toCheck: {
    banner_one: '1 thing to check',
    banner_other: '{{count}} things to check',
    onOrder: 'This order is on your list to check.',
    none: 'Nothing to check',
    noneBody: 'Entries that may be wrong will appear here.',
    open: 'Open',
    leave: 'Leave as it is',
    someone: 'A former member',
    offRate: {
      says: '{{member}} took {{customer}}’s {{wheat}} at {{rate}}, when the mill’s rate was {{millRate}}.',
      mend: 'Charge {{millRate}}',
      stand: 'Keep {{rate}}',
    },
    flourAboveWheat: '{{customer}}’s order has {{flour}} of flour from only {{wheat}} of wheat.',
    deliveredAboveFlour:
      '{{customer}} was handed {{delivered}} of flour, but the order says that {{flour}} was ground.',
    deliveredTwice:
      '{{customer}}’s hand-overs add up to {{delivered}}, but only {{flour}} was ground. Two phones may have entered the same one.',
    sameFlour:
      'Two people each entered a hand-over of {{weight}} to {{customer}} on one day. It may be the same flour.',
    deleteLast: 'Delete the last {{weight}}',
    paidTwice: 'Each hand-over has a payment with it.',
    deleteLastAndPayment: 'Delete the last {{weight}} and its {{amount}}',
    deleteFlourOnly: 'Delete only the flour',
    bothRight: 'Both are right',
    cancellationOutranked:
      '{{customer}}’s order of {{wheat}} was cancelled while another phone worked on it. It stands, and is charged {{charge}}.',
    deletionOutranked:
      '{{customer}}’s order of {{wheat}} was deleted while another phone worked on it. It stands, and is charged {{charge}}.',
    keepOrder: 'Keep the order',
    stepsOutOfOrder:
      '{{customer}}’s order of {{wheat}} has its dates out of order. Wheat comes first, then grinding, then the hand-over.',
    movedPayment: {
      says: '{{customer}} paid {{amount}} for an order that is now {{other}}’s.',
      mend: 'Move the payment',
    },
    paidForDeleted: {
      says: '{{member}} took {{amount}} from {{customer}} for an order that is deleted.',
      mend: 'Bring the order back',
    },
    writeOff: {
      says: '{{amount}} that you wrote off for {{customer}} has since been paid or is no longer owed, and counts as their advance.',
      mend: 'Take back {{amount}}',
    },
    writeBack: {
      says: '{{customer}}’s write-off no longer matches their payments, one of which was changed.',
      mend: 'Put it right',
    },
    refused: {
      says: '{{member}} asked for this change, but only you may make it.',
      mend: 'Make this change',
    },
    date: {
      says: 'The clock was wrong on the phone where {{member}} made this entry. It is booked on {{date}}, which may be the wrong day.',
      change: 'Change the date',
      stand: 'The date is right',
    },
  },
} as const;
