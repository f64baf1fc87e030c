import { SOURCE_TEXT_LIMIT } from '@/core/exercises';
import { Refusal } from '@/core/wording';
import { statementsOf, type Statement } from './sentence/statements';
import { exercisesOf, type HandoutExercise } from './sheet/exercises';
import { Reading } from './sheet/reading';
import { linesOf, type Line } from './text/lines';

export interface Handout {
  exercises: HandoutExercise[];
  /** The exercises that the text says to stop. */
  ended: { name: string; written: string }[];
  /** The lines, or parts of lines, that are in no exercise. */
  unread: string[];
}

const TOO_LONG = 'This text is longer than 20,000 characters. Paste only the part that lists the exercises.';

function refuseUnreadable(text: string): void {
  if (text.length > SOURCE_TEXT_LIMIT) throw new Refusal(TOO_LONG);
  if (!text.trim()) throw new Refusal('There is no text to read. Paste the handout or message first.');
  if (text.includes('\0'))
    throw new Refusal('This is not plain text. Copy the words of the handout and paste those.');
}

function unreadParts(line: Line, statements: Statement[], unread: ReadonlySet<Statement>): string[] {
  const left = statements.filter((statement) => unread.has(statement));
  return left.length === statements.length ? line.written : left.map(({ text }) => text);
}

/**
 * Reads the text of a handout or a message. It states only what the text does, and leaves doubts for questions.
 * `text` cuts it into lines and tokens, `rules` find the facts, `sentence` says what each clause is about, and `sheet`
 * decides which exercise that is.
 */
export function readHandout(text: string): Handout {
  refuseUnreadable(text);
  const lines = linesOf(text).map((line) => ({ line, statements: statementsOf(line) }));
  const { entries, ended, unread } = new Reading(lines.flatMap(({ statements }) => statements));
  return {
    exercises: exercisesOf(entries),
    ended: ended.map(({ name, text: written }) => ({ name, written })),
    unread: lines.flatMap(({ line, statements }) => unreadParts(line, statements, unread)),
  };
}
