export const statement = {
  statement: {
    share: 'Share statement',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    everything: 'Everything',
    title: 'Statement for {{customer}}',
    upTo: 'Up to {{date}}',
    opening: 'Opening balance',
    closing: 'Closing balance',
    noEntries: 'No entries.',
  },
} as const;
