import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { adherenceText, type Adherence } from '@/core/adherence';
import { addDays, type LocalDate } from '@/core/time';
import { readWeekOfDoses, readWeekOfExercises } from '@/data/last-week';
import { useRead } from '@/state/read';
import { useNavigator } from '@/state/routes';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';

function line(name: string, adherence: Adherence | undefined): string[] {
  return adherence?.scheduled ? [`${name} ${adherenceText(adherence)}`] : [];
}

/** The week in two lines, and the way to earlier days. */
export function LookBackCard({ today }: { today: LocalDate }): ReactElement {
  const navigator = useNavigator();
  // Read apart, so that logging a dose does not count the exercises again.
  const lines = [
    ...line('Exercises', useRead(readWeekOfExercises)),
    ...line('Doses', useRead(readWeekOfDoses)),
  ];
  return (
    <Card list>
      <ListRow
        icon={CalendarDays}
        title="Fill in an earlier day"
        onPress={() => navigator.navigate('Day', { date: addDays(today, -1) })}
      />
      {lines.length > 0 && (
        <>
          <Divider />
          <ListRow
            icon={ChartLine}
            title="Last 7 days"
            detail={lines.join('\n')}
            onPress={() => navigator.navigate('Tabs', { screen: 'Trends', params: { days: '7' } })}
          />
        </>
      )}
    </Card>
  );
}
