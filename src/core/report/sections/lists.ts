import { RECORD_KIND_NAMES } from '../../records';
import type { Draft } from '../content';
import { paragraph, table, titled, type Section } from '../layout/blocks';
import type { Text } from '../layout/text';
import { flagKey, hasPainChart, oneLinePerDate } from './pain';

const DATE_WIDTH = 80;

function datedList(title: string, rows: Text[][], { width }: Draft): Section | null {
  return rows.length > 0 ? table({ title, columns: [{ width: DATE_WIDTH }, {}], rows }, width) : null;
}

/** Plan and dose changes, pauses, milestones and flares, unless the key on page 1 holds them all. */
export function eventsSection(draft: Draft): Section | null {
  if (hasPainChart(draft) && flagKey(draft)) return null;
  const rows = draft.flags.flatMap(({ number, markers }) =>
    oneLinePerDate(markers).map(({ date, text }): Text[] => [
      draft.formats.fullDate(date),
      [hasPainChart(draft) && { bold: `${number}\u00a0 ` }, text],
    ]),
  );
  return datedList('Changes and events', rows, draft);
}

export function recordsSection(draft: Draft): Section {
  const rows = draft.records.map(({ date, kind, title, place, notes }): Text[] => [
    draft.formats.fullDate(date),
    [
      { bold: title },
      ` · ${RECORD_KIND_NAMES[kind].one}`,
      place && ' · ',
      place,
      ...(draft.includes('notes') && notes ? ['\n', { quoted: notes }] : []),
    ],
  ]);
  return (
    datedList('Records', rows, draft) ??
    titled('Records', null, [paragraph('No records were entered for this period.', draft.width)], draft.width)
  );
}

export function notesSection(draft: Draft): Section | null {
  const rows = draft.notes
    .filter(({ medicine }) => draft.includes(medicine ? 'medications' : 'symptoms'))
    .map(({ date, medicine, text }): Text[] => [
      draft.formats.fullDate(date),
      [...(medicine ? [{ bold: medicine }, ' '] : []), { quoted: text }],
    ]);
  return datedList('Notes, as written', rows, draft);
}
