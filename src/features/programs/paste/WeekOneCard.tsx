import type { ReactElement } from 'react';
import { WEEKS_PROMPT } from '@/core/handout';
import type { LocalDate } from '@/core/time';
import { readConditions } from '@/data/conditions';
import { useToday } from '@/state/moment';
import { useRead } from '@/state/read';
import { Card } from '@/ui/Card';
import { Chips } from '@/ui/Chips';
import { DateField } from '@/ui/DateField';
import { useFormats } from '@/ui/formats';

interface WeekOneCardProps {
  start: LocalDate;
  value: LocalDate | null;
  isInsistent: boolean;
  onChange(date: LocalDate): void;
}

export function WeekOneCard({ start, value, isInsistent, onChange }: WeekOneCardProps): ReactElement {
  const formats = useFormats();
  const today = useToday();
  const onsets = (useRead(readConditions) ?? []).flatMap(({ title, startDate, endDate }) =>
    startDate && !endDate ? [[startDate, `${formats.day(startDate)}: ${title}`] as const] : [],
  );
  const labels = new Map([[start, start === today ? 'Today' : formats.day(start)], ...onsets]);
  return (
    <Card title="The text counts in weeks">
      <Chips
        label={WEEKS_PROMPT}
        options={[...labels].map(([date, label]) => ({ value: date, label }))}
        value={value}
        onChange={onChange}
        error={isInsistent && !value ? 'Choose the day.' : undefined}
      />
      <DateField label="Or another day" value={value} onChange={onChange} />
    </Card>
  );
}
