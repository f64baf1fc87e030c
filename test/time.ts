import { createFormats, instantAt, momentAt } from '@/core/time';

export const LONDON = 'Europe/London';
export const british = createFormats({ tag: 'en-GB', hour12: false, firstWeekday: 1 });

/** The instant of a wall time written as "2026-03-02 08:00". */
export const at = (written: string, zone = LONDON) =>
  instantAt(written.slice(0, 10), written.slice(11), zone);

export const momentOn = (written: string, zone = LONDON) => momentAt(at(written, zone), zone);

export function testClock(written = '2026-03-02 09:00', startZone = LONDON) {
  let zone = startZone;
  let now = at(written, zone);
  return {
    now: () => now,
    zone: () => zone,
    set(time: string, newZone = zone) {
      zone = newZone;
      now = at(time, zone);
    },
    advance(ms: number) {
      now += ms;
    },
  };
}
