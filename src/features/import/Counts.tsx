import type { ReactElement } from 'react';
import type { LocalDate } from '@/core/time';
import { countOf } from '@/core/wording';
import { CountRow } from '@/ui/CountRow';
import { useFormats } from '@/ui/formats';
import { Text } from '@/ui/Text';

/** Numbers of days under their labels. Zeros are left out. */
export function Counts({ days }: { days: Record<string, number> }): ReactElement {
  return (
    <>
      {Object.entries(days).map(
        ([label, count]) => count > 0 && <CountRow key={label} label={label} count={countOf(count, 'day')} />,
      )}
    </>
  );
}

/** With years, so that a misread date shows. The days are in order. */
export function DateSpan({ days }: { days: readonly { date: LocalDate }[] }): ReactElement | null {
  const formats = useFormats();
  const ends = new Set([days[0], days.at(-1)].flatMap((day) => (day ? formats.fullDate(day.date) : [])));
  return ends.size > 0 ? <Text variant="secondary">{[...ends].join(' – ')}</Text> : null;
}
