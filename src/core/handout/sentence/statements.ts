import { frequencyIn, hasFrequency, isEmpty, type Facts } from '../facts';
import type { Line } from '../text/lines';
import { sentencesOf } from '../text/sentences';
import { speaksOfSeveral, SYMPTOM_WORDS } from '../vocabulary';
import type { Aside } from './asides';
import { clausesOf, type Clause } from './clauses';
import { groupsOf, type Group } from './groups';
import { nameInWords, piecesOfName, qualifierOf } from './names';
import { notesOf, unspentPieces } from './notes';
import { keysOf, piecesOf, textOf, type Piece } from './pieces';
import type { Change, Subject } from './subjects';

/** What a line says about one thing: an exercise, a heading, a detail of the exercise above, or something else. */
export interface Statement {
  line: Line;
  startsLine: boolean;
  text: string;
  kind: Subject['kind'];
  aside: Aside | null;
  /** For an instruction, its opening words. */
  name: string;
  change: Change | null;
  facts: Facts;
  notes: string[];
  /** The notes if it opens an exercise, when an instruction's opening words are the name. */
  notesBesideName: string[];
  /** "3 x 15 knee straight then 3 x 15 knee bent": what each of several exercises has of its own. */
  variants: { qualifier: string; facts: Facts }[];
  /** Its loose words, for the few that say what it applies to: "all", "above". */
  keys: string[];
  isAboutSeveral: boolean;
  isCaution: boolean;
  /** A limit, a date or the like, which no fact holds. */
  hasRemark: boolean;
  endsWithColon: boolean;
}

/** "Bridge (single leg)" keeps its brackets, since the next line may be "Bridge (both legs)". */
function bracketOfName({ head, clauses: [first, second] }: Group): Clause | undefined {
  if (second?.joint !== '(' || first?.pieces.at(-1) !== head.subject.name.at(-1)) return undefined;
  return second.pieces.length <= 4 && second.pieces.every(({ role }) => role === 'word') ? second : undefined;
}

function withoutLastBreaks(pieces: Piece[]): Piece[] {
  return pieces.slice(
    0,
    pieces.findLastIndex(({ key }) => !/^([,;|(-]|and|then)$/.test(key)) + 1 || undefined,
  );
}

function withoutJoiningWord(pieces: Piece[]): Piece[] {
  return /^(and|then|also)$/.test(pieces[0]?.key ?? '') ? pieces.slice(1) : pieces;
}

function statementOf(group: Group, pieces: Piece[], line: Line): Statement {
  const { head, clauses, unread, variants, facts } = group;
  const { kind, change } = head.subject;
  const keys = keysOf(pieces);
  const isProse = kind === 'instruction' || kind === 'talk';
  const isCaution =
    pieces.some(({ role }) => role === 'caution') || keys.some((key) => SYMPTOM_WORDS.has(key));
  const named = piecesOfName(isProse ? withoutJoiningWord(head.pieces) : head.subject.name);
  const bracket = bracketOfName(group);
  const qualifiers = variants.map((clause) => qualifierOf(clause) ?? []);
  const inName = new Set([...named, ...head.subject.spent, ...(bracket?.pieces ?? []), ...qualifiers.flat()]);

  const kept = clauses.flatMap((clause) =>
    unread.has(clause) ? clause.pieces : unspentPieces(clause, inName),
  );
  const notesFrom = (some: Piece[]): string[] => notesOf(line.text, pieces, new Set(some));
  const explains =
    isProse || (kind === 'none' && clauses.some(({ subject }) => subject.kind === 'instruction'));
  const notes = notesFrom(explains ? pieces : kept);
  const isAllInName = head.pieces.every(
    (piece) => piece.role === 'fact' || inName.has(piece) || piece.key === 'and',
  );
  const name = nameInWords(line.text, named);
  return {
    line,
    startsLine: false,
    text: textOf(line.text, withoutLastBreaks(pieces)),
    kind,
    aside: head.aside,
    name: bracket ? `${name} (${nameInWords(line.text, piecesOfName(bracket.pieces), false)})` : name,
    change,
    facts,
    notes,
    notesBesideName:
      isProse && isAllInName && !isCaution
        ? notesFrom(kept.filter((piece) => !head.pieces.includes(piece)))
        : notes,
    variants: variants.map((clause, index) => ({
      qualifier: textOf(line.text, qualifiers[index] ?? []),
      facts: clause.facts,
    })),
    keys,
    isAboutSeveral: speaksOfSeveral(isProse ? keys.filter((key) => key !== 'both') : keys),
    isCaution,
    hasRemark: pieces.some(({ role }) => role === 'remark'),
    endsWithColon: pieces.at(-1)?.key === ':',
  };
}

/** "Drop the clams and bridges" shares its verb, and "clams and bridges 3x10" its dose. */
function shareWithinList(statements: Statement[]): void {
  const isBare = ({ kind, facts, change }: Statement): boolean =>
    kind === 'exercise' && isEmpty(facts) && change !== 'end';
  statements.forEach((statement, index) => {
    if (isBare(statement) && !statement.change && statements[index - 1]?.change === 'end')
      statement.change = 'end';
  });
  for (let index = statements.length - 2; index >= 0; index--) {
    const [statement, next] = statements.slice(index, index + 2);
    if (statement && next?.kind === 'exercise' && !next.change && isBare(statement))
      statement.facts = next.facts;
  }
}

/** "Ten heel slides and ten quad sets, three times a day" shares its frequency. */
function shareLastFrequency(statements: Statement[], groups: Group[]): void {
  const last = groups.findIndex(({ facts }) => hasFrequency(facts));
  const upToLast = statements.slice(0, last + 1);
  const list = upToLast.slice(
    upToLast.findLastIndex(({ kind, change }) => kind !== 'exercise' || change) + 1,
  );
  const closing = groups[last];
  if (closing?.head.joint !== 'and') return;
  for (const statement of list) statement.facts = { ...frequencyIn(closing.facts), ...statement.facts };
}

function statementsOfSentence(sentence: Piece[], line: Line): Statement[] {
  const groups = groupsOf(clausesOf(sentence, line.text));
  const places = new Map(sentence.map(({ start }, index) => [start, index]));
  const starts = groups.map(({ head }, index) => (index === 0 ? 0 : places.get(head.pieces[0]?.start ?? 0)));
  const statements = groups.map((group, index) =>
    statementOf(group, sentence.slice(starts[index], starts[index + 1]), line),
  );
  shareWithinList(statements);
  shareLastFrequency(statements, groups);
  return statements;
}

export function statementsOf(line: Line): Statement[] {
  const statements = sentencesOf(line.text).flatMap((tokens) =>
    statementsOfSentence(piecesOf(line.text, tokens), line),
  );
  return statements.map((statement, index) => ({ ...statement, startsLine: index === 0 }));
}
