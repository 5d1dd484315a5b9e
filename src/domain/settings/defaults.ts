import type { Settings } from './schema';

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  halfLifeH: 5,
  thresholdMg: 50,
  dailyLimitMg: 400,
  bedtime: '23:00',
  haptics: true,
  chime: true,
  tempUnit: 'C',
  volumeUnit: 'ml',
  noDairy: false,
  noAddedSugar: false,
  coffeeOnly: false,
  lowCaffeine: false,
  lastBackupAt: null,
  schemaVersion: 0,
  updatedAt: 0,
};
