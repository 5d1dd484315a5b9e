import { createBottomTabNavigator, type BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { use, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useUnistyles } from 'react-native-unistyles';

import { LINKING } from './linking';
import { RecoveryBoundary } from './recovery-screen';
import { PUSH_SCREENS, TABS, type PushScreenName } from './screens';
import { TabBar } from './tab-bar';
import type { ScreenParams, TabName, TabParams } from '../routes';
import { useServices } from '../state/contexts';
import { runPreloadQueue } from '../ui/lazy-component';
import { ToastContext } from '../ui/toast';

// Off by default on web, where hidden tabs would then stay reachable by keyboard.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<ScreenParams>();

export function Navigator(): ReactNode {
  const { waitUntilIdle } = useServices();
  const { colors, isDark } = useUnistyles().theme;

  function handleReady(): void {
    hideSplashScreen();
    void runPreloadQueue(waitUntilIdle);
  }

  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      linking={LINKING}
      onReady={handleReady}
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
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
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

/** Contains a screen's errors, and gives the toast only to the screen in view. */
function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const isFirstScreen = useRoute().name === 'Home';
  const isFocused = useIsFocused();
  const toast = use(ToastContext);
  return (
    <ToastContext value={isFocused ? toast : null}>
      <RecoveryBoundary onBack={isFirstScreen ? undefined : navigation.goBack}>
        {children}
      </RecoveryBoundary>
    </ToastContext>
  );
}
