import { useState, type ReactElement } from 'react';
import { measureTitle, valueInWords, type Measure, type MeasureSeries } from '@/core/progress';
import type { LocalDate } from '@/core/time';
import { joinDetails } from '@/core/wording';
import { useToday } from '@/state/moment';
import { useNavigator } from '@/state/routes';
import { Button } from '@/ui/Button';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { MeasureSheet } from './MeasureSheet';
import { ProgressSection } from './ProgressSection';
import { ReadingSheet } from './ReadingSheet';
import { GOAL_ENDS, KIND_WORDS } from './wording';

interface MeasuresCardProps {
  kind: Measure['kind'];
  /** Each with its latest reading, if it has one. */
  series: MeasureSeries[];
  /** The day that a new reading is for. */
  date: LocalDate;
}

export function MeasuresCard({ kind, series, date }: MeasuresCardProps): ReactElement {
  const navigator = useNavigator();
  const formats = useFormats();
  const today = useToday();
  const [isAdding, setAdding] = useState(false);
  const [logging, setLogging] = useState<Measure | null>(null);
  const { plural, entry, verb, examples } = KIND_WORDS[kind];
  return (
    <>
      <ProgressSection
        title={plural}
        noun={kind}
        note={series.length === 0 ? examples : kind === 'goal' && GOAL_ENDS}
        onAdd={() => setAdding(true)}
      >
        {series.map(({ measure, readings: [latest] }) => (
          <ListRow
            key={measure.id}
            title={measureTitle(measure)}
            detail={
              latest
                ? joinDetails(
                    valueInWords(measure, latest.value, formats),
                    formats.relativeDay(latest.date, today),
                  )
                : `No ${entry} yet`
            }
            onPress={() => navigator.navigate('Measure', { id: measure.id })}
            trailing={
              <Button
                label={verb}
                spokenLabel={`${verb} ${measureTitle(measure)}`}
                onPress={() => setLogging(measure)}
              />
            }
          />
        ))}
      </ProgressSection>
      {isAdding && <MeasureSheet measure={{ kind }} onClose={() => setAdding(false)} />}
      {logging && <ReadingSheet measure={logging} reading={{ date }} onClose={() => setLogging(null)} />}
    </>
  );
}
