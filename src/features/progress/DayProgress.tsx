import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { measureTitle, valueInWords } from '@/core/progress';
import type { LocalDate } from '@/core/time';
import { joinDetails } from '@/core/wording';
import { readProgressIn } from '@/data/progress';
import { useRead } from '@/state/read';
import { useNavigator } from '@/state/routes';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { GOAL_ENDS } from './wording';

export function DayProgress({ date }: { date: LocalDate }): ReactElement | null {
  const navigator = useNavigator();
  const formats = useFormats();
  const progress = useRead(readProgressIn, { from: date, to: date });
  if (!progress) return null;
  const openProgress = (): void => navigator.navigate('Progress', { date });
  return (
    <Card list title="Progress">
      {progress.series.map(({ measure, readings }) => (
        <ListRow
          key={measure.id}
          icon={measure.kind === 'goal' ? Target : Ruler}
          title={measureTitle(measure)}
          detail={
            joinDetails(...readings.map(({ value }) => valueInWords(measure, value, formats))) +
            (measure.kind === 'goal' ? `\n${GOAL_ENDS}` : '')
          }
          onPress={() => navigator.navigate('Measure', { id: measure.id })}
        />
      ))}
      {progress.milestones.map(({ id, title }) => (
        <ListRow key={id} icon={Flag} title={title} detail="Milestone" onPress={openProgress} />
      ))}
      <ListRow icon={Plus} title="Add a reading or milestone" onPress={openProgress} />
    </Card>
  );
}
