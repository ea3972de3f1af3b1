import type { EntryTable, TableRow } from '@mill/core';
import type { useNavigator } from '../../navigation/routes';

type Navigator = ReturnType<typeof useNavigator>;

export function openEntry(navigator: Navigator, table: EntryTable, id: string): void {
  if (table === 'orders') navigator.push('Order', { id });
  else navigator.push('Entry', { table, id });
}

export function openCorrection(navigator: Navigator, { table, row }: TableRow<EntryTable>): void {
  const { id } = row;
  if (table === 'orders') navigator.navigate('IntakeForm', { id });
  else if (table === 'payments') navigator.navigate('PaymentForm', { id });
  else if (table === 'expenses') navigator.navigate('ExpenseForm', { id });
  else if (table === 'deliveries') navigator.navigate('DeliveryForm', { id, orderId: row.orderId });
  else navigator.navigate('AdjustmentForm', { id, customerId: row.customerId, kind: row.kind });
}
