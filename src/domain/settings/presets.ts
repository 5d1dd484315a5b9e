import { pick } from 'es-toolkit/object/pick';

import { DEFAULT_SETTINGS } from './defaults';
import type { Settings } from './schema';

export interface Preset {
  name: string;
  values: Partial<Pick<Settings, 'halfLifeH' | 'thresholdMg' | 'dailyLimitMg'>>;
  source: string;
}

export const PRESETS: readonly Preset[] = [
  {
    name: 'Smoker',
    values: { halfLifeH: 2.9 },
    source: 'Smokers clear caffeine in about 0.58 of the time (Parsons 1978).',
  },
  {
    name: 'Oral contraceptives',
    values: { halfLifeH: 8 },
    source: 'The pill slows clearance 1.5 to 1.7 times (Abernethy 1985; Patwardhan 1980).',
  },
  {
    name: 'Pregnant',
    values: { halfLifeH: 10, dailyLimitMg: 200 },
    source: 'Late pregnancy can be slower still (Knutti 1982; EFSA 2015).',
  },
  {
    name: 'Light sleeper',
    values: { thresholdMg: 35 },
    source: 'Matches the cut-off times from a review of 24 sleep studies (Gardiner 2023).',
  },
  {
    name: 'Typical adult',
    values: pick(DEFAULT_SETTINGS, ['halfLifeH', 'thresholdMg', 'dailyLimitMg']),
    source: 'The defaults. The daily limit is guidance for healthy adults (EFSA 2015).',
  },
];
