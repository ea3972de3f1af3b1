import { isOwner } from '@mill/core';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/Button';
import { Header } from '../components/Header';
import { useBooks } from '../data/books';
import { useTheme } from '../design/theme';
import { CustomersScreen } from '../features/customers/CustomersScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { OrdersScreen } from '../features/orders/OrdersScreen';
import { ReportsScreen } from '../features/reports/ReportsScreen';
import { SyncBadge } from '../features/sync/SyncBadge';
import { carriedOver } from '../i18n/carriedOver';
import type { Routes, ScreenProps, TabRoutes } from '../navigation/routes';
import { guardScreen } from './CrashGuard';
import { STACK_SCREENS } from './stackScreens';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const [useCarriedPlace, useCarryPlace] = carriedOver<NavigationState | undefined>();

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
  const container = useNavigationContainerRef();
  const place = useCarriedPlace();
  useCarryPlace(() => container.getRootState());

  return (
    <NavigationContainer
      ref={container}
      initialState={place}
      theme={{ ...base, colors: { ...base.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenLayout={guardScreen}>
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        {STACK_SCREENS.filter(({ isOwners }) => !isOwners || isOwner(actor)).map(({ name, component, title }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={({ route }) => ({
              // A screen that knows a better title, such as its customer's name, sets the `title` option.
              header: ({ options, navigation }) => (
                <Header title={options.title ?? title(t, route.params)} onBack={navigation.goBack} />
              ),
            })}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
