import { useMemo, useState, type ReactElement } from 'react';
import { placeName, regionName, shadeOf, type Region, type RegionHeat } from '@/core/body';
import type { Figures } from '@/core/figures';
import type { DateRange, Formats } from '@/core/time';
import { countOf, joinDetails } from '@/core/wording';
import { BodyPair } from '@/ui/BodyPair';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { usePaged } from '@/ui/paged';
import { ScorePin } from '@/ui/ScorePin';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { scoreChart } from './chart/charts';
import { ChartView } from './chart/ChartView';
import { useOpenDay } from './open-day';
import { dotsInWords } from './wording';

const REGIONS_AT_FIRST = 4;

function strengthText({ mean, peak }: RegionHeat, formats: Formats): string {
  return mean === null ? 'Not rated' : `Mean ${formats.number(mean, 1)}, peak ${peak}`;
}

function RegionSheet(props: { heat: RegionHeat; range: DateRange; onClose(): void }): ReactElement {
  const { heat, range, onClose } = props;
  const formats = useFormats();
  const openDay = useOpenDay();
  const name = regionName(heat.region);
  const chart = useMemo(
    () => scoreChart({ name, color: 'pain', values: heat.line }, range, formats),
    [name, heat, range, formats],
  );
  return (
    <Sheet
      title={name}
      subtitle={`${joinDetails(strengthText(heat, formats), heat.kinds.join(', '))}\nLast marked ${formats.fullDate(heat.lastDate)}`}
      onClose={onClose}
    >
      <ChartView
        chart={chart}
        height={140}
        caption={`10 = worst. ${dotsInWords(range, 'A day with no mark is not a day without pain.')}`}
        onOpenDay={(date) => {
          onClose();
          openDay(date);
        }}
      />
    </Sheet>
  );
}

export function HeatCard({ figures }: { figures: Figures }): ReactElement {
  const { heat, checkInDays, otherRegions, range } = figures;
  const formats = useFormats();
  const [opened, setOpened] = useState<Region | null>(null);
  const { shown, more } = usePaged(heat, REGIONS_AT_FIRST);
  const detail = heat.find(({ region }) => region === opened);
  // A region whose mean is 0 gets no fill.
  const marks = heat.map((area) => ({ ...area, intensity: area.mean === 0 ? 0 : shadeOf(area) }));
  return (
    <Card title="Where it hurt" aside="Mean intensity">
      {heat.length > 0 && <BodyPair marks={marks} height={250} onPressRegion={setOpened} />}
      {heat.length + otherRegions === 0 && (
        <Text variant="secondary">No areas were marked in these days.</Text>
      )}
      {shown.map((area) => (
        <ListRow
          key={area.region}
          leading={area.mean !== null && <ScorePin score={shadeOf(area) ?? 0} />}
          title={placeName(area.region, ...area.views)}
          detail={joinDetails(
            strengthText(area, formats),
            `${area.daysMarked} of ${countOf(checkInDays, 'day')}`,
          )}
          onPress={() => setOpened(area.region)}
        />
      ))}
      {more}
      {otherRegions > 0 && (
        <Text variant="secondary">{`Left out: ${countOf(otherRegions, 'marked area')} outside this condition.`}</Text>
      )}
      {detail && <RegionSheet heat={detail} range={range} onClose={() => setOpened(null)} />}
    </Card>
  );
}
