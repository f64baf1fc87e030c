import { safeFileName } from '../storage';
import { placeOfZone, wallClockAt, type Formats, type Moment } from '../time';
import type { Attachment, AttachmentType, CareRecord } from './model';

/** "Tomorrow 10:30", or for a record kept in another zone "Tomorrow 10:00 London time". */
export function whenInWords(
  record: CareRecord,
  { today, zone }: Pick<Moment, 'today' | 'zone'>,
  formats: Formats,
): string {
  const day = formats.relativeDay(record.date, today);
  if (!record.time) return day;
  const here = wallClockAt(record.at, zone);
  const isElsewhere = here.date !== record.date || here.time !== record.time;
  return `${day} ${formats.time(record.time)}${isElsewhere && record.zone !== zone ? ` ${placeOfZone(record.zone)} time` : ''}`;
}

export const EXTENSIONS: Record<AttachmentType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
  'application/pdf': 'pdf',
};

/** Ends in the extension of what the file really is, since Android names HEIC photos `.jpeg`. */
export function attachmentFileName({ name, mime }: Pick<Attachment, 'name' | 'mime'>): string {
  return safeFileName(name.replace(/\.\w{2,4}$/, ''), EXTENSIONS[mime]);
}
