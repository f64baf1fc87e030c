import { safeFileName, type OutgoingFile } from '../storage';
import { addDays, type Instant, type LocalDate } from '../time';
import type { CareRecord } from './model';

/** 18 characters of up to 4 bytes each fit a line's 75 bytes, in any script. */
const CHARACTERS_PER_FOLD = 18;

const utcStamp = (instant: Instant): string => new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');
const dayStamp = (date: LocalDate): string => date.replaceAll('-', '');

function textLine(name: string, text: string): string {
  const escaped = text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');
  const line = `${name}:${escaped}`;
  if (new TextEncoder().encode(line).length <= 75) return line;
  return (line.match(new RegExp(`.{1,${CHARACTERS_PER_FOLD}}`, 'gsu')) ?? []).join('\r\n ');
}

/** An iCalendar event. Notes are left out, because calendars are often shared. */
export function calendarFile(record: CareRecord, now: Instant): OutgoingFile {
  const when = record.time
    ? [`DTSTART:${utcStamp(record.at)}`, 'DURATION:PT1H']
    : [
        `DTSTART;VALUE=DATE:${dayStamp(record.date)}`,
        `DTEND;VALUE=DATE:${dayStamp(addDays(record.date, 1))}`,
      ];
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Injury Recovery Tracker//EN',
    'BEGIN:VEVENT',
    textLine('UID', record.id),
    `DTSTAMP:${utcStamp(now)}`,
    ...when,
    textLine('SUMMARY', record.title),
    ...(record.place ? [textLine('LOCATION', record.place)] : []),
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ];
  return {
    name: safeFileName(record.title, 'ics'),
    mime: 'text/calendar',
    bytes: new TextEncoder().encode(lines.join('\r\n')),
  };
}
