import type { ReactElement } from 'react';
import { changeText, SCALES, SCORE_KEYS } from '@/core/check-ins';
import { TOO_FEW_TO_COMPARE, type Figures } from '@/core/figures';
import { doseCountsIn } from '@/core/medications';
import { capitalised, countOf, listInWords } from '@/core/wording';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { Table } from '@/ui/Table';
import { Text } from '@/ui/Text';

function cell(figure: string, detail?: string): ReactElement {
  return (
    <>
      <Text variant="row">{figure}</Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </>
  );
}

/** First week beside last week, as plain numbers. It needs a range that holds both. */
export function ComparisonCard({
  figures: { weeks, scores, doses },
}: {
  figures: Figures;
}): ReactElement | null {
  const formats = useFormats();
  const answered = SCORE_KEYS.filter((key) => scores[key].mean !== null);
  if (!weeks || answered.length === 0) return null;
  const write = (score: number): string => formats.number(score, 1);

  const rows = answered.flatMap((key) => {
    const { comparison } = scores[key];
    if (!comparison) return [];
    const { first, last } = comparison;
    const name = cell(SCALES[key].name, capitalised(changeText(key, first.mean, last.mean, write)));
    const means = [first, last].map(({ mean, days }) => cell(write(mean), countOf(days, 'day')));
    return { key: String(key), cells: [name, ...means] };
  });
  if (doses.total.asNeeded > 0) {
    const counts = [weeks.first, weeks.last].map((week) => cell(String(doseCountsIn(doses, week).asNeeded)));
    rows.push({ key: 'asNeeded', cells: [cell('As-needed doses', 'Number logged'), ...counts] });
  }
  const tooFew = answered
    .filter((key) => !scores[key].comparison)
    .map((key) => SCALES[key].name.toLowerCase());
  const isOneYear = weeks.first.from.slice(0, 4) === weeks.last.to.slice(0, 4);
  const head = (from: string): string =>
    `Week from\n${isOneYear ? formats.day(from) : formats.fullDate(from)}`;

  return (
    <Card title="First and last week" aside="Means">
      {rows.length > 0 && (
        <Table
          label="First and last week"
          columns={[
            { head: 'Logged', share: 2 },
            { head: head(weeks.first.from), share: 1 },
            { head: head(weeks.last.from), share: 1 },
          ]}
          rows={rows}
        />
      )}
      {tooFew.length > 0 && (
        <Text variant="secondary">{`${capitalised(listInWords(tooFew))}: ${TOO_FEW_TO_COMPARE}.`}</Text>
      )}
    </Card>
  );
}
