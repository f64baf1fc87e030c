import { REGIONS, regionName, sideOf } from '../../body';
import { timeSinceStart, type Condition } from '../../conditions';
import { coverageText } from '../../figures';
import type { DateRange, Formats } from '../../time';
import { countOf, listInWords } from '../../wording';
import { coveredConditions, type Draft } from '../content';
import {
  continued,
  gap,
  heading,
  paragraph,
  sideBySide,
  stack,
  titled,
  type Block,
  type Section,
} from '../layout/blocks';
import { markup } from '../layout/markup';
import { linesOf, textMarkup, widthOf, type Text } from '../layout/text';

const KIND_OF_DOCUMENT = 'Patient-recorded summary';
const ASIDE_WIDTH = 150;
const CONDITION = { size: 11.5, lineHeight: 16 };
const BOX = { across: 9, down: 5, below: 2, labelWidth: 88 };

/** "13 Apr – 26 Apr 2026" */
export function rangeWithYear({ from, to }: DateRange, formats: Formats): string {
  if (from === to) return formats.fullDate(to);
  return `${(from.slice(0, 4) === to.slice(0, 4) ? formats.day : formats.fullDate)(from)} – ${formats.fullDate(to)}`;
}

function nameLine({ profile, includes, formats, width }: Draft): Block {
  const name = (includes('identity') && profile.name) || 'Recovery report';
  const born = includes('identity') && profile.birthDate ? `born ${formats.fullDate(profile.birthDate)}` : '';
  const room = width - ASIDE_WIDTH;
  const fitsLarge = widthOf({ bold: name }, 20) + widthOf(born) + 6 <= room;
  const [size, lineHeight] = fitsLarge ? [20, 24] : [12, 16];
  const lines = fitsLarge ? 1 : linesOf({ bold: `${name} ${born}` }, room, size);
  return {
    height: lines * lineHeight + 2,
    markup: markup`<div class="columns" style="align-items:baseline"><h1 style="width:${room}pt"><span style="font-size:${size}pt;line-height:${lineHeight}pt;margin-right:3pt">${textMarkup({ bold: name })}</span> ${born}</h1><div class="aside">${KIND_OF_DOCUMENT}</div></div>`,
  };
}

/** "LEFT knee and calf". The side is in capitals, as on a consent form. */
function siteOf({ side, regions }: Condition): string | null {
  const marked = REGIONS.filter((region) => regions.includes(region));
  const sides = new Set(side ? [side] : marked.map(sideOf));
  const sideWord = [...sides].filter(Boolean).join(' and ').toUpperCase();
  const isOneSite =
    sides.size === 1 && marked.length <= 2 && marked.every((region) => sides.has(sideOf(region)));
  if (marked.length === 0 || !isOneSite)
    return sideWord ? `${sideWord} ${side === 'both' ? 'sides' : 'side'}` : null;
  const parts = listInWords(marked.map((region) => regionName(region).replace(/^(Left|Right) /, '')));
  return `${sideWord} ${parts}`.trim();
}

function conditionLine(condition: Condition, { figures: { range, today }, formats, width }: Draft): Block {
  const { title, startDate, endDate } = condition;
  const site = siteOf(condition);
  const elapsed = timeSinceStart(condition, range.to);
  const text: Text = [
    ...(site ? [{ bold: site }, ', ', { quoted: title }] : [{ bold: title }]),
    elapsed && ' · ',
    elapsed && { bold: elapsed },
    startDate && ` (${formats.fullDate(startDate)})`,
    elapsed && range.to < today && ` on ${formats.day(range.to)}`,
    endDate && ` · ended ${formats.fullDate(endDate)}`,
  ];
  return {
    height: linesOf(text, width, CONDITION.size) * CONDITION.lineHeight + 1,
    markup: markup`<p style="font-size:${CONDITION.size}pt;line-height:${CONDITION.lineHeight}pt">${textMarkup(text)}</p>`,
  };
}

/** Who, which side, how long since the start, and the days that the report covers. */
export function headerSection(draft: Draft): Section {
  const { figures, formats, width, includes } = draft;
  const flares = figures.flareDates.length;
  const period = paragraph(
    [
      { bold: rangeWithYear(figures.range, formats) },
      draft.isSinceAppointment && includes('records') && ', since last appointment',
      (includes('symptoms') || includes('bodyMap')) &&
        ` · check-ins on ${coverageText(figures.checkInDays, figures.range)}`,
      includes('symptoms') && flares > 0 && ` · ${countOf(flares, 'flare day')}`,
    ],
    width,
  );
  return {
    rows: coveredConditions(figures.condition, draft.conditions).map((condition) =>
      conditionLine(condition, draft),
    ),
    frame: (rows, isContinued) =>
      isContinued
        ? titled('Conditions', null, rows, width).frame(rows, true)
        : stack(nameLine(draft), ...rows, period, gap(5)),
  };
}

export function questionsSection({ questions, width }: Draft): Section | null {
  if (questions.length === 0) return null;
  const listWidth = width - 2 * BOX.across - 2 - BOX.labelWidth;
  return {
    rows: questions.map((question, index) =>
      paragraph([questions.length > 1 && `${index + 1}. `, { quoted: question }], listWidth),
    ),
    frame: (rows, isContinued) => {
      const inside = sideBySide(
        [heading(continued('Wants to ask', isContinued), null, BOX.labelWidth), BOX.labelWidth],
        [stack(...rows), listWidth],
      );
      return {
        height: inside.height + 2 * BOX.down + 2 + BOX.below,
        markup: markup`<div class="box" style="padding:${BOX.down}pt ${BOX.across}pt;margin-bottom:${BOX.below}pt">${inside.markup}</div>`,
      };
    },
  };
}
