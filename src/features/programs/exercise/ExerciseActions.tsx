import CircleStop from 'lucide-react-native/icons/circle-stop';
import Copy from 'lucide-react-native/icons/copy';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { versionOn, type Exercise, type ExercisePlan } from '@/core/exercises';
import { countLoggedSessions, deleteExercise, endExerciseFrom } from '@/data/exercises';
import { useToday } from '@/state/moment';
import { useRead } from '@/state/read';
import { useNavigator } from '@/state/routes';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { DateField } from '@/ui/DateField';
import { useFeedback } from '@/ui/feedback';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { AddExerciseSheet } from '../editor/AddExerciseSheet';
import { fromDayText, sessionsThatGo } from '../wording';

function EndSheet({
  exercise: { id, name },
  onClose,
}: {
  exercise: Exercise;
  onClose(): void;
}): ReactElement {
  const navigator = useNavigator();
  const formats = useFormats();
  const save = useSave();
  const today = useToday();
  const [date, setDate] = useState(today);
  const end = async (): Promise<void> => {
    if (
      await save((tx) => endExerciseFrom(tx, id, date), {
        toast: `${name} ends ${fromDayText(date, today, formats)}`,
      })
    ) {
      onClose();
      navigator.goBack();
    }
  };
  return (
    <Sheet
      title={`End ${name}`}
      subtitle="What you have logged stays in its record."
      onClose={onClose}
      footer={<Button label={`End ${fromDayText(date, today, formats)}`} onPress={end} />}
    >
      <DateField
        label="First day without it"
        value={date}
        onChange={setDate}
        hint={date < today ? 'The days since then will no longer be counted.' : undefined}
      />
    </Sheet>
  );
}

interface ExerciseActionsProps {
  plan: ExercisePlan;
  hasEnded: boolean;
  onPause(): void;
}

export function ExerciseActions({ plan, hasEnded, onPause }: ExerciseActionsProps): ReactElement | null {
  const navigator = useNavigator();
  const feedback = useFeedback();
  const save = useSave();
  const today = useToday();
  const { id, name, videoLink } = plan.exercise;
  const sessions = useRead(countLoggedSessions, [id]);
  const [sheet, setSheet] = useState<'duplicate' | 'end' | null>(null);
  if (sessions === undefined) return null;

  const remove = async (): Promise<void> => {
    const endInstead = { value: 'end', label: 'End it instead', primary: true };
    const choice = await feedback.choose({
      title: `Delete ${name}?`,
      message: `${sessionsThatGo(sessions)} Past figures will be counted without it.${hasEnded ? '' : ' Ending it keeps its record.'}`,
      options: [...(hasEnded ? [] : [endInstead]), { value: 'delete', label: 'Delete' }],
    });
    const saved =
      choice === 'end'
        ? await save((tx) => endExerciseFrom(tx, id, today), { toast: `${name} ends from today` })
        : choice && (await save((tx) => deleteExercise(tx, id), { toast: `${name} deleted` }));
    if (saved) navigator.goBack();
  };

  return (
    <Card list>
      <ListRow
        icon={Copy}
        title={hasEnded ? 'Add it again' : 'Duplicate'}
        onPress={() => setSheet('duplicate')}
      />
      {!hasEnded && <ListRow icon={Pause} title="Pause" onPress={onPause} />}
      {!hasEnded && <ListRow icon={CircleStop} title="End" onPress={() => setSheet('end')} />}
      <ListRow icon={Trash} title="Delete" onPress={remove} />
      {sheet === 'end' && <EndSheet exercise={plan.exercise} onClose={() => setSheet(null)} />}
      {sheet === 'duplicate' && (
        <AddExerciseSheet
          program={plan.program}
          value={{ name, videoLink, prescription: versionOn(plan, today).prescription }}
          onClose={() => setSheet(null)}
        />
      )}
    </Card>
  );
}
