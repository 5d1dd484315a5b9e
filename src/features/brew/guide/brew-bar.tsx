import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { describeStageEnd } from './describe-stage-end';
import { useBrewEffects } from './use-brew-effects';
import type { ActiveBrew } from '../../../domain/brew/active-brew';
import { formatDuration } from '../../../domain/brew/format';
import {
  getDialSeconds,
  getStageEnd,
  getStageIndex,
  isSteep,
} from '../../../domain/brew/timer-state';
import { joinDetails } from '../../../domain/formatters';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { useLiveTimer } from '../../../state/brew-timer';
import { useFormatters } from '../../../state/use-formatters';
import { Icon } from '../../../ui/icon';
import { Fill, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { WEB_LIVE_REGION } from '../../../ui/use-announcement';

interface BrewBarProps {
  brew: ActiveBrew;
  isHidden: boolean;
  onPress: () => void;
}

/** A steep of whole minutes shows no seconds and ends on a minute tick, so it needs no others. */
function getTickIntervalMs({ recipe, timer }: ActiveBrew): number {
  const step = recipe.steps[getStageIndex(timer)];
  return step && isSteep(step) && step.seconds % 60 === 0 ? MINUTE_MS : SECOND_MS;
}

/** Leads back to a brew from any tab. It stays mounted while hidden, because it runs the brew's effects. */
export function BrewBar({ brew, isHidden, onPress }: BrewBarProps): ReactNode {
  const formatters = useFormatters();
  const { timer, now } = useLiveTimer(brew, { intervalMs: getTickIntervalMs(brew) });
  useBrewEffects(brew, timer);
  const step = brew.recipe.steps[getStageIndex(timer)];

  function describeProgress(): string {
    if (!step) return 'Ready';
    if (timer.status === 'paused') return 'Paused';
    if (isSteep(step)) return describeStageEnd(getStageEnd(timer, step), now, formatters);
    return formatDuration(getDialSeconds(timer, step, now));
  }

  if (isHidden) return null;
  return (
    <Touchable accessibilityHint="Returns to the brew" onPress={onPress} style={styles.bar}>
      <Row gap="sm" wraps>
        <Icon glyph={Timer} color="onAccent" />
        <Fill minWidth={100}>
          <Text preset="captionBold" color="onAccent" aria-live={WEB_LIVE_REGION}>
            {joinDetails(brew.recipe.name, step?.title)}
          </Text>
        </Fill>
        <Text preset="captionBold" color="onAccent">
          {describeProgress()}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    backgroundColor: theme.colors.accent,
    borderTopColor: theme.colors.background,
    borderTopWidth: 1,
    justifyContent: 'center',
    minHeight: theme.touchTarget,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.xs,
  },
}));
