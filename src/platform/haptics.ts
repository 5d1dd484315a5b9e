import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../domain/services';

export const haptics: Haptics = {
  playTick: () => void selectionAsync().catch(console.warn),
  playBuzz: () => void notificationAsync(NotificationFeedbackType.Success).catch(console.warn),
};
