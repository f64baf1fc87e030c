import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { coversDate, type ProgramPause } from '@/core/exercises';
import type { Formats } from '@/core/time';
import { joinDetails } from '@/core/wording';
import { endPause } from '@/data/exercises';
import { useToday } from '@/state/moment';
import { useSave } from '@/state/save';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';

function datesText({ from, until }: ProgramPause, formats: Formats): string {
  return until ? formats.range({ from, to: until }) : `From ${formats.day(from)}`;
}

export function PausedBanner({ pauses }: { pauses: ProgramPause[] }): ReactElement | null {
  const save = useSave();
  const today = useToday();
  const formats = useFormats();
  const current = pauses.filter((pause) => coversDate(pause, today));
  const [first] = current;
  if (!first) return null;
  const resume = (): Promise<unknown> =>
    save(
      async (tx) => {
        for (const pause of current) await endPause(tx, pause);
      },
      { toast: 'Resumed from today' },
    );
  return (
    <Banner
      icon={Pause}
      title="Paused"
      message={joinDetails(datesText(first, formats), first.reason)}
      action={{ label: 'Resume today', onPress: resume }}
    />
  );
}

export function PausesCard({
  pauses,
  onEdit,
}: {
  pauses: ProgramPause[];
  onEdit(pause: ProgramPause): void;
}): ReactElement | null {
  const formats = useFormats();
  if (pauses.length === 0) return null;
  return (
    <Card title="Pauses" list>
      {pauses.toReversed().map((pause) => (
        <ListRow
          key={pause.id}
          title={datesText(pause, formats)}
          detail={pause.reason}
          onPress={() => onEdit(pause)}
        />
      ))}
    </Card>
  );
}
