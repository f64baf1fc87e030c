import { contradicts, hasAmount, hasFrequency, isEmpty, overlaps, without, type Facts } from '../facts';
import { speaksOfSeveral } from '../vocabulary';
import type { Clause } from './clauses';
import { qualifierOf } from './names';
import { keysOf } from './pieces';
import { hasCommonName } from './subjects';

/** The clauses of a sentence that are about one thing. */
export interface Group {
  /** The clause that says what that is. */
  head: Clause;
  clauses: Clause[];
  /** Clauses that stay as words, because they contradict an earlier one or merely talk. */
  unread: Set<Clause>;
  variants: Clause[];
  facts: Facts;
}

/** A bound on one exercise's clauses, which keeps the reader linear. */
const MOST_CLAUSES = 40;

function isAboutSeveral({ subject, pieces }: Clause): boolean {
  return subject.kind !== 'exercise' && speaksOfSeveral(keysOf(pieces));
}

function isPlainlyAnExercise({ subject }: Clause): boolean {
  return hasCommonName(subject) || /s$/.test(subject.name.at(-1)?.key ?? '');
}

function unknownNameBeginsAnother({ head, facts }: Group, clause: Clause, dose: Facts): boolean {
  if (qualifierOf(clause) || !hasAmount(dose)) return false;
  if (hasAmount(facts)) return overlaps(facts, dose) && head.subject.kind !== 'instruction';
  return dose.sets !== undefined && clause.joint === ':' && head.subject.kind !== 'exercise';
}

function exerciseBeginsAnother(
  { head: { subject, pieces }, facts }: Group,
  clause: Clause,
  dose: Facts,
): boolean {
  const isCommon = hasCommonName(clause.subject);
  if (subject.change === 'end') return true;
  if (subject.kind === 'instruction')
    return (
      isCommon &&
      hasAmount(dose) &&
      (hasAmount(facts) || clause.joint === ':' || pieces[0]?.role === 'caution')
    );
  if (hasAmount(facts) && subject.name.length > 0) {
    if (!hasAmount(dose)) return hasFrequency(dose) && isCommon;
    return overlaps(facts, dose) || isPlainlyAnExercise(clause) || hasFrequency(dose);
  }
  if (subject.kind === 'exercise')
    return /^(,|and|;)$/.test(clause.joint) && hasCommonName(subject) && isCommon;
  return hasAmount(dose) || hasFrequency(dose) || isPlainlyAnExercise(clause);
}

function beginsAnother(open: Group, clause: Clause, next: Clause | undefined): boolean {
  const { subject, facts, aside } = clause;
  const { head } = open;
  const isNamed = head.subject.name.length > 0;
  if (aside) return !head.aside;
  if (head.aside === 'greeting' && (!isEmpty(facts) || subject.kind !== 'name')) return true;
  if (head.aside) return subject.kind === 'exercise' || (isAboutSeveral(clause) && !isEmpty(facts));
  if (subject.change || (facts.weeks && (isNamed || open.facts.weeks))) return true;
  if (isAboutSeveral(clause) && hasFrequency(facts)) return hasAmount(open.facts) && isNamed;

  const isWholeDose = hasAmount(facts) && hasFrequency(facts);
  if (subject.kind === 'instruction') return isNamed && isWholeDose && hasFrequency(open.facts);

  // In "lunges: 3x8" the dose is a clause of its own.
  const dose = !hasAmount(facts) && next?.subject.kind === 'none' ? { ...next.facts, ...facts } : facts;
  if (subject.kind === 'name') return unknownNameBeginsAnother(open, clause, dose);
  return subject.kind === 'exercise' && exerciseBeginsAnother(open, clause, dose);
}

/** In "10 slow (hold 10 s) and 10 quick" the hold is the first way's alone. */
function startVariants(group: Group, first: Clause): void {
  const holdSec = group.clauses.slice(group.clauses.indexOf(first) + 1, -1).find(({ facts }) => facts.holdSec)
    ?.facts.holdSec;
  group.variants.push(holdSec ? { ...first, facts: { holdSec, ...first.facts } } : first);
  if (holdSec) group.facts = without(group.facts, 'holdSec');
}

function addTo(group: Group, clause: Clause): void {
  const { facts, subject } = clause;
  const dosed = group.clauses.find((earlier) => hasAmount(earlier.facts) && overlaps(earlier.facts, facts));
  const isAnotherWay = dosed && hasAmount(facts) && (qualifierOf(clause) || (facts.side && dosed.facts.side));
  group.clauses.push(clause);
  if (isAnotherWay && group.head.subject.name.length > 0) {
    if (group.variants.length === 0) startVariants(group, dosed);
    group.variants.push(clause);
  } else if (contradicts(group.facts, facts) || (subject.kind === 'talk' && !isAboutSeveral(clause))) {
    group.unread.add(clause);
    return;
  }
  group.facts = { ...facts, ...group.facts };
}

/** In "squats 3x10, lunges 3x8, daily" the last word is about both. */
function endsListWithFrequency({ subject, joint, facts }: Clause, groups: Group[]): boolean {
  const followsList = groups.at(-2)?.head.subject.kind === 'exercise';
  return (
    followsList && subject.kind === 'none' && /^[,-]$/.test(joint) && hasFrequency(facts) && !hasAmount(facts)
  );
}

export function groupsOf(clauses: Clause[]): Group[] {
  const groups: Group[] = [];
  clauses.forEach((clause, index) => {
    const [open, next] = [groups.at(-1), clauses[index + 1]];
    const hasRoom = open && open.clauses.length < MOST_CLAUSES;
    if (hasRoom && (next || !endsListWithFrequency(clause, groups)) && !beginsAnother(open, clause, next))
      addTo(open, clause);
    else
      groups.push({ head: clause, clauses: [clause], unread: new Set(), variants: [], facts: clause.facts });
  });
  return groups;
}
