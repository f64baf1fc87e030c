import { useState, type ReactElement } from 'react';
import {
  REASON_WORDS,
  RESULT_WORDS,
  SESSION_REASONS,
  SESSION_RESULTS,
  type SessionAnswer,
  type SessionEntry,
} from '@/core/exercises';
import { Chips } from '@/ui/Chips';
import { Field } from '@/ui/Field';
import { ScorePad } from '@/ui/ScorePad';
import { Segmented } from '@/ui/Segmented';

const RESULT_OPTIONS = SESSION_RESULTS.map((value) => ({ value, label: RESULT_WORDS[value] }));
const REASON_OPTIONS = SESSION_REASONS.map((value) => ({ value, label: REASON_WORDS[value] }));

interface AnswerFieldsProps {
  entry: SessionEntry | null;
  /** `isComplete` when the last question for that result has been answered. Gives whether it was saved. */
  onAnswer(answer: SessionAnswer, isComplete: boolean): Promise<boolean>;
}

export function AnswerFields({ entry, onAnswer }: AnswerFieldsProps): ReactElement {
  // A quick second tap must build on the first, which may not have been read back yet.
  const [tapped, setTapped] = useState<SessionAnswer | null>(null);
  const { result = null, painDuring = null, reason = null } = tapped ?? entry ?? {};
  const answer: SessionAnswer = { result: result ?? 'done', painDuring, reason };
  const give = async (given: SessionAnswer, isComplete: boolean): Promise<void> => {
    setTapped(given);
    if (!(await onAnswer(given, isComplete))) setTapped(null);
  };

  return (
    <>
      <Segmented
        label="Result"
        options={RESULT_OPTIONS}
        value={result}
        onChange={(chosen) => give({ ...answer, result: chosen }, false)}
      />
      {answer.result !== 'done' && (
        <Chips
          label="Reason"
          optional
          options={REASON_OPTIONS}
          value={answer.reason}
          onChange={(reason: SessionAnswer['reason']) =>
            give({ ...answer, reason }, result === 'skipped' && reason !== null)
          }
        />
      )}
      {result !== 'skipped' && (
        <Field label="Pain during" optional>
          <ScorePad
            label="Pain during"
            value={answer.painDuring}
            onChange={(painDuring) => give({ ...answer, painDuring }, painDuring !== null)}
          />
        </Field>
      )}
    </>
  );
}
