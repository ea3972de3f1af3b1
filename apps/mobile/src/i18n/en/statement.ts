export const statement = {
  statement: {
    share: 'Share statement',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    everything: 'Everything',
    title: 'Statement for {{customer}}',
    upTo: 'Up to {{date}}',
    opening: 'Opening balance: {{balance}}',
    noEntries: 'No entries.',
    charged: 'Charged {{amount}} ({{weight}} × {{rate}})',
    chargedWithExtra: 'Charged {{amount}} ({{weight}} × {{rate}} + {{extra}})',
    balance: 'Balance {{balance}}',
    then: {
      owed: 'On {{date}}, {{customer}} owed {{mill}} {{amount}}.',
      advance: 'On {{date}}, {{mill}} owed {{customer}} {{amount}}, paid in advance.',
      settled: 'On {{date}}, nothing was owed either way.',
    },
    now: {
      owed: 'Today {{customer}} owes {{mill}} {{amount}}.',
      advance: 'Today {{mill}} owes {{customer}} {{amount}}, paid in advance.',
      settled: 'Today nothing is owed either way.',
    },
  },
} as const;
