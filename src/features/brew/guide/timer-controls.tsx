import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';

import type { TimerEventType } from '../../../domain/brew/timer-machine';
import type { TimerState } from '../../../domain/brew/timer-state';
import { Button, IconButton } from '../../../ui/button';
import { Fill, Row } from '../../../ui/layout';

interface TimerControlsProps {
  status: TimerState['status'];
  waitsForTap: boolean;
  onEvent: (type: TimerEventType) => void;
}

export function TimerControls({ status, waitsForTap, onEvent }: TimerControlsProps): ReactNode {
  const isIdle = status === 'idle';
  const isAwaitingTap = waitsForTap && status === 'running';
  return (
    <>
      {isAwaitingTap && <Button label="Done" icon={Check} onPress={() => onEvent('skip')} />}
      <Row>
        <IconButton
          label="Back"
          icon={SkipBack}
          variant="secondary"
          disabled={isIdle}
          onPress={() => onEvent('back')}
        />
        <Fill>
          {status === 'running' ? (
            <Button
              label="Pause"
              icon={Pause}
              variant={isAwaitingTap ? 'secondary' : 'primary'}
              onPress={() => onEvent('pause')}
            />
          ) : (
            <Button
              label={isIdle ? 'Start' : 'Resume'}
              icon={Play}
              onPress={() => onEvent(isIdle ? 'start' : 'resume')}
            />
          )}
        </Fill>
        <IconButton
          label="Skip"
          icon={SkipForward}
          variant="secondary"
          disabled={isIdle}
          onPress={() => onEvent('skip')}
        />
      </Row>
    </>
  );
}
