import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { countsText, percentText } from '@/core/adherence';
import {
  coversDate,
  versionOn,
  type ExerciseAdherence,
  type ExercisePlan,
  type Program,
} from '@/core/exercises';
import type { Formats, LocalDate } from '@/core/time';
import { capitalised, joinDetails, joinLines } from '@/core/wording';
import { swapExercises } from '@/data/exercises';
import { useToday } from '@/state/moment';
import { useNavigator } from '@/state/routes';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/Row';
import { AddExerciseSheet } from '../editor/AddExerciseSheet';
import { blankExerciseAfter } from '../editor/exercise-form';
import { prescriptionLines } from '../wording';

function datesNote({ exercise, versions, pauses }: ExercisePlan, today: LocalDate, formats: Formats): string {
  const nextChange = versions.slice(1).find(({ effectiveFrom }) => effectiveFrom > today);
  return capitalised(
    joinDetails(
      pauses.some((pause) => pause.exerciseId !== null && coversDate(pause, today)) && 'paused',
      exercise.from > today && `starts ${formats.day(exercise.from)}`,
      nextChange && `changes ${formats.day(nextChange.effectiveFrom)}`,
      exercise.until && `last day ${formats.day(exercise.until)}`,
    ),
  );
}

function ReorderRows({ plans }: { plans: ExercisePlan[] }): ReactElement[] {
  const save = useSave();
  return plans.map(({ exercise }, index) => {
    const moveButton = (direction: 'up' | 'down'): ReactElement => {
      const place = index + (direction === 'up' ? -1 : 1);
      const other = plans[place]?.exercise;
      const announce = `${exercise.name} is now number ${place + 1}`;
      return (
        <Button
          label={`Move ${exercise.name} ${direction}`}
          icon={direction === 'up' ? ArrowUp : ArrowDown}
          iconOnly
          variant="neutral"
          disabled={!other}
          onPress={() =>
            other && save((tx) => swapExercises(tx, exercise.programId, exercise.id, other.id), { announce })
          }
        />
      );
    };
    return (
      <ListRow
        key={exercise.id}
        title={exercise.name}
        trailing={
          <Row>
            {moveButton('up')}
            {moveButton('down')}
          </Row>
        }
      />
    );
  });
}

interface ProgramExercisesProps {
  program: Program;
  plans: ExercisePlan[];
  adherence: ExerciseAdherence;
}

export function ProgramExercises({ program, plans, adherence }: ProgramExercisesProps): ReactElement {
  const navigator = useNavigator();
  const formats = useFormats();
  const today = useToday();
  const [mode, setMode] = useState<'viewing' | 'adding' | 'reordering'>('viewing');
  const ended = plans.filter(({ exercise }) => exercise.until !== null && exercise.until < today);
  const current = plans.filter((plan) => !ended.includes(plan));

  const rowOf = (plan: ExercisePlan): ReactElement => {
    const { id, name } = plan.exercise;
    const tally = adherence.exercises.find((figures) => figures.plan === plan)?.tally;
    return (
      <ListRow
        key={id}
        title={name}
        detail={joinLines(
          prescriptionLines(versionOn(plan, today).prescription, formats),
          datesNote(plan, today, formats),
        )}
        value={tally?.scheduled ? `${percentText(tally)}\n${countsText(tally)}` : null}
        onPress={() => navigator.navigate('Exercise', { id })}
      />
    );
  };

  return (
    <>
      <Card title="Exercises">
        {mode === 'reordering' ? <ReorderRows plans={current} /> : current.map(rowOf)}
        {mode === 'reordering' ? (
          <Button label="Finish reordering" onPress={() => setMode('viewing')} />
        ) : (
          <Row>
            <Button label="Add an exercise" icon={Plus} grow onPress={() => setMode('adding')} />
            {current.length > 1 && (
              <Button label="Reorder" variant="neutral" onPress={() => setMode('reordering')} />
            )}
          </Row>
        )}
      </Card>
      {ended.length > 0 && <Card title="Ended">{ended.map(rowOf)}</Card>}
      {mode === 'adding' && (
        <AddExerciseSheet
          program={program}
          value={blankExerciseAfter(current.at(-1)?.versions.at(-1)?.prescription)}
          onClose={() => setMode('viewing')}
        />
      )}
    </>
  );
}
