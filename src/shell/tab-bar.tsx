import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { findFocusedRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TABS } from './screens';
import type { TabName } from '../routes';
import { useActiveBrews } from '../state/active-brews';
import { Icon } from '../ui/icon';
import { createLazyComponent } from '../ui/lazy-component';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const BrewBar = createLazyComponent(() => import('../features/brew/guide/brew-bar'), 'BrewBar');

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const startedBrews = useActiveBrews()?.filter(({ timer }) => timer.status !== 'idle');
  const focusedParams: { brewId?: string } | undefined = findFocusedRoute(state)?.params;

  function openGuide(brewId: string): void {
    navigation.navigate('Brew', {
      screen: 'BrewGuide',
      params: { brewId },
      initial: false,
      pop: true,
    });
  }

  function selectTab({ key, name }: (typeof state.routes)[number]): void {
    // This also blurs the focused field, which is what saves a setting.
    Keyboard.dismiss();
    // The tab's stack listens for this event, and pops to its first screen if already selected.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (key !== state.routes[state.index]?.key) navigation.navigate(name);
  }

  return (
    <View role="navigation">
      {startedBrews?.map((brew) => (
        <BrewBar
          key={brew.id}
          brew={brew}
          isHidden={brew.id === focusedParams?.brewId}
          onPress={() => openGuide(brew.id)}
        />
      ))}
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactNode {
  const color = isSelected ? 'accent' : 'muted';
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View style={styles.indicator(isSelected)}>
        <Icon glyph={TABS[name].icon} color={color} size={22} />
      </View>
      <Text preset="small" color={color}>
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  bar: {
    backgroundColor: theme.colors.card,
    borderTopColor: theme.colors.divider,
    borderTopWidth: 1,
    flexDirection: 'row',
    paddingBottom: runtime.insets.bottom,
  },
  tab: { alignItems: 'center', flex: 1, gap: 2, paddingVertical: theme.space.sm },
  indicator: (isSelected: boolean) => ({
    backgroundColor: isSelected ? theme.colors.accentTint : theme.colors.card,
    borderRadius: theme.radius.pill,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.xs,
  }),
}));
