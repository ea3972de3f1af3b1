import { isOwner } from '@mill/core';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/Button';
import { Header } from '../components/Header';
import { useBooks } from '../data/books';
import { useTheme } from '../design/theme';
import { BackupScreen } from '../features/backup/BackupScreen';
import { CustomerFormScreen } from '../features/customers/CustomerFormScreen';
import { CustomerScreen } from '../features/customers/CustomerScreen';
import { CustomersScreen } from '../features/customers/CustomersScreen';
import { PutAwayCustomersScreen } from '../features/customers/PutAwayCustomersScreen';
import { AdjustmentFormScreen } from '../features/entries/AdjustmentFormScreen';
import { EntryScreen } from '../features/entries/EntryScreen';
import { ExpenseFormScreen } from '../features/entries/ExpenseFormScreen';
import { PaymentFormScreen } from '../features/entries/PaymentFormScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { DeliveryFormScreen } from '../features/orders/DeliveryFormScreen';
import { GrindFormScreen } from '../features/orders/GrindFormScreen';
import { IntakeFormScreen } from '../features/orders/IntakeFormScreen';
import { OrderScreen } from '../features/orders/OrderScreen';
import { OrdersScreen } from '../features/orders/OrdersScreen';
import { ChangePinScreen } from '../features/pin/ChangePinScreen';
import { DuesScreen } from '../features/reports/DuesScreen';
import { FigureEntriesScreen } from '../features/reports/FigureEntriesScreen';
import { ReportsScreen } from '../features/reports/ReportsScreen';
import { JoinMillScreen } from '../features/settings/JoinMillScreen';
import { MembersScreen } from '../features/settings/MembersScreen';
import { MillFormScreen } from '../features/settings/MillFormScreen';
import { PhonesScreen } from '../features/settings/PhonesScreen';
import { ServerAddressScreen } from '../features/settings/ServerAddressScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { SyncBadge } from '../features/sync/SyncBadge';
import { SyncScreen } from '../features/sync/SyncScreen';
import { ToCheckScreen } from '../features/toCheck/ToCheckScreen';
import type { Routes, ScreenProps, TabRoutes } from '../navigation/routes';
import { guardScreen } from './CrashGuard';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();

function Tabs({ navigation }: ScreenProps<'Tabs'>) {
  const { t } = useTranslation();
  const { actor } = useBooks();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={guardScreen}
      screenOptions={({ route }) => ({
        header: () => (
          <Header title={t(`titles.${route.name}`)}>
            <SyncBadge />
            <IconButton
              icon="cog-outline"
              tone="onHeader"
              label={t('titles.Settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </Header>
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Customers" component={CustomersScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      {isOwner(actor) && <Tab.Screen name="Reports" component={ReportsScreen} />}
    </Tab.Navigator>
  );
}

export function Navigator() {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { actor } = useBooks();
  const base = isDark ? DarkTheme : DefaultTheme;

  function titleOf(
    name: Exclude<keyof Routes, 'Tabs'>,
    params: { id?: string; title?: string; kind?: 'opening' } = {},
  ) {
    if (name === 'FigureEntries' || name === 'Dues') return params.title!;
    if (params.id && name.endsWith('Form')) return t(name === 'CustomerForm' ? 'customers.edit' : 'entry.correct');
    return name === 'AdjustmentForm' ? t(`adjustments.${params.kind!}.action`) : t(`titles.${name}`);
  }

  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={guardScreen}
        screenOptions={({ route: { name, params }, navigation }) => ({
          headerShown: name !== 'Tabs',
          header: () =>
            name !== 'Tabs' && <Header title={titleOf(name, params as object)} onBack={navigation.goBack} />,
        })}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Customer" component={CustomerScreen} />
        <Stack.Screen name="CustomerForm" component={CustomerFormScreen} />
        <Stack.Screen name="PutAwayCustomers" component={PutAwayCustomersScreen} />
        <Stack.Screen name="Order" component={OrderScreen} />
        <Stack.Screen name="IntakeForm" component={IntakeFormScreen} />
        <Stack.Screen name="GrindForm" component={GrindFormScreen} />
        <Stack.Screen name="DeliveryForm" component={DeliveryFormScreen} />
        <Stack.Screen name="PaymentForm" component={PaymentFormScreen} />
        <Stack.Screen name="Entry" component={EntryScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ChangePin" component={ChangePinScreen} />
        <Stack.Screen name="Phones" component={PhonesScreen} />
        <Stack.Screen name="ServerAddress" component={ServerAddressScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        {isOwner(actor) && (
          <>
            <Stack.Screen name="AdjustmentForm" component={AdjustmentFormScreen} />
            <Stack.Screen name="ExpenseForm" component={ExpenseFormScreen} />
            <Stack.Screen name="FigureEntries" component={FigureEntriesScreen} />
            <Stack.Screen name="Dues" component={DuesScreen} />
            <Stack.Screen name="ToCheck" component={ToCheckScreen} />
            <Stack.Screen name="MillForm" component={MillFormScreen} />
            <Stack.Screen name="Members" component={MembersScreen} />
            <Stack.Screen name="JoinMill" component={JoinMillScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
