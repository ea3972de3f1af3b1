export * from './accountant/files';
export * from './accountant/spans';
export * from './backup/export';
export { BACKUP_FAULT_DETAILS, BACKUP_FAULTS, BackupError } from './backup/faults';
export * from './backup/format';
export { readBackupOrigin, type BackupOrigin } from './backup/origin';
export { RESTORE_EFFECTS, type RestoreEffect, type RestoreOutcome } from './backup/outcome';
export { readBackup, readBackupCover, type BackupCover, type BackupPiece } from './backup/readBackup';
export * from './backup/reminder';
export * from './backup/restore';
export * from './dialNumber';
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
export { eventTimeOf, TABLE_NAMES, WORK_TABLES } from './rows/tableLists';
export { FORMAT_VERSION, MILL_DEFAULTS, TABLES } from './rows/tables';
export * from './rows/types';
export * from './rows/wire';
export * from './rows/wireSchemas';
export { BEFORE_ALL_ENTRIES, sideOfBalance } from './rules/balance';
export * from './rules/charge';
export { cancelDeedFor, subjectOf, type Deed, type Subject, type Subjects } from './rules/deeds';
export { CASH_FLOWS, drawerAmountOf, isCashMove, type CashFlow } from './rules/drawer';
export { isOwner } from './rules/members';
export * from './rules/orders';
export { mayRead, mayWrite, roleRefusal, whyNot } from './rules/permissions';
export * from './rules/tender';
export { readUpiId } from './rules/upiId';
export * from './rules/walkIn';
export * from './rules/yield';
export { isPhoneLike } from './search/keys';
export { nowIn, occasionIn, openBooks, type Books, type Device } from './store/books';
export type { EntryFacts } from './store/changes/facts';
export { addAdjustment, editAdjustment } from './store/commands/adjustments';
export { bringBackEntry } from './store/commands/bringingBack';
export { cancelOrder } from './store/commands/cancelling';
export {
  addCustomer,
  addToCustomer,
  archiveCustomer,
  bringBackCustomer,
  deleteCustomer,
  editCustomer,
  type NewCustomerInput,
} from './store/commands/customers';
export { deleteEntry, deleteOrderAndPayments } from './store/commands/deleting';
export { deliverOrder, editDelivery } from './store/commands/deliveries';
export * from './store/commands/drawer';
export * from './store/commands/expenses';
export { grindOrder } from './store/commands/grinding';
export * from './store/commands/merging';
export * from './store/commands/mill';
export { editOrder, enterOrderAgain, nameWalkIn } from './store/commands/orders';
export { addPayment, editPayment } from './store/commands/payments';
export * from './store/commands/toCheck';
export * from './store/commands/visits';
export { refundWalkIn } from './store/commands/walkIns';
export type { Sql, SqlValue } from './store/database';
export { expectedAtNewCount, type DrawerDay, type Flows } from './store/drawer/day';
export type { DrawerMonth, UnevenDay } from './store/drawer/month';
export { NewerDatabaseError } from './store/migrations';
export {
  duesForBags,
  readOpenBags,
  readPayersDues,
  readWalkInJob,
  type Bag,
  type OpenBags,
  type Payer,
} from './store/queries/bags';
export * from './store/queries/changes';
export type { Page } from './store/queries/conditions';
export type { CustomerLine } from './store/queries/customerLine';
export * from './store/queries/customerLists';
export { listMergedInto, readCustomer, readOpening, type CustomerAccount } from './store/queries/customers';
export * from './store/queries/drawer';
export { listEntries, type Entry, type EntryFilter, type EntryPlace } from './store/queries/entries';
export * from './store/queries/entryKinds';
export type { EntrySearch } from './store/queries/entrySearch';
export { readHistory, type NamedChange } from './store/queries/history';
export {
  listLedger,
  MONEY_KINDS,
  readStatement,
  type LedgerLine,
  type LedgerPlace,
  type Statement,
} from './store/queries/ledger';
export { listPossibleDoubles } from './store/queries/namesakes';
export * from './store/queries/orderLists';
export * from './store/queries/orders';
export * from './store/queries/records';
export * from './store/queries/toCheck';
export { listUnevenWalkInJobs } from './store/queries/unevenJobs';
export { readVisit, type Visit, type VisitOutcome } from './store/queries/visits';
export { dismissRefusal, listRefusals, type Refusal } from './store/refusals';
export * from './store/summary/ageing';
export type { MethodTotals } from './store/summary/breakdown';
export type { Changes, ChangeTotals, PersonChanges } from './store/summary/changes';
export type { Comparison } from './store/summary/comparison';
export { listDues, readDuesTotal, type DuesSide } from './store/summary/dues';
export * from './store/summary/summary';
export { readTakings, type DayTotals, type Takings } from './store/summary/takings';
export type { Totals } from './store/summary/totals';
export { DateDisputeError, dateDisputeIn, settleDateDispute } from './store/timekeeping';
export * from './sync/phone/engine';
export * from './sync/phone/recovery';
export * from './sync/phone/standing';
export * from './sync/protocol';
export * from './sync/server/admit';
export { toSyncRows, type MillCopy, type RowKey } from './sync/server/millCopy';
export type { Sender } from './sync/server/sendingWindow';
export { isTimeZone } from './sync/server/timeZones';
export * from './text';
