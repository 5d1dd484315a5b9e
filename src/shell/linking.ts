import type { LinkingOptions } from '@react-navigation/native';
import { mapValues } from 'es-toolkit/object';

import { PUSH_SCREENS, TABS } from './screens';
import type { TabParams } from '../routes';

const screens = { Home: '', ...mapValues(PUSH_SCREENS, ({ path }) => path) };

export const LINKING: LinkingOptions<TabParams> = {
  prefixes: ['coffee://'],
  config: {
    screens: mapValues(TABS, ({ path }) => ({ path, initialRouteName: 'Home' as const, screens })),
  },
};
