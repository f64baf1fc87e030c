import { heightOf, paragraph, stack, type Block, type Section } from './blocks';
import { linesOf } from './text';

export interface Outline {
  /** What a reader must find on page 1. Long lists are cut short there and go on later. */
  summary: Section[];
  /** Joins the summary before its section number `before`, if that leaves no row out. Otherwise it opens the detail. */
  ifRoom: { section: Section; before: number } | null;
  detail: Section[];
}

export interface Room {
  width: number;
  /** Heights above the footer, in points. */
  firstPage: number;
  laterPages: number;
}

/** The rows of a section from one of them on. */
interface Remainder {
  section: Section;
  from: number;
}

const MOST_NAMED = 6;

const whole = (section: Section): Block => section.frame(section.rows, false);

function opening(section: Section, rows: number, width: number): Block {
  const shown = section.frame(section.rows.slice(0, rows), false);
  const left = section.rows.slice(rows);
  if (left.length === 0) return shown;
  const count = { bold: `${left.length} more on the following pages` };
  const names = left.slice(0, MOST_NAMED).flatMap(({ name }) => name ?? []);
  const named = [count, ': ', { quoted: names.join(', ') }];
  return stack(
    shown,
    paragraph(names.length === left.length && linesOf(named, width) === 1 ? named : count, width),
  );
}

/** Sections take a row each in turn, so that thirty exercises cannot push the medicines off page 1. */
function shareFirstPage(sections: Section[], { firstPage, width }: Room): Remainder[] {
  const shares = sections.map((section) => ({ section, from: 0, height: opening(section, 0, width).height }));
  for (let growing = shares; growing.length > 0;) {
    growing = growing.filter((share) => {
      if (share.from === share.section.rows.length) return false;
      const { height } = opening(share.section, share.from + 1, width);
      const others = shares.reduce((total, other) => (other === share ? total : total + other.height), 0);
      if (others + height > firstPage) return false;
      Object.assign(share, { from: share.from + 1, height });
      return true;
    });
  }
  return shares;
}

/** A section that does not fit breaks between rows, but never leaves a scrap of itself at the foot of a page. */
const SMALLEST_OPENING = 90;
/** One this short moves to the next page whole. */
const TALLEST_KEPT_WHOLE = 280;

function flow(remainders: Remainder[], pageHeight: number): Block[][] {
  const pages: Block[][] = [];
  let page: Block[] = [];
  for (const { section, from: first } of remainders) {
    for (let from = first; from < section.rows.length;) {
      let room = pageHeight - heightOf(page) - section.frame([], from > 0).height;
      const fitting: Block[] = [];
      for (const row of section.rows.slice(from)) {
        room -= row.height;
        if (room < 0 && page.length + fitting.length > 0) break;
        fitting.push(row);
      }
      const isLast = from + fitting.length === section.rows.length;
      const isWorthBreaking =
        heightOf(fitting) >= SMALLEST_OPENING && heightOf(section.rows.slice(from)) > TALLEST_KEPT_WHOLE;
      if (isLast || page.length === 0 || isWorthBreaking) {
        page.push(section.frame(fitting, from > 0));
        from += fitting.length;
      }
      if (isLast) continue;
      pages.push(page);
      page = [];
    }
  }
  return page.length > 0 ? [...pages, page] : pages;
}

/** The blocks of each page. No page is empty. */
export function paginate({ summary, ifRoom, detail }: Outline, room: Room): Block[][] {
  const fitsFirstPage = (sections: Section[]): boolean =>
    heightOf(sections.flatMap((section) => [section.frame([], false), ...section.rows])) <= room.firstPage;
  const fromStart = (section: Section): Remainder => ({ section, from: 0 });

  const extra = ifRoom ? [ifRoom.section] : [];
  const fuller = [
    ...summary.slice(0, ifRoom?.before),
    ...extra,
    ...summary.slice(ifRoom?.before ?? summary.length),
  ];
  if (fitsFirstPage([...fuller, ...detail])) return [[...fuller, ...detail].map(whole)];
  if (fitsFirstPage(fuller)) return [fuller.map(whole), ...flow(detail.map(fromStart), room.laterPages)];

  const later = [...extra, ...detail].map(fromStart);
  if (fitsFirstPage(summary)) return [summary.map(whole), ...flow(later, room.laterPages)];

  const briefs = summary.map((section) => section.brief ?? section);
  const shares = fitsFirstPage(briefs)
    ? briefs.map((section) => ({ section, from: section.rows.length }))
    : shareFirstPage(briefs, room);
  const rest = summary.flatMap((section, index) =>
    section.brief ? fromStart(section) : (shares[index] ?? []),
  );
  return [
    shares.map(({ section, from }) => opening(section, from, room.width)),
    ...flow([...rest, ...later], room.laterPages),
  ];
}
