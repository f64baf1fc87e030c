import {
  contradicts,
  frequencyIn,
  hasAmount,
  hasFirmAmount,
  hasFrequency,
  isEmpty,
  withDefaults,
  without,
  type Facts,
} from '../facts';
import { fitsInNote } from '../sentence/notes';
import type { Statement } from '../sentence/statements';
import type { Line } from '../text/lines';
import { END_VERBS, isHeadingWord } from '../vocabulary';
import type { Entry } from './entry';
import { dosesAhead, roleOf } from './roles';

/** How far back "do all of these daily" reaches. No real sheet has more, and the bound keeps the reader linear. */
const MOST_EARLIER = 60;
const ALL = /^(all|everything|both)$/;
const EVERY_EXERCISE = /^(all|each|every|everything|exercises)$/;

/** The 2 of "Phase 2" is no dose. */
function factsToLend({ kind, facts }: Statement): Facts {
  return kind === 'none' || hasFirmAmount(facts) ? facts : without(facts, 'count');
}

/** Goes down a text, and keeps the exercises found so far and the headings in force. */
export class Reading {
  readonly entries: Entry[] = [];
  readonly ended: Statement[] = [];
  readonly unread = new Set<Statement>();
  private current: Entry | null = null;
  private afterOtherCare = false;
  private section = { facts: {} as Facts, firstEntry: 0, endsExercises: false };
  /** What was said of all the exercises before any of them, and so outlasts the headings of sections. */
  private preface: Facts = {};
  /** The headings since the last exercise. */
  private idleHeadings: Statement[] = [];
  private lineFacts: { line: Line; facts: Facts } | null = null;

  constructor(statements: readonly Statement[]) {
    const doses = dosesAhead(statements);
    statements.forEach((statement, index) => {
      const role = roleOf(statement, {
        current: this.current,
        heading: this.section.facts,
        afterOtherCare: this.afterOtherCare,
        next: statements[index + 1],
        doseAhead: doses[index] ?? null,
      });
      if (role === 'unread') this.leave(statement);
      else this[role](statement);
    });
    for (const statement of this.idleHeadings) this.closing(statement);
  }

  private exercise(statement: Statement): void {
    const { line, facts, change } = statement;
    this.afterOtherCare = false;
    if (change === 'end' || (this.section.endsExercises && !change && isEmpty(facts))) {
      this.ended.push(statement);
      this.current = null;
      if (statement.notes.length > 0) this.unread.add(statement);
      return;
    }
    const ofLine = this.lineFacts?.line === line ? this.lineFacts.facts : {};
    const lent = withDefaults(ofLine, withDefaults(this.section.facts, this.preface));
    this.current = { opening: statement, facts, lent, notes: [], stages: [], statements: [] };
    this.entries.push(this.current);
    this.idleHeadings = [];
    this.keepNotes(this.current, this.current, statement, statement.notesBesideName);
  }

  private heading(statement: Statement): void {
    const { kind, keys, endsWithColon } = statement;
    const facts = factsToLend(statement);
    const above = this.section;
    const isSubheading = above.firstEntry === this.entries.length;
    // A dose printed above each exercise does not end "twice a day" at the top of the page.
    const isDoseOnly = kind === 'none' && hasAmount(facts) && !hasFrequency(facts) && !facts.weeks;
    const carried = isSubheading ? above.facts : isDoseOnly ? frequencyIn(above.facts) : {};
    this.section = {
      facts: withDefaults(facts, carried),
      firstEntry: this.entries.length,
      endsExercises: isEmpty(facts) && keys.length <= 4 && keys.some((key) => END_VERBS.has(key)),
    };
    const isPreface = this.entries.length === 0 && kind !== 'section' && !endsWithColon;
    if (isPreface && keys.some((key) => EVERY_EXERCISE.test(key)))
      this.preface = withDefaults(facts, this.preface);
    this.idleHeadings.push(statement);
    this.current = null;
    this.afterOtherCare = false;
    this.leaveUnlessSpent(statement, facts);
  }

