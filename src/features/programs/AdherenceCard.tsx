import type { ReactElement, ReactNode } from 'react';
import { countsText, percentOf, percentText } from '@/core/adherence';
import type { SessionTally } from '@/core/exercises';
import { joinDetails } from '@/core/wording';
import { Card } from '@/ui/Card';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

const PARTS = [
  ['done', 'done'],
  ['partial', 'partial'],
  ['skipped', 'skipped'],
  ['noEntry', 'with no entry'],
  ['moved', 'moved'],
  ['extra', 'outside the schedule'],
] as const;

interface AdherenceCardProps {
  tally: SessionTally;
  /** The days counted, in words. */
  period: string;
  /** Further lines, under the counts. */
  children?: ReactNode;
}

export function AdherenceCard({ tally, period, children }: AdherenceCardProps): ReactElement {
  const percent = percentOf(tally);
  const parts = joinDetails(...PARTS.map(([part, words]) => tally[part] > 0 && `${tally[part]} ${words}`));
  return (
    <Card title="Sessions done" aside={period}>
      <Row style={{ alignItems: 'baseline' }}>
        <Text variant="figure">{percentText(tally)}</Text>
        <Text variant="secondary">{percent === null ? 'Nothing to count yet' : countsText(tally)}</Text>
      </Row>
      {percent !== null && <ProgressBar label="Sessions done" value={percent / 100} />}
      {parts ? (
        <Text variant="secondary">{tally.partial > 0 ? `${parts}. Partial counts as half.` : parts}</Text>
      ) : null}
      {children}
    </Card>
  );
}
