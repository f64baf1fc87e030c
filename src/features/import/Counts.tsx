import type { ReactElement } from 'react';
import type { LocalDate } from '@/core/time';
import { countOf } from '@/core/wording';
import { useFormats } from '@/ui/formats';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

/** Numbers of days under their labels. Zeros are left out. */
export function Counts({ days }: { days: Record<string, number> }): ReactElement {
  return (
    <>
      {Object.entries(days).map(
        ([label, count]) =>
          count > 0 && (
            <Row key={label} spread accessible>
              <Text>{label}</Text>
              <Text variant="row">{countOf(count, 'day')}</Text>
            </Row>
          ),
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
