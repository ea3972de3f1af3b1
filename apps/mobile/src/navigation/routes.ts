import type { AdjustmentKind, DuesSide, EntryTable, OrderFilter, Period } from '@mill/core';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Figure } from '../data/figures';

export type TabRoutes = {
  Home: undefined;
  Customers: undefined;
  Orders: { status?: OrderFilter['status'] } | undefined;
  Reports: undefined;
};

/** On a form, `id` names the row to correct. Without it the form makes a new one. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Customer: { id: string };
  CustomerForm: { id?: string; newId?: string; name?: string };
  PutAwayCustomers: undefined;
  Order: { id: string };
  IntakeForm: { id?: string; customerId?: string; isEnteredAgain?: boolean };
  GrindForm: { orderId: string };
  DeliveryForm: { id?: string; orderId: string };
  PaymentForm: { id?: string; customerId?: string; orderId?: string };
  AdjustmentForm: { id?: string; customerId: string; kind: AdjustmentKind };
  ExpenseForm: { id?: string; period?: Period };
  Entry: { table: Exclude<EntryTable, 'orders'>; id: string };
  FigureEntries: { period: Period; figure: Figure; title: string };
  Dues: { period: Period; edge: 'opening' | 'closing'; side: DuesSide; title: string };
  Settings: undefined;
  MillForm: undefined;
  Members: undefined;
  ChangePin: undefined;
  Phones: undefined;
  ServerAddress: undefined;
  JoinMill: undefined;
  Backup: undefined;
  Sync: undefined;
  ToCheck: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useNavigator = () => useNavigation<NativeStackNavigationProp<Routes>>();
