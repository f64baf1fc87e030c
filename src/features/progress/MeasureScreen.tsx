import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { measureTitle, valueInWords } from '@/core/progress';
import { capitalised, countOf } from '@/core/wording';
import { deleteMeasure, readMeasure } from '@/data/progress';
import { useToday } from '@/state/moment';
import { useSteadyRead } from '@/state/read';
import type { ScreenProps } from '@/state/routes';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { useFeedback } from '@/ui/feedback';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { MeasureSheet } from './MeasureSheet';
import { ReadingSheet, type ReadingTarget } from './ReadingSheet';
import { GOAL_ENDS, KIND_WORDS } from './wording';

const PAGE = 30;

/** Every reading of one measurement or goal, newest first. */
export function MeasureScreen({ navigation, route }: ScreenProps<'Measure'>): ReactElement | null {
  const today = useToday();
  const formats = useFormats();
  const feedback = useFeedback();
  const save = useSave();
  const [shown, setShown] = useState(PAGE);
  const series = useSteadyRead(readMeasure, route.params.id, shown);
  const [isEditing, setEditing] = useState(false);
  const [reading, setReading] = useState<ReadingTarget | null>(null);
  if (series === undefined) return null;
  if (series === null)
    return (
      <Screen title="Progress" onBack={navigation.goBack}>
        <EmptyState icon={Ruler} title="Nothing here" message="This measurement or goal has been deleted" />
      </Screen>
    );

  const { measure, readings, total } = series;
  const { entry } = KIND_WORDS[measure.kind];
  async function remove(): Promise<void> {
    const question = {
      title: `Delete ${measureTitle(measure)}?`,
      message: `Also deletes ${countOf(total, entry)}.`,
      confirmLabel: 'Delete',
    };
    if (total > 0 && !(await feedback.confirm(question))) return;
    const toast = `${capitalised(measure.kind)} deleted`;
    if (await save((tx) => deleteMeasure(tx, measure.id), { toast })) navigation.goBack();
  }

  return (
    <Screen
      title={measureTitle(measure)}
      subtitle={measure.kind === 'goal' ? GOAL_ENDS : undefined}
      onBack={navigation.goBack}
      actions={
        <Button label={`Edit ${measure.kind}`} icon={Pencil} iconOnly onPress={() => setEditing(true)} />
      }
      footer={<Button label={`Add a ${entry}`} onPress={() => setReading({ date: today })} />}
    >
      <Card list title={total === 0 ? `No ${entry} yet` : countOf(total, entry)}>
        {[...readings].reverse().map((one) => (
          <ListRow
            key={one.id}
            title={valueInWords(measure, one.value, formats)}
            value={formats.relativeDay(one.date, today)}
            onPress={() => setReading(one)}
          />
        ))}
        {total > readings.length && (
          <Button label="Show earlier" variant="plain" onPress={() => setShown(shown + PAGE)} />
        )}
      </Card>
      <Card list>
        <ListRow icon={Trash} title={`Delete ${measure.kind}`} onPress={remove} />
      </Card>
      {isEditing && <MeasureSheet measure={measure} onClose={() => setEditing(false)} />}
      {reading && <ReadingSheet measure={measure} reading={reading} onClose={() => setReading(null)} />}
    </Screen>
  );
}
