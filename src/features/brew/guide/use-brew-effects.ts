import { useEffect, useEffectEvent } from 'react';

import type { ActiveBrew } from '../../../domain/brew/active-brew';
import { getStageIndex, isLongStage, type TimerState } from '../../../domain/brew/timer-state';
import { useSendTimerEvent } from '../../../state/brew-timer';
import { useServices, useSettings } from '../../../state/contexts';
import { useHaptics } from '../../../state/use-haptics';
import { useAnnouncement } from '../../../ui/use-announcement';

/** What a brew does on every screen: it stores and signals stage ends, and keeps the screen on. */
export function useBrewEffects(brew: ActiveBrew, liveTimer: TimerState): void {
  const { acquireWakeLock, playChime } = useServices();
  const { chime } = useSettings();
  const haptics = useHaptics();
  const sendEvent = useSendTimerEvent(brew.id);

  const stageIndex = getStageIndex(liveTimer);
  const step = brew.recipe.steps[stageIndex];
  const isStoredTimerStale = liveTimer.stageStartedAt !== brew.timer.stageStartedAt;

  const storeTimer = useEffectEvent(() => {
    if (stageIndex > getStageIndex(brew.timer)) {
      haptics.playBuzz();
      if (chime) playChime();
    }
    void sendEvent('tick');
  });
  useEffect(() => {
    if (isStoredTimerStale) storeTimer();
  }, [isStoredTimerStale, stageIndex]);

  useAnnouncement(step ? `${step.title}. ${step.text}` : `${brew.recipe.name} is ready`);

  const needsScreen = liveTimer.status === 'running' && step !== undefined && !isLongStage(step);
  useEffect(() => (needsScreen ? acquireWakeLock() : undefined), [acquireWakeLock, needsScreen]);
}
