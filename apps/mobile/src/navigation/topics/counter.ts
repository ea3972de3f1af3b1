import type { AdjustmentKind, EntryTable, Period } from '@mill/core';

export type CounterRoutes = {
  Order: { id: string };
  IntakeForm: { id?: string; customerId?: string; isEnteredAgain?: boolean };
  GrindForm: { orderId: string };
  DeliveryForm: { id?: string; orderId: string };
  PaymentForm: { id?: string; customerId?: string; orderId?: string };
  AdjustmentForm: { id?: string; customerId: string; kind: AdjustmentKind };
  ExpenseForm: { id?: string; period?: Period };
  Entry: { table: Exclude<EntryTable, 'orders'>; id: string };
  /** Any or all of a customer's open bags. `orderId` is the one that was tapped. */
  GiveFlour: { customerId: string; orderId?: string };
};
