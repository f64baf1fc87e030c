import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { startOfEffort, type GuideStep } from '@/core/exercises/guide';
import { Button, type ButtonProps } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import type { GuideTimer } from './guide-timer';

function mainAction(steps: GuideStep[], timer: GuideTimer, onDone: () => void): ButtonProps {
  const { step: index, elapsedMs } = timer.position;
  const step = steps[index];
  const isLast = index >= steps.length - 1;
  if (!step || (isLast && step.kind === 'count'))
    return { label: 'Finish as done', icon: Check, onPress: onDone };
  if (step.kind === 'count')
    return {
      label: step.side === 'left' ? 'Left done' : 'Set done',
      icon: Check,
      onPress: () => timer.goTo(index + 1),
    };
  if (step.kind === 'direction')
    return {
      label: 'Another direction',
      icon: Play,
      onPress: () => timer.goTo(startOfEffort(steps, index), true),
    };
  if (timer.isRunning) return { label: 'Pause', icon: Pause, onPress: timer.pause };
  return { label: elapsedMs > 0 ? 'Resume' : 'Start', icon: Play, onPress: timer.start };
}

export function StepControls({
  steps,
  timer,
  onDone,
}: {
  steps: GuideStep[];
  timer: GuideTimer;
  onDone(): void;
}): ReactElement {
  const { step } = timer.position;
  return (
    <Row wrap={false}>
      <Button
        label="Previous step"
        icon={SkipBack}
        iconOnly
        variant="card"
        disabled={step === 0}
        onPress={() => timer.goTo(step - 1)}
      />
      <Stack grow>
        <Button {...mainAction(steps, timer, onDone)} />
      </Stack>
      <Button
        label="Next step"
        icon={SkipForward}
        iconOnly
        variant="card"
        disabled={step >= steps.length}
        onPress={() => timer.goTo(step + 1)}
      />
    </Row>
  );
}
