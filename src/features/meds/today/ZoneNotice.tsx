import Globe from 'lucide-react-native/icons/globe';
import { useEffect, type ReactElement } from 'react';
import type { ZoneChoice } from '@/core/medications';
import { instantAt, placeOfZone, wallClockAt, type Formats, type Moment } from '@/core/time';
import { listInWords } from '@/core/wording';
import { chooseDoseClock, lastDoseZone, type DoseDay } from '@/data/medications';
import { useSave } from '@/state/save';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { useFormats } from '@/ui/formats';

/** "On London time, a 20:00 dose falls at 15:00 here." */
function exampleOf({ homeZone, exampleTime }: ZoneChoice, { today, zone }: Moment, formats: Formats): string {
  const here = wallClockAt(instantAt(today, exampleTime, homeZone), zone).time;
  return `On ${placeOfZone(homeZone)} time, the ${formats.time(exampleTime)} dose falls at ${formats.time(here)} here.`;
}

/** After travel, asks once which clock the doses follow. Both answers look alike: the app recommends neither. */
export function ZoneNotice({ day }: { day: DoseDay }): ReactElement | null {
  const formats = useFormats();
  const save = useSave();
  const { zoneChoice: choice, lastZone, moment } = day;

  const isSettledElsewhere = choice === null && lastZone !== moment.zone;
  useEffect(() => {
    if (isSettledElsewhere) void save((tx) => lastDoseZone.write(tx, tx.moment.zone));
  }, [isSettledElsewhere, save]);

  if (!choice) return null;
  const [here, home] = [placeOfZone(moment.zone), placeOfZone(choice.homeZone)];
  const names = listInWords(choice.plans.map(({ medication }) => medication.name));
  const following = choice.plans[0]?.medication.homeZone ? home : here;
  const choose = (clock: 'local' | 'home', place: string): void =>
    void save((tx) => chooseDoseClock(tx, choice, clock), { toast: `Doses follow ${place} time` });

  return (
    <Banner
      icon={Globe}
      title="Your time zone has changed"
      message={`Doses of ${names} are on ${following} time. ${exampleOf(choice, moment, formats)}`}
    >
      <Button grow label={`Use ${here} time`} variant="card" onPress={() => choose('local', here)} />
      <Button grow label={`Use ${home} time`} variant="card" onPress={() => choose('home', home)} />
    </Banner>
  );
}
