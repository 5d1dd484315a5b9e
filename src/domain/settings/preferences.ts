import type { Preferences } from './schema';

export const PREFERENCE_LABELS: Record<keyof Preferences, string> = {
  noDairy: 'No dairy',
  noAddedSugar: 'No added sugar',
  coffeeOnly: 'Coffee only',
  lowCaffeine: 'Little or no caffeine',
};

export const PREFERENCE_NAMES = Object.keys(PREFERENCE_LABELS) as (keyof Preferences)[];
