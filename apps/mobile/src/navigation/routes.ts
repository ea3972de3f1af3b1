import type {
  AdjustmentKind,
  ChangeFilter,
  CutPeriod,
  Day,
  DebtAge,
  DrawerFigure,
  DrawerKind,
  DuesSide,
  EntryTable,
  OrderFilter,
  Period,
} from '@mill/core';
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
  WaitingBags: undefined;
  Customer: { id: string };
  /** With an `askerId`, the customer is handed back to the picker whose `search` did not find them. */
  CustomerForm: { id?: string; askerId?: string; search?: string };
  PickCustomer: { askerId: string; withoutWalkIn?: boolean };
  MergeCustomer: { id: string };
  ConfirmMerge: { id: string; otherId: string };
  PutAwayCustomers: undefined;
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
  FigureEntries: { period: CutPeriod; figure: Figure; title: string };
  Dues: { period: Period; edge: 'opening' | 'closing'; side: DuesSide; title: string };
  CloseDay: { day: Day };
  DrawerForm: { id?: string; day: Day; kind: DrawerKind };
  DrawerFigure: DrawerFigure;
  UnevenDays: { period: Period };
  Changes: { period: Period; filter?: ChangeFilter };
  ToCollect: undefined;
  DebtsOfAge: { age: DebtAge };
  /** Offers files for the day, the month and the April to March year of this period. */
  Accountant: { period: Period };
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
