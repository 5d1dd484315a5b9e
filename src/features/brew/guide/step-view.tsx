import { useIsFocused, useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';

import { describeStageEnd } from './describe-stage-end';
import { Dial } from './dial';
import { TimerControls } from './timer-controls';
import { WeightTargets } from './weight-targets';
import type { ActiveBrew } from '../../../domain/brew/active-brew';
import { computeStepWaterG } from '../../../domain/brew/amounts';
import { formatGrams } from '../../../domain/brew/format';
import {
  getStageElapsedMs,
  getStageEnd,
  getStageIndex,
  isSteep,
} from '../../../domain/brew/timer-state';
import { useLiveTimer, useSendTimerEvent } from '../../../state/brew-timer';
import { useFeedback } from '../../../state/feedback';
import { useFormatters } from '../../../state/use-formatters';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Caption, Heading, Text } from '../../../ui/text';
import { WEB_LIVE_REGION } from '../../../ui/use-announcement';
import { TipCard } from '../tip-card';

function describeNextStep({ recipe, parameters }: ActiveBrew, stepIndex: number): string {
  const nextStep = recipe.steps[stepIndex + 1];
  if (!nextStep) return 'Last step';
  const nextG = computeStepWaterG(recipe, parameters, stepIndex + 1);
  const addsWater = nextG > computeStepWaterG(recipe, parameters, stepIndex);
  return addsWater
    ? `Next: ${nextStep.title}, to ${formatGrams(nextG)}`
    : `Next: ${nextStep.title}`;
}

export function StepView({ brew }: { brew: ActiveBrew }): ReactNode {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { requestConfirmation } = useFeedback();
  const sendEvent = useSendTimerEvent(brew.id);
  const { timer, now } = useLiveTimer(brew, { isEnabled: useIsFocused() });
  const { name, steps } = brew.recipe;
  const stepIndex = getStageIndex(timer);
  const step = steps[stepIndex];
  const header = { title: name, onBack: navigation.goBack, backLabel: 'Leave guide' };

  async function confirmCancel(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this brew?',
      message: 'The timer stops and nothing is saved.',
      confirmLabel: 'Cancel brew',
      cancelLabel: 'Keep brewing',
      isDestructive: true,
    });
    if (isConfirmed && (await sendEvent('cancel'))) navigation.goBack();
  }

  // The last stage has ended but its session is not stored yet. This stays only if that write failed.
  if (!step) {
    return (
      <Screen {...header} footer={<Button label="Save brew" onPress={() => sendEvent('tick')} />}>
        <Heading>Ready</Heading>
      </Screen>
    );
  }
  const isSteeping = timer.status === 'running' && isSteep(step);
  return (
    <Screen
      {...header}
      actions={<Button label="Cancel" variant="plain" onPress={confirmCancel} />}
      footer={
        <TimerControls
          status={timer.status}
          waitsForTap={step.waitsForTap ?? false}
          onEvent={sendEvent}
        />
      }
    >
      <Column aria-live={WEB_LIVE_REGION} gap="none">
        <Caption align="center">
          Step {stepIndex + 1} of {steps.length}
        </Caption>
        <Heading preset="title" align="center">
          {step.title}
        </Heading>
      </Column>
      <Dial timer={timer} step={step} now={now} />
      {isSteeping && (
        <Notice
          icon={AlarmClock}
          title={describeStageEnd(getStageEnd(timer, step), now, formatters)}
          detail="Steeping. You can close the app, but it can't chime then, so set an alarm."
        />
      )}
      <WeightTargets
        brew={brew}
        stepIndex={stepIndex}
        elapsedMs={getStageElapsedMs(timer, step, now)}
      />
      <Column gap="sm">
        <Text align="center">{step.text}</Text>
        <Text preset="captionBold" color="muted" align="center">
          {describeNextStep(brew, stepIndex)}
        </Text>
      </Column>
      <TipCard topicId={step.topicId} />
    </Screen>
  );
}
