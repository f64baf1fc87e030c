import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactElement } from 'react';
import { onboarded } from '@/data/profile';
import { AlertPresses } from '@/features/reminders';
import { hideSplash } from '@/platform/splash';
import { useLiveReading } from '@/state/read';
import { navigationRef } from '@/state/routes';
import { useServices } from '@/state/services';
import { useReducedMotion } from '@/ui/reduced-motion';
import { TabBar } from '@/ui/TabBar';
import { useTheme } from '@/ui/theme';
import { useWindowSize } from '@/ui/window-size';
import { ErrorBoundary } from './ErrorBoundary';
import { preloadScreens, SCREENS } from './lazy-screens';
import { linkingFor } from './linking';
import { isTab, TABS } from './tabs';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

/** What can be reached before the notice is accepted and set-up is over. */
const SET_UP_SCREENS = ['Onboarding', 'Restore', 'SyncSettings', 'Privacy'];
const PRELOAD_AFTER_MS = 600;

const tabScreens = TABS.flatMap((tab) => SCREENS.filter(({ name }) => name === tab.key));
const setUpScreens = SET_UP_SCREENS.flatMap((wanted) => SCREENS.filter(({ name }) => name === wanted));
const mainScreens = [
  { name: 'Tabs', component: Tabs },
  ...SCREENS.filter(({ name }) => !isTab(name) && name !== 'Onboarding'),
];

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false, tabBarPosition: useWindowSize().hasRail ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={TABS}
          activeKey={TABS[state.index]?.key ?? 'Today'}
          onSelect={(key) => navigation.navigate(key)}
        />
      )}
    >
      {tabScreens.map((screen) => (
        <Tab.Screen key={screen.name} {...screen} />
      ))}
    </Tab.Navigator>
  );
}

export function Navigation(): ReactElement | null {
  const { isDemo } = useServices();
  const { colors, isDark } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  const isSetUp = useLiveReading(true, onboarded.read, []).value;
  const linking = useMemo(() => linkingFor(isDemo), [isDemo]);
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.bg, card: colors.card } };
  }, [colors, isDark]);

  useEffect(() => {
    const timer = setTimeout(() => void preloadScreens(), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isSetUp === undefined) return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      onReady={hideSplash}
      documentTitle={{ formatter: () => (isDemo ? 'Recovery Tracker (demo)' : 'Recovery Tracker') }}
    >
      <Stack.Navigator
        // From iOS 26 a swipe anywhere on the page goes back, which would take over the sliders' drags.
        screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
        screenLayout={({ children, navigation }) => (
          <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
            {children}
          </ErrorBoundary>
        )}
      >
        <Stack.Group navigationKey={String(isSetUp)}>
          {(isSetUp ? mainScreens : setUpScreens).map((screen) => (
            <Stack.Screen key={screen.name} {...screen} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {isSetUp && <AlertPresses />}
    </NavigationContainer>
  );
}
