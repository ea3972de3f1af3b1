import type { OrderFilter } from '@mill/core';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CollectRoutes } from './topics/collect';
import type { CounterRoutes } from './topics/counter';
import type { DrawerRoutes } from './topics/drawer';
import type { HomeRoutes } from './topics/home';
import type { PeopleRoutes } from './topics/people';
import type { ReportsRoutes } from './topics/reports';

export type TabRoutes = {
  Home: undefined;
  Customers: undefined;
  Orders: { status?: OrderFilter['status'] } | undefined;
  Reports: undefined;
};

/** On a form, `id` names the row to correct. Without it the form makes a new one. */
export type Routes = CollectRoutes &
  CounterRoutes &
  DrawerRoutes &
  HomeRoutes &
  PeopleRoutes &
  ReportsRoutes & {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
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
