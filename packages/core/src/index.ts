export * from './backup/export';
export { BACKUP_FAULT_DETAILS, BACKUP_FAULTS, BackupError } from './backup/faults';
export * from './backup/format';
export { readBackupOrigin, type BackupOrigin } from './backup/origin';
export { RESTORE_EFFECTS, type RestoreEffect, type RestoreOutcome } from './backup/outcome';
export { readBackup, readBackupCover, type BackupCover, type BackupPiece } from './backup/readBackup';
export * from './backup/reminder';
export * from './backup/restore';
export * from './groupBy';
export * from './periods';
export * from './pin';
export * from './problem';
export { shareBpsOf, toDecimal } from './quantities/decimal';
export * from './quantities/format';
export * from './quantities/limits';
export { readTyped, toTyped } from './quantities/typed';
export { editRow } from './rows/merge';
export { readStoredRow } from './rows/stored';
export { eventTimeOf, TABLE_NAMES } from './rows/tableLists';
export { CURRENCY, DEFAULT_YIELD_BPS, FORMAT_VERSION, TABLES } from './rows/tables';
export * from './rows/types';
export * from './rows/wire';
export { BEFORE_ALL_ENTRIES } from './rules/balance';
export * from './rules/charge';
export { cancelDeedFor, grindDeedFor, subjectOf, type Deed, type Subject, type Subjects } from './rules/deeds';
export { isOwner, type Actor } from './rules/members';
export * from './rules/orders';
export { mayRead, mayWrite, roleRefusal, whyNot, type Occasion } from './rules/permissions';
export * from './rules/yield';
export { nowIn, occasionIn, openBooks, type Books, type Device } from './store/books';
export { addAdjustment, editAdjustment, type AdjustmentInput } from './store/commands/adjustments';
export {
  addCustomer,
  archiveCustomer,
  bringBackCustomer,
  deleteCustomer,
  editCustomer,
  type CustomerInput,
} from './store/commands/customers';
export { deliverOrder, editDelivery, type DeliveryInput } from './store/commands/deliveries';
export * from './store/commands/expenses';
export { grindOrder, type GrindingInput } from './store/commands/grinding';
export * from './store/commands/mill';
export { addOrder, editOrder, enterOrderAgain, type OrderInput } from './store/commands/orders';
export { addPayment, editPayment, type PaymentInput } from './store/commands/payments';
export { bringBackEntry, cancelOrder, deleteEntry } from './store/commands/removal';
export * from './store/commands/toCheck';
export type { Sql, SqlValue } from './store/database';
export { NewerDatabaseError } from './store/migrations';
export type { Page } from './store/queries/conditions';
export * from './store/queries/customers';
export * from './store/queries/entries';
export { readHistory, type NamedChange } from './store/queries/history';
export * from './store/queries/ledger';
export * from './store/queries/orders';
export * from './store/queries/records';
export * from './store/queries/toCheck';
export type { StoredRows } from './store/readRows';
export { dismissRefusal, listRefusals, type Refusal } from './store/refusals';
export type { MethodTotals, Taker } from './store/summary/breakdown';
export { listDues, readDuesTotal, type DuesSide } from './store/summary/dues';
export * from './store/summary/summary';
export type { Totals } from './store/summary/totals';
export { DateDisputeError, dateDisputeIn, settleDateDispute } from './store/timekeeping';
export * from './sync/server/admit';
export type { Sender } from './sync/server/sendingWindow';
export * from './sync/protocol';
export * from './sync/phone/engine';
export { toSyncRows, type MillCopy, type RowKey } from './sync/server/millCopy';
export * from './sync/phone/recovery';
export { isTimeZone } from './sync/server/timeZones';
export * from './text';
