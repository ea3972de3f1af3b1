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
import { useBooks } from '../data/books';
import { readWhatWasMissed } from '../data/queryClient';
import { useTheme } from '../design/theme';
import { CustomersScreen } from '../features/customers/CustomersScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { OrdersScreen } from '../features/orders/OrdersScreen';
import { ReportsScreen } from '../features/reports/ReportsScreen';
import { carriedOver } from '../i18n/carriedOver';
import { COVERING } from '../native/coveredScreens';
import { ReadAheadContext } from '../navigation/links';
import type { Routes, TabRoutes } from '../navigation/routes';
import { bareFrame, StackFrame, TabsFrame } from './frames';
import { readAheadFor, STACK_SCREENS } from './stackScreens';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const [useCarriedPlace, useCarryPlace] = carriedOver<NavigationState | undefined>();

function Tabs() {
  const { actor } = useBooks();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      layout={({ state, children }) => (
        <TabsFrame tab={state.routeNames[state.index] as keyof TabRoutes}>{children}</TabsFrame>
      )}
      screenLayout={bareFrame}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Customers" component={CustomersScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      {isOwner(actor) && <Tab.Screen name="Reports" component={ReportsScreen} />}
    </Tab.Navigator>
  );
}

export function Navigator() {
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
      onStateChange={readWhatWasMissed}
      documentTitle={{ enabled: false }}
    >
      <ReadAheadContext value={readAheadFor}>
        <Stack.Navigator screenOptions={{ ...COVERING, headerShown: false }}>
          <Stack.Screen name="Tabs" component={Tabs} layout={bareFrame} />
          {STACK_SCREENS.filter(({ isOwners }) => !isOwners || isOwner(actor)).map(({ name, component, title }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              layout={({ route, children }) => <StackFrame title={title(route.params)}>{children}</StackFrame>}
            />
          ))}
        </Stack.Navigator>
      </ReadAheadContext>
    </NavigationContainer>
  );
}
