import type { SessionReason, SessionResult } from './rows';
import { fallsOn, lastDayOfTargetWeek } from './schedule';
import type { Rule, Timeline } from './timeline';

/** A session moves, and a weekly target looks back, at most this many days. */
export const WEEK_REACH = 6;

/** What counting needs of an entry, with its dates as day numbers. */
export interface Mark {
  day: number;
  round: number | null;
  movedTo: number | null;
  result: SessionResult | null;
  painDuring: number | null;
  reason: SessionReason | null;
  /** It answered a slot of a version that was replaced later that day. */
  keepsSlot: boolean;
}

export type Outcome = SessionResult | 'noEntry' | 'extra' | 'moved';
export type Book = (day: number, outcome: Outcome, count: number) => void;

interface TargetWeek {
  /** By round: the weekly target added up over the active days, so a full week holds seven times the target. */
  targetDays: number[];
  logged: number[];
  skipped: number[];
}

function raise(counts: number[], round: number, by = 1): void {
  counts[round] = (counts[round] ?? 0) + by;
}

/**
 * Books every slot and entry of one exercise on its day. No day's booking reads the plan of a later day, which is why
 * an edit never changes the figures before it. Days just outside `from` and `to` are booked too.
 */
export function bookExercise(
  timeline: Timeline,
  marks: Mark[],
  { from, to, today }: { from: number; to: number; today: number },
  book: Book,
): void {
  const inOrder = [...marks].sort((a, b) => a.day - b.day);
  const weeks = new Map<number, TargetWeek>();
  let nextMark = 0;

  /** Asked for each day in order, so it reads through the marks once. */
  function answeredRounds(day: number, rounds: number): number {
    let answered = 0;
    for (let mark = inOrder[nextMark]; mark && mark.day <= day; mark = inOrder[++nextMark]) {
      const isOfSlot = mark.day === day && mark.round !== null && mark.round <= rounds;
      if (isOfSlot && (mark.result || mark.movedTo !== null)) answered++;
    }
    return answered;
  }

  function weekOf(rule: Rule, day: number): TargetWeek {
    const lastDay = lastDayOfTargetWeek(rule.anchor, day);
    const week = weeks.get(lastDay) ?? { targetDays: [], logged: [], skipped: [] };
    weeks.set(lastDay, week);
    return week;
  }

  function fillSlot(rule: Rule | null, day: number, round: number, result: SessionResult): boolean {
    if (!rule?.counted || round > rule.rounds) return false;
    if (rule.days.kind === 'weeklyTarget') {
      const week = weekOf(rule, day);
      if ((week.logged[round] ?? 0) >= rule.days.times.min) return false;
      // A skip can still be made up for, so it waits for the end of the week.
      raise(result === 'skipped' ? week.skipped : week.logged, round);
      if (result === 'skipped') return true;
    } else if (!fallsOn(rule.days, rule.anchor, day)) return false;
    book(day, result, 1);
    return true;
  }

  function bookMark({ day, round, movedTo, result, keepsSlot }: Mark): void {
    if (movedTo !== null) {
      if (result) book(movedTo, result, 1);
      if (result) book(movedTo, 'moved', 1);
      else if (movedTo < today && timeline.ruleOn(movedTo)?.counted) book(movedTo, 'noEntry', 1);
    } else if (result && !(result === 'skipped' && timeline.isPausedOn(day))) {
      // Slots that were logged before a change took effect that day stay on the rule they had.
      const filled =
        round !== null &&
        (fillSlot(timeline.ruleOn(day), day, round, result) ||
          fillSlot(timeline.ruleAtDawn(day), day, round, result));
      if (filled) return;
      if (keepsSlot) book(day, result, 1);
      else if (result !== 'skipped') book(day, 'extra', 1);
    }
  }

  function bookOwed(rule: Rule, day: number): void {
    if (rule.days.kind === 'weeklyTarget') {
      const { targetDays } = weekOf(rule, day);
      for (let round = 1; round <= rule.rounds; round++) raise(targetDays, round, rule.days.times.min);
    } else if (day < today && fallsOn(rule.days, rule.anchor, day)) {
      const unanswered = rule.rounds - answeredRounds(day, rule.rounds);
      if (unanswered > 0) book(day, 'noEntry', unanswered);
    }
  }

  inOrder.forEach(bookMark);

  const lastDay = Math.min(to, today, timeline.last);
  for (let day = Math.max(from - WEEK_REACH, timeline.first); day <= lastDay; day++) {
    const rule = timeline.ruleOn(day);
    if (rule?.counted) bookOwed(rule, day);
  }

  for (const [day, { targetDays, logged, skipped }] of weeks) {
    if (day >= today) continue;
    targetDays.forEach((sum, round) => {
      const shortfall = Math.max(0, Math.floor(sum / 7) - (logged[round] ?? 0));
      const skips = Math.min(shortfall, skipped[round] ?? 0);
      book(day, 'skipped', skips);
      book(day, 'noEntry', shortfall - skips);
    });
  }
}
