export type { EntrySearch } from '../store/queries/entrySearch';
export type { Comparison } from '../store/summary/comparison';
export type { ComparedTotals } from '../store/summary/totals';
