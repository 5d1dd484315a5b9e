import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { StepView } from './step-view';
import type { ScreenProps } from '../../../routes';
import { useActiveBrew, useDismissBrew } from '../../../state/active-brews';
import { useBrewSession } from '../../../state/brew-sessions';
import { NotFoundScreen } from '../../../ui/not-found-screen';
import { FinishView } from '../session/finish-view';

/** The steps of a brew in progress, and the finish screen once its session is stored. */
export function GuideScreen({ navigation, route }: ScreenProps<'BrewGuide'>): ReactNode {
  const { brewId } = route.params;
  const brew = useActiveBrew(brewId);
  const session = useBrewSession(brewId);
  const dismissBrew = useDismissBrew();
  const isFinished = brew?.timer.status === 'finished';

  const handleLeave = useEffectEvent(() => {
    if (isFinished) dismissBrew(brewId);
  });
  useEffect(() => navigation.addListener('beforeRemove', () => handleLeave()), [navigation]);

  if (session) return <FinishView key={session.id} session={session} />;
  if (brew === undefined || session === undefined) return null;
  if (brew === null || isFinished) return <NotFoundScreen onBack={navigation.goBack} />;
  return <StepView brew={brew} />;
}
