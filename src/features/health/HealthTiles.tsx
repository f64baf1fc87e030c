import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { HEALTH_WORDING } from '@/core/health';
import type { Formats, Instant, LocalDate } from '@/core/time';
import { readDayOfHealth } from '@/data/health';
import { useMoment } from '@/state/moment';
import { useRead } from '@/state/read';
import { useNavigator } from '@/state/routes';
import { Button } from '@/ui/Button';
import { useFormats } from '@/ui/formats';
import { Row } from '@/ui/Row';
import { SectionHeader } from '@/ui/SectionHeader';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { Tile } from '@/ui/Tile';
import { updatedText } from './status';

const ICONS = { steps: Footprints, activeMin: Timer, restingHr: Heart, sleepHours: Moon };
type TileMetric = keyof typeof ICONS;

function figureOf(metric: TileMetric, value: number, formats: Formats): { value: string; unit: string }[] {
  if (metric !== 'sleepHours')
    return [{ value: formats.number(value, 0), unit: HEALTH_WORDING[metric].unit }];
  const minutes = Math.round(value * 60);
  const parts = [
    { value: String(Math.floor(minutes / 60)), unit: 'h' },
    { value: String(minutes % 60), unit: 'min' },
  ];
  return minutes < 60 ? parts.slice(1) : parts;
}

function Updated({ at }: { at: Instant }): ReactElement {
  return <Text variant="secondary">{updatedText(at, useMoment(), useFormats())}</Text>;
}

export function HealthTiles({ date }: { date: LocalDate }): ReactElement | null {
  const health = useRead(readDayOfHealth, date);
  const formats = useFormats();
  const navigator = useNavigator();
  if (!health) return null;
  const { day, link, isConnected } = health;

  const tile = (metric: TileMetric): ReactElement => {
    const value = day?.[metric] ?? null;
    const noFigure = isConnected ? 'No data' : 'Not connected';
    return (
      <Tile
        icon={ICONS[metric]}
        label={HEALTH_WORDING[metric].label}
        figure={value === null ? noFigure : figureOf(metric, value, formats)}
      />
    );
  };
  const settingsButton = (label: string): ReactElement => (
    <Button
      label={label}
      spokenLabel={`${label}: health data`}
      variant="plain"
      onPress={() => navigator.navigate('HealthSettings')}
    />
  );
  const aside = (): ReactElement | null => {
    if (!isConnected) return settingsButton('Set up');
    if (link.problem) return settingsButton('Not updating');
    return link.lastReadAt === null ? null : <Updated at={link.lastReadAt} />;
  };

  return (
    <Stack gap="cards" role="region" aria-label="Health">
      <SectionHeader title="Health" aside={aside()} />
      <Row equal gap="cards">
        {tile('steps')}
        {tile('activeMin')}
      </Row>
      <Row equal gap="cards">
        {tile('restingHr')}
        {tile('sleepHours')}
      </Row>
    </Stack>
  );
}
