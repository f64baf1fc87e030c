import { useState, type ReactElement } from 'react';
import { effortText, isOpen, type ExerciseRound, type SessionAnswer } from '@/core/exercises';
import { GUIDE_START } from '@/core/exercises/guide';
import { earlierOf } from '@/core/time';
import { joinDetails } from '@/core/wording';
import {
  clearAnswer,
  guidedProgress,
  guidedSound,
  logSlot,
  readExerciseDay,
  type GuidedProgress,
} from '@/data/exercises';
import { useToday } from '@/state/moment';
import { useRead } from '@/state/read';
import { dateParam, useNavigator, type ScreenProps } from '@/state/routes';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { useFormats } from '@/ui/formats';
import { Gone } from '@/ui/Gone';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { answerNotice, roundName } from '../wording';
import { ExerciseTitle } from './ExerciseTitle';
import { GuidedExercise } from './GuidedExercise';
import { GuidedExtra } from './GuidedExtra';
import { SavedAnswer, Trouble, useGuidedHeader } from './GuidedParts';
import { useSessionCues } from './session-cues';

interface GuidedRoundProps {
  round: ExerciseRound;
  title: string;
  progress: GuidedProgress | null;
  withSound: boolean;
}

function GuidedRound({ round: { slots }, title, progress, withSound }: GuidedRoundProps): ReactElement {
  const navigator = useNavigator();
  const save = useSave();
  const titled = useGuidedHeader(title, withSound);
  const { play, trouble } = useSessionCues(withSound);
  const [slotId, setSlotId] = useState(() => {
    const open = slots.filter(isOpen);
    return (open.find(({ id }) => id === progress?.slotId) ?? open[0] ?? slots.at(-1))?.id;
  });
  const slot = slots.find(({ id }) => id === slotId);
  if (!slot) return <Gone what="Round" />;

  const { name } = slot.plan.exercise;
  const next = slots.find((other) => other !== slot && isOpen(other));
  const answer = async (given: SessionAnswer): Promise<boolean> => {
    const saved = await save(
      async (tx) => {
        await logSlot(tx, slot, given);
        await guidedProgress.write(tx, null);
      },
      { announce: answerNotice(name, given) },
    );
    return saved !== null;
  };
  const header = { ...titled, subtitle: `Exercise ${slots.indexOf(slot) + 1} of ${slots.length}` };

  if (isOpen(slot)) {
    return (
      <GuidedExercise
        key={slot.id}
        header={header}
        slot={slot}
        resumeAt={progress?.slotId === slot.id ? progress.position : GUIDE_START}
        play={play}
        onAnswer={answer}
      >
        {next && (
          <Text variant="secondary" centered>
            {joinDetails(`Next: ${next.plan.exercise.name}`, effortText(next.version.prescription))}
          </Text>
        )}
        <Trouble text={trouble} />
      </GuidedExercise>
    );
  }
  return (
    <Screen
      {...header}
      footer={
        next ? (
          <Button label={`Next: ${next.plan.exercise.name}`} onPress={() => setSlotId(next.id)} />
        ) : (
          <Button label="Finish" onPress={navigator.goBack} />
        )
      }
    >
      <ExerciseTitle slot={slot} />
      <SavedAnswer
        entry={slot.entry}
        onAnswer={answer}
        onUndo={() => save((tx) => clearAnswer(tx, slot), { announce: 'Undone' })}
      />
    </Screen>
  );
}

export function GuidedSessionScreen({ route }: ScreenProps<'GuidedSession'>): ReactElement | null {
  const formats = useFormats();
  const today = useToday();
  const day = useRead(readExerciseDay, earlierOf(dateParam(route.params.date) ?? today, today));
  const progress = useRead(guidedProgress.read);
  const withSound = useRead(guidedSound.read);
  if (!day || progress === undefined || withSound === undefined) return null;
  const exercise = day.prescribed.find(({ plan }) => plan.exercise.id === route.params.exercise);
  if (exercise)
    return <GuidedExtra exercise={exercise} date={day.date} progress={progress} withSound={withSound} />;
  const round = day.rounds.find(({ key }) => key === route.params.round);
  if (!round) return <Gone what="Round" />;
  return (
    <GuidedRound
      round={round}
      title={roundName(round, day.rounds, formats) ?? 'Guided session'}
      progress={progress}
      withSound={withSound}
    />
  );
}
