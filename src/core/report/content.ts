import type { DatedValue, Flag } from '../charts';
import type { Condition } from '../conditions';
import type { Figures, Marker } from '../figures';
import type { Profile } from '../profile';
import type { CareRecord } from '../records';
import type { Formats, LocalDate } from '../time';
import type { ReportPart } from './choices';

export interface PrivateNote {
  date: LocalDate;
  /** The medicine whose dose it is about. Null for a check-in's note. */
  medicine: string | null;
  text: string;
}

/** All that a report could say. What is printed of it is decided by `leftOut`, and only in this folder. */
export interface ReportContent {
  figures: Figures;
  leftOut: readonly ReportPart[];
  isSinceAppointment: boolean;
  profile: Pick<Profile, 'name' | 'birthDate'>;
  /** Those open during the range, whether or not the report is narrowed to one. */
  conditions: Condition[];
  questions: string[];
  records: CareRecord[];
  notes: PrivateNote[];
  /** From the start of the report's condition to the end of the range. Empty unless that start is before the range. */
  painSinceStart: DatedValue[];
}

/** What each section is written from. */
export interface Draft extends ReportContent {
  formats: Formats;
  /** Between the margins, in points. */
  width: number;
  includes(part: ReportPart): boolean;
  /** The markers of the included parts, as numbered on the pain chart. */
  flags: Flag<Marker>[];
}

/** A check-in's score belongs to no one condition, which must be said when the report is for one of several. */
export function painName({ figures: { condition }, conditions }: ReportContent): string {
  return condition && conditions.some(({ id }) => id !== condition.id) ? 'Overall pain' : 'Pain';
}

/** The chosen condition, or without a choice every one that was open. */
export function coveredConditions(chosen: Condition | null, open: Condition[]): Condition[] {
  return chosen ? [chosen] : open;
}
