import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactElement } from 'react';
import type { LocalDate } from '@/core/time';
import { readCheckIn, saveCheckIn } from '@/data/check-ins';
import { useToday } from '@/state/moment';
import { useRead } from '@/state/read';
import { useNavigator } from '@/state/routes';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { ScorePad } from '@/ui/ScorePad';

export function PainCard({ date }: { date: LocalDate }): ReactElement | null {
  const navigator = useNavigator();
  const save = useSave();
  const isToday = date === useToday();
  const answers = useRead(readCheckIn, date);
  // Shown any sooner, the keys would slide under the thumb as the cards above them arrive.
  if (!answers) return null;
  const { pain } = answers;
  const record = (score: number | null): void =>
    void save((tx) => saveCheckIn(tx, date, { pain: score }), {
      toast: score === null ? 'Pain cleared' : `Pain ${score} saved`,
    });
  return (
    <Card title={isToday ? 'Pain today' : 'Pain'} aside={pain === null ? 'Not recorded yet' : 'Saved'}>
      <ScorePad label="Pain" value={pain} onChange={record} />
      <Row>
        <Button
          grow
          label="Where"
          spokenLabel="Where it hurts"
          icon={PersonStanding}
          onPress={() => navigator.navigate('BodyMap', { date })}
        />
        <Button grow label="Full check-in" onPress={() => navigator.navigate('CheckIn', { date })} />
      </Row>
    </Card>
  );
}
