import type { ReactElement } from 'react';
import { directionText, SCALES, SCORE_KEYS } from '@/core/check-ins';
import type { LocalDate } from '@/core/time';
import { readCheckIn, readPainMarks } from '@/data/check-ins';
import { checkIns } from '@/data/schema';
import { RivalValue } from '@/features/sync';
import { useRead } from '@/state/read';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { marksInWords } from './mark-wording';

/** A day's answers other than pain, which has its own card. */
export function CheckInSummary({ date }: { date: LocalDate }): ReactElement | null {
  const answers = useRead(readCheckIn, date);
  const marks = useRead(readPainMarks, date);
  if (!answers || !marks) return null;
  const scores = SCORE_KEYS.filter((key) => key !== 'pain' && answers[key] !== null).map(
    (key) => `${SCALES[key].name} ${answers[key]} (${directionText(key)})`,
  );
  const lines = [...scores, marksInWords(marks), answers.flare && 'Tagged as a flare'].filter(Boolean);
  if (lines.length === 0 && !answers.note) return null;
  return (
    <Card title="Check-in">
      {lines.length > 0 && <Text>{lines.join('\n')}</Text>}
      {answers.note && <Text variant="secondary">{answers.note}</Text>}
      <RivalValue table={checkIns} rowId={date} field="note" label="note" />
    </Card>
  );
}
