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
} as const;
