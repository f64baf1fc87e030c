import { useState, type ReactElement } from 'react';
import { placeName, regionName, shadeOf, type Region } from '@/core/body';
import type { Figures } from '@/core/figures';
import { countOf, joinDetails } from '@/core/wording';
import { BodyPair } from '@/ui/BodyPair';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { ScoreChart } from './ScoreChart';

export function HeatCard({ figures: { heat, checkInDays, range } }: { figures: Figures }): ReactElement {
  const formats = useFormats();
  const [opened, setOpened] = useState<Region | null>(null);
  const detail = heat.find(({ region }) => region === opened);
  // A region whose mean is 0 gets no fill.
  const marks = heat.filter(({ mean }) => mean !== 0).map((area) => ({ ...area, intensity: shadeOf(area) }));
  return (
    <Card title="Where it hurt" aside="Mean intensity">
      {heat.length === 0 ? (
        <Text variant="secondary">No areas were marked in these days.</Text>
      ) : (
        <BodyPair marks={marks} height={270} onPressRegion={setOpened} />
      )}
      {heat.map(({ region, views, mean, peak, daysMarked }) => (
        <ListRow
          key={region}
          title={placeName(region, ...views)}
          detail={joinDetails(
            mean !== null && `Mean ${formats.number(mean, 1)}, peak ${peak}`,
            `${daysMarked} of ${countOf(checkInDays, 'day')}`,
          )}
          onPress={() => setOpened(region)}
        />
      ))}
      {detail && (
        <Sheet
          title={regionName(detail.region)}
          subtitle={`10 = worst. Last marked ${formats.fullDate(detail.lastDate)}`}
          onClose={() => setOpened(null)}
        >
          <ScoreChart name={regionName(detail.region)} values={detail.line} range={range} />
        </Sheet>
      )}
    </Card>
  );
}
