import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import {
  AS_PRESCRIBED,
  RESULT_WORDS,
  SESSION_RESULTS,
  type ExerciseSlot,
  type SessionAnswer,
} from '@/core/exercises';
import { guideSteps, type GuidePosition, type GuideStep } from '@/core/exercises/guide';
import { joinDetails } from '@/core/wording';
import { readAttachments } from '@/data/attachments';
import { guidedProgress } from '@/data/exercises';
import { Attachments } from '@/features/records';
import type { Cue } from '@/platform/session-cues/contract';
import { useRead } from '@/state/read';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import type { ScreenHeaderProps } from '@/ui/ScreenHeader';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useWindowSize } from '@/ui/window-size';
import { VideoButton } from '../VideoButton';
import { ExerciseTitle } from './ExerciseTitle';
import { useGuideTimer } from './guide-timer';
import { StepControls } from './StepControls';
import { counterText, StepView } from './StepView';
import { TimerRing, useIsShortScreen } from './TimerRing';

interface GuidedExerciseProps {
  header: ScreenHeaderProps;
  slot: Pick<ExerciseSlot, 'id' | 'plan' | 'version'>;
  resumeAt: GuidePosition;
  play(cue: Cue): void;
  onAnswer(answer: SessionAnswer): void;
  children?: ReactNode;
}

function cueFor(step: GuideStep | undefined, before: GuideStep | undefined): Cue | null {
  if (!step) return 'finished';
  if (step.kind === 'work') return 'go';
  return before?.seconds ? 'stop' : null;
}

export function GuidedExercise({
  header,
  slot,
  resumeAt,
  play,
  onAnswer,
  children,
}: GuidedExerciseProps): ReactElement {
  const save = useSave();
  const feedback = useFeedback();
  const { exercise } = slot.plan;
  const { prescription } = slot.version;
  const photos = useRead(readAttachments, exercise.id) ?? [];
  const steps = useMemo(() => guideSteps(prescription), [prescription]);
  const timer = useGuideTimer(steps, resumeAt, (position) =>
    save((tx) => guidedProgress.write(tx, { slotId: slot.id, position })),
  );
  const { step: index, elapsedMs } = timer.position;
  const step = steps[index];
  const isUnstarted = !timer.isRunning && elapsedMs === 0;
  // Until it is started, the ring shows the effort to come rather than the count-in.
  const shown = isUnstarted && step?.kind === 'ready' ? steps[index + 1] : step;

  const lastIndex = useRef(index);
  const signal = useEffectEvent((before: number) => {
    const cue = cueFor(step, steps[before]);
    if (cue) play(cue);
    feedback.announce(step ? joinDetails(step.label, counterText(step)) : 'Finished');
  });
  useEffect(() => {
    if (lastIndex.current !== index) signal(lastIndex.current);
    lastIndex.current = index;
  }, [index]);

  const results = (
    <Row equal>
      {SESSION_RESULTS.toReversed().map((result) => (
        <Button
          key={result}
          label={RESULT_WORDS[result]}
          spokenLabel={`Mark ${exercise.name} as ${result}`}
          variant="card"
          onPress={() => onAnswer({ ...AS_PRESCRIBED, result })}
        />
      ))}
    </Row>
  );
  const note = prescription.note && (
    <Card style={{ gap: space.tight }}>
      <Text variant="caption" strong>
        Note
      </Text>
      <Text>{prescription.note}</Text>
    </Card>
  );
  const ring = shown ? (
    <StepView step={shown} elapsedMs={isUnstarted ? null : elapsedMs} />
  ) : (
    <TimerRing label="Finished" figure="0" unit="left to do" share={1} isResting={false} />
  );
  const { isLargeText, isLow } = useWindowSize();
  const areResultsPinned = !isLargeText && !isLow;
  // A note can be a caution, so where both cannot be seen at once it comes before the timer.
  const isCramped = useIsShortScreen() || isLargeText;

  return (
    <Screen
      {...header}
      footer={
        <>
          {areResultsPinned && results}
          <StepControls steps={steps} timer={timer} onDone={() => onAnswer(AS_PRESCRIBED)} />
        </>
      }
    >
      {isLow ? (
        <Row equal gap="page">
          {ring}
          <Stack>
            <ExerciseTitle slot={slot} />
            {note}
          </Stack>
        </Row>
      ) : (
        <>
          <ExerciseTitle slot={slot} />
          {isCramped && note}
          {ring}
          {!isCramped && note}
        </>
      )}
      {!areResultsPinned && results}
      {exercise.videoLink && <VideoButton link={exercise.videoLink} />}
      {photos.length > 0 && <Attachments ownerId={exercise.id} title="Photos" />}
      {children}
    </Screen>
  );
}
