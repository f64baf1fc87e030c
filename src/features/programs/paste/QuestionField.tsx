import { useState, type ReactElement } from 'react';
import { USUAL_HOURS, type Asked, type Choice } from '@/core/handout';
import { Chips } from '@/ui/Chips';
import { Row } from '@/ui/Row';
import { TimeField } from '@/ui/TimeField';

export const UNANSWERED = 'Choose one, or edit the exercise.';

interface QuestionFieldProps {
  asked: Asked;
  /** Set once saving has been tried. */
  isInsistent: boolean;
  onAnswer(answer: Choice | undefined): void;
}

export function QuestionField({
  asked: { question, answer },
  isInsistent,
  onAnswer,
}: QuestionFieldProps): ReactElement {
  const [hours, setHours] = useState(answer?.facts.hours ?? USUAL_HOURS);
  const asksHours = question.topic === 'hours';

  const give = (label: string | undefined, between: typeof hours): void => {
    const choice = question.choices.find((one) => one.label === label);
    setHours(between);
    if (!choice || !asksHours) onAnswer(choice);
    else
      onAnswer(
        between.first < between.last ? { ...choice, facts: { ...choice.facts, hours: between } } : undefined,
      );
  };

  return (
    <>
      {asksHours && (
        <Row equal>
          <TimeField
            label="First round"
            value={hours.first}
            onChange={(first: string) => give(answer?.label, { ...hours, first })}
          />
          <TimeField
            label="Last round"
            value={hours.last}
            onChange={(last: string) => give(answer?.label, { ...hours, last })}
            error={hours.first < hours.last ? undefined : 'Choose a time after the first.'}
          />
        </Row>
      )}
      <Chips
        label={question.prompt}
        options={question.choices.map(({ label }) => ({ value: label, label }))}
        value={answer?.label ?? null}
        onChange={(label: string) => give(label, hours)}
        error={isInsistent && !answer ? UNANSWERED : undefined}
      />
    </>
  );
}
