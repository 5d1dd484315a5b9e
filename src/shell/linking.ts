import type { LinkingOptions } from '@react-navigation/native';
import { mapValues } from 'es-toolkit/object/mapValues';
import { Linking } from 'react-native';

import { PUSH_SCREENS, TABS } from './screens';
import type { TabParams } from '../routes';

const screens = { Home: '', ...mapValues(PUSH_SCREENS, ({ path }) => path) };

export const LINKING: LinkingOptions<TabParams> = {
  prefixes: ['coffee://'],
  // The default gives up after 150 ms, which a slow cold start can exceed.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    screens: mapValues(TABS, ({ path }) => ({ path, initialRouteName: 'Home' as const, screens })),
  },
};
