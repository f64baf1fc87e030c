import type { ReactElement } from 'react';
import type { LocalDate } from '@/core/time';
import { readRecordsIn } from '@/data/records';
import { useRead } from '@/state/read';
import { Card } from '@/ui/Card';
import { RecordRow } from './RecordRow';

export function DayRecords({ date }: { date: LocalDate }): ReactElement | null {
  const records = useRead(readRecordsIn, { from: date, to: date });
  if (!records?.length) return null;
  return (
    <Card list title="Records">
      {records.map((record) => (
        <RecordRow key={record.id} record={record} />
      ))}
    </Card>
  );
}
