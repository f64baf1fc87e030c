import { useState, type ReactElement } from 'react';
import type { ExerciseDay, SessionAnswer } from '@/core/exercises';
import { GUIDE_START } from '@/core/exercises/guide';
import type { LocalDate } from '@/core/time';
import { changeAnswer, clearEntry, guidedProgress, logExtra, type GuidedProgress } from '@/data/exercises';
import { useNavigator } from '@/state/routes';
import { useSave } from '@/state/save';
import { useServices } from '@/state/services';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { answerNotice } from '../wording';
import { ExerciseTitle } from './ExerciseTitle';
import { GuidedExercise } from './GuidedExercise';
import { SavedAnswer, Trouble, useGuidedHeader } from './GuidedParts';
import { useSessionCues } from './session-cues';

interface GuidedExtraProps {
  exercise: ExerciseDay['prescribed'][number];
  date: LocalDate;
  progress: GuidedProgress | null;
  withSound: boolean;
}

/** The timer for an as-needed or reminder-only exercise, which has no slot and is logged as an extra. */
export function GuidedExtra({
  exercise: { plan, version, extras },
  date,
  progress,
  withSound,
}: GuidedExtraProps): ReactElement {
  const navigator = useNavigator();
  const save = useSave();
  const header = useGuidedHeader('Guided session', withSound);
  const { play, trouble } = useSessionCues(withSound);
  const { clock } = useServices();
  // The id is made before the session is logged, so that a double tap logs it once.
  const [entryId] = useState(() => `${plan.exercise.id}/${date}/at-${clock.now()}`);
  const entry = extras.find(({ id }) => id === entryId);
  const slot = { id: `${plan.exercise.id}/${date}`, plan, version };

  const answer = async (given: SessionAnswer): Promise<boolean> => {
    const saved = await save(
      async (tx) => {
        await (entry ? changeAnswer(tx, entry, given) : logExtra(tx, plan, date, given, entryId));
        await guidedProgress.write(tx, null);
      },
      { announce: answerNotice(plan.exercise.name, given) },
    );
    return saved !== null;
  };

  if (!entry) {
    const resumeAt = progress?.slotId === slot.id ? progress.position : GUIDE_START;
    return (
      <GuidedExercise header={header} slot={slot} resumeAt={resumeAt} play={play} onAnswer={answer}>
        <Trouble text={trouble} />
      </GuidedExercise>
    );
  }
  return (
    <Screen {...header} footer={<Button label="Finish" onPress={navigator.goBack} />}>
      <ExerciseTitle slot={slot} />
      <SavedAnswer
        entry={entry}
        onAnswer={answer}
        onUndo={() => save((tx) => clearEntry(tx, entry.id), { announce: 'Undone' })}
      />
    </Screen>
  );
}
