import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Feather from 'lucide-react-native/icons/feather';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

import type { Goal, Mood } from '../../domain/drinks/questions';

export const MOOD_ICONS: Record<Mood, LucideIcon> = {
  tired: BatteryLow,
  stressed: CloudLightning,
  calm: Feather,
  happy: Sun,
  low: CloudRain,
  restless: Wind,
};

export const GOAL_ICONS: Record<Goal, LucideIcon> = {
  'energy boost': Zap,
  focus: Target,
  relax: Armchair,
  treat: CakeSlice,
  'wind down': MoonStar,
};
