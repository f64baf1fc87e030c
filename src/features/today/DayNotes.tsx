import type { ReactElement } from 'react';
import type { LocalDate } from '@/core/time';
import { readDoseNotes } from '@/data/medications';
import { readQuestionsAskedOn } from '@/data/records';
import { useRead } from '@/state/read';
import { useNavigator } from '@/state/routes';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

/** What was written that day outside the check-in: notes on doses, and questions with their answers. */
export function DayNotes({ date }: { date: LocalDate }): ReactElement | null {
  const navigator = useNavigator();
  const doseNotes = useRead(readDoseNotes, { from: date, to: date }) ?? [];
  const asked = useRead(readQuestionsAskedOn, date) ?? [];
  if (doseNotes.length + asked.length === 0) return null;
  return (
    <Card list title="Notes and questions">
      {doseNotes.map(({ id, name, text }) => (
        <ListRow key={id} title={name} detail={text} />
      ))}
      {asked.map(({ id, text, answer }) => (
        <ListRow key={id} title={text} detail={answer} onPress={() => navigator.navigate('Questions')} />
      ))}
    </Card>
  );
}
