import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { BrewList } from './brew-list';
import { FavouriteList } from './favourite-list';
import { RecommendationList } from './recommendation-list';
import { SegmentedControl, toOptions } from '../../ui/choice';
import { Screen } from '../../ui/screen';

const SEGMENTS = ['favourites', 'history', 'brews'] as const;

export function SavedScreen(): ReactNode {
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('favourites');
  return (
    <Screen title="Saved" hasList>
      <SegmentedControl
        label="Saved lists"
        switchesView
        options={toOptions(SEGMENTS)}
        value={segment}
        onChange={setSegment}
      />
      <GestureHandlerRootView>
        {segment === 'favourites' && <FavouriteList />}
        {segment === 'history' && <RecommendationList />}
        {segment === 'brews' && <BrewList />}
      </GestureHandlerRootView>
    </Screen>
  );
}
