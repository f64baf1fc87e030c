import { useState, type ReactElement } from 'react';
import { periodUnitFor } from '@/core/charts';
import { SCALES, SCORE_KEYS, type ScoreKey } from '@/core/check-ins';
import { coverageText, type Figures } from '@/core/figures';
import { joinDetails } from '@/core/wording';
import { Card } from '@/ui/Card';
import { Chips } from '@/ui/Chips';
import { useFormats } from '@/ui/formats';
import { Text } from '@/ui/Text';
import { ScoreChart } from './ScoreChart';

const SCORES = SCORE_KEYS.map((key) => ({ value: key, label: SCALES[key].name }));

export function ScoreCard({ figures: { scores, range } }: { figures: Figures }): ReactElement {
  const formats = useFormats();
  const [key, setKey] = useState<ScoreKey>('pain');
  const { name, zeroMeans, tenMeans } = SCALES[key];
  const { values, mean, comparison } = scores[key];
  const unit = periodUnitFor(range);
  const reading =
    unit === 'day'
      ? 'A gap is a day with no answer.'
      : `Each dot is a ${unit}’s mean, and its stroke runs from lowest to highest.`;
  return (
    <Card
      title={name}
      aside={joinDetails(
        mean !== null && `Mean ${formats.number(mean, 1)}`,
        coverageText(values.length, range),
      )}
    >
      <ScoreChart name={name} values={values} range={range} />
      <Text variant="caption">{`0 = ${zeroMeans}, 10 = ${tenMeans}. ${reading}`}</Text>
      {comparison && (
        <Text variant="secondary">{`First week ${formats.number(comparison.first.mean, 1)}, last week ${formats.number(comparison.last.mean, 1)}`}</Text>
      )}
      <Chips label="Score shown" hideLabel options={SCORES} value={key} onChange={setKey} />
    </Card>
  );
}