  /** A heading that no exercise follows was about those above, or is left for the person to read. */
  private closing(statement: Statement): void {
    const looksBack = statement.isAboutSeveral && !statement.endsWithColon && !isEmpty(statement.facts);
    if (looksBack) this.aboutEarlier(statement);
    else this.unread.add(statement);
  }

  private lineHeading(statement: Statement): void {
    this.lineFacts = { line: statement.line, facts: factsToLend(statement) };
    this.leaveUnlessSpent(statement, this.lineFacts.facts);
  }

  /** The exercises of its own line, else of its section, or with "all" of the whole text. */
  private entriesMeantBy({ line, keys, startsLine, isAboutSeveral }: Statement): Entry[] {
    const saysAll = keys.some((key) => ALL.test(key));
    const recent = this.entries.slice(-MOST_EARLIER);
    const onLine = recent.filter(({ opening }) => opening.line === line);
    if (!startsLine && (onLine.length > 1 || !isAboutSeveral || (onLine.length === 1 && !saysAll)))
      return onLine;
    const inSection = this.entries.length - this.section.firstEntry;
    return saysAll || inSection === 0 ? recent : recent.slice(-inSection);
  }

  private aboutEarlier(statement: Statement): void {
    const earlier = this.entriesMeantBy(statement);
    const eachHasItsOwn = earlier.length < 2 || earlier.some(({ facts }) => hasFrequency(facts));
    if (eachHasItsOwn && !statement.isAboutSeveral) return this.detail(statement);
    for (const entry of earlier) entry.lent = withDefaults(entry.lent, statement.facts);
    this.leaveUnlessSpent(statement, earlier.length > 0 ? statement.facts : {});
  }

  private stage(statement: Statement): void {
    if (!this.current) return this.leave(statement);
    const stage = { facts: statement.facts, notes: [] };
    this.current.stages.push(stage);
    this.keepNotes(this.current, stage, statement, statement.notes);
  }

  /** What disagrees with the dose so far is kept as words, for the person to judge. */
  private detail(statement: Statement): void {
    if (!this.current) return this.leave(statement);
    const { kind, text, notes } = statement;
    const target = this.current.stages.at(-1) ?? this.current;
    const facts = kind === 'talk' ? {} : statement.facts;
    const isAtOdds = contradicts(target.facts, facts);
    if (!isAtOdds) target.facts = { ...facts, ...target.facts };
    const isWords = isAtOdds || (kind !== 'none' && kind !== 'instruction');
    this.keepNotes(
      this.current,
      hasAmount(facts) ? target : this.current,
      statement,
      isWords ? [text] : notes,
    );
  }

  private leave(statement: Statement): void {
    const { aside, line, startsLine } = statement;
    this.unread.add(statement);
    const isOtherCare = aside === 'medicine' || aside === 'care';
    const startsNewTopic = !aside && line.afterBlank && hasAmount(this.current?.facts ?? {});
    this.afterOtherCare ||= isOtherCare;
    if (startsLine && (isOtherCare || startsNewTopic)) this.current = null;
  }

  /** A heading that says more than the facts taken from it is shown as well. */
  private leaveUnlessSpent(statement: Statement, taken: Facts): void {
    const { keys, hasRemark, isCaution } = statement;
    const saysMore = hasRemark || !keys.every(isHeadingWord);
    if (isEmpty(taken) || isCaution || saysMore) this.unread.add(statement);
  }

  /** A note is never cut: what does not fit is shown as unread. */
  private keepNotes(entry: Entry, target: { notes: string[] }, statement: Statement, notes: string[]): void {
    entry.statements.push(statement);
    if (notes.length === 0) return;
    const ofStages = target === entry ? entry.stages.flatMap((stage) => stage.notes) : target.notes;
    if (fitsInNote([...entry.notes, ...ofStages, ...notes])) target.notes.push(...notes);
    else this.unread.add(statement);
  }
}
