import type { ReactElement } from 'react';
import { countOf } from '@/core/wording';
import { readOpenQuestions, readUpcomingRecords } from '@/data/records';
import { useRead } from '@/state/read';
import { Card } from '@/ui/Card';
import { RecordRow } from './RecordRow';

export function NextAppointmentCard(): ReactElement | null {
  const next = useRead(async (db) => {
    const [record] = await readUpcomingRecords(db);
    return (
      record && {
        record,
        questions: record.kind === 'appointment' ? (await readOpenQuestions(db)).length : 0,
      }
    );
  });
  if (!next) return null;
  return (
    <Card list role="region" aria-label="Next appointment">
      <RecordRow record={next.record} extra={next.questions > 0 && countOf(next.questions, 'question')} />
    </Card>
  );
}
