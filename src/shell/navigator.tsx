import { createBottomTabNavigator, type BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, useEffect, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useUnistyles } from 'react-native-unistyles';

import { LINKING } from './linking';
import { ScreenFrame } from './screen-frame';
import { PUSH_SCREENS, TABS, type PushScreenName } from './screens';
import { TabBar } from './tab-bar';
import type { ScreenParams, TabName, TabParams } from '../routes';
import { StoreContext, useServices } from '../state/contexts';
import { runPreloadQueue } from '../ui/lazy-component';

// Off by default on web, where hidden tabs would then stay reachable by keyboard.
if (Platform.OS === 'web') enableScreens();

/** The first screen's own reads come first. */
const PRELOAD_DELAY_MS = 300;

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<ScreenParams>();

export function Navigator(): ReactNode {
  const { clock, waitUntilIdle } = useServices();
  const isStoreOpen = use(StoreContext) !== null;
  const { colors, isDark } = useUnistyles().theme;

  useEffect(() => {
    if (!isStoreOpen) return;
    const timerId = clock.setTimeout(() => runPreloadQueue(waitUntilIdle), PRELOAD_DELAY_MS);
    return () => clock.clearTimeout(timerId);
  }, [clock, isStoreOpen, waitUntilIdle]);

  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      linking={LINKING}
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, ...colors } }}
    >
      <Tab.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {Object.keys(TABS).map((name) => (
          <Tab.Screen key={name} name={name as TabName} component={TabStack} />
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}

function TabStack({ route: tab }: BottomTabScreenProps<TabParams>): ReactNode {
  return (
    <Stack.Navigator
      screenLayout={({ children }) => <ScreenFrame tabName={tab.name}>{children}</ScreenFrame>}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Home" component={TABS[tab.name].component} />
      {Object.entries(PUSH_SCREENS).map(([name, { component }]) => (
        <Stack.Screen
          key={name}
          name={name as PushScreenName}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
