import { hasAmount, type Facts } from '../facts';
import type { Statement } from '../sentence/statements';

/** An exercise while the lines below it may still add to it. */
export interface Entry {
  opening: Statement;
  facts: Facts;
  /** What the headings around it lend. */
  lent: Facts;
  notes: string[];
  /** "Wk 1-2: 3x12", "Wk 3-6: 4x8" */
  stages: { facts: Facts; notes: string[] }[];
  statements: Statement[];
}

/** What surrounds a statement. */
export interface Context {
  current: Entry | null;
  heading: Facts;
  /** The lines above were about medicine or other care, so a dose here may be theirs. */
  afterOtherCare: boolean;
  next: Statement | undefined;
  /** The first dose below that has no name of its own, unless an exercise is named before it. */
  doseAhead: Facts | null;
}

export function doseOf({ facts, stages }: Entry): Facts {
  return { ...stages[0]?.facts, ...facts };
}

/** Its name stands on one line and its dose on those below, as in a leaflet. */
export function isBlock({ opening }: Entry): boolean {
  return !hasAmount(opening.facts);
}

export function awaitsDose(entry: Entry | null): entry is Entry {
  return entry !== null && !hasAmount(doseOf(entry)) && !hasAmount(entry.lent);
}

export function isNamed(statement: Statement | undefined): boolean {
  return !statement?.aside && (statement?.kind === 'exercise' || statement?.kind === 'name');
}

/** "Repeat 10 times", "Push down and hold for 5 seconds" */
export function isLoneDose({ kind, aside, facts, isAboutSeveral }: Statement): boolean {
  return !aside && (kind === 'none' || kind === 'instruction') && hasAmount(facts) && !isAboutSeveral;
}

/** Whether the next line begins a list that this one is no part of. */
export function standsAboveList({ line }: Statement, next: Statement | undefined): boolean {
  return !line.marker && next?.startsLine === true && next.line.marker !== null;
}
