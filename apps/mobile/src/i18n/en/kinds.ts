export const kinds = {
  kinds: {
    opening: 'From the paper book',
    charge: 'Wheat in',
    cancelled: 'Cancelled job',
    ground: 'Ground',
    delivery: 'Flour out',
    writeBack: 'Write-off taken back',
    payment: 'Payment',
    writeOff: 'Written off',
    refund: 'Refund',
    expense: 'Expense',
  },
  /** Words, since a plus for the mill is a minus for the customer. */
  entryAmounts: {
    opening: 'Owed {{amount}}',
    advance: 'Paid ahead {{amount}}',
    charge: 'Charged {{amount}}',
    writeBack: 'Owed again {{amount}}',
    payment: 'Paid {{amount}}',
    writeOff: 'Let off {{amount}}',
    refund: 'Refunded {{amount}}',
    expense: 'Spent {{amount}}',
    roundedOff: 'Rounded off {{amount}}',
    roundedUp: 'Rounded up {{amount}}',
  },
  entryNotes: { notWeighed: 'Not weighed' },
} as const;
