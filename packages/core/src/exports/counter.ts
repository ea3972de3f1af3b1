export * from '../rules/tender';
export { nameWalkIn } from '../store/commands/orders';
export * from '../store/commands/visits';
export { refundWalkIn } from '../store/commands/walkIns';
export {
  duesForBags,
  readOpenBags,
  readPayersDues,
  readWalkInJob,
  type Bag,
  type OpenBags,
  type Payer,
} from '../store/queries/bags';
export { readVisit, type Visit, type VisitOutcome } from '../store/queries/visits';
