import type { ReactElement } from 'react';
import type { ExercisePlan } from '@/core/exercises';
import { Card } from '@/ui/Card';
import { CheckRow } from '@/ui/CheckRow';
import { Text } from '@/ui/Text';
import { Quote } from './Quote';

export function UnreadCard({ lines }: { lines: string[] }): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Card title="Not read">
      <Text variant="secondary">These words are in no exercise. They stay with the pasted text.</Text>
      <Quote text={lines.join('\n')} />
    </Card>
  );
}

interface UnmentionedCardProps {
  plans: ExercisePlan[];
  endedIds: string[];
  onChange(endedIds: string[]): void;
}

/** A new sheet may replace the old one or only add to it, and the text seldom says which. */
export function UnmentionedCard({ plans, endedIds, onChange }: UnmentionedCardProps): ReactElement | null {
  if (plans.length === 0) return null;
  return (
    <Card title="Not in this text">
      <Text variant="secondary">These carry on as they are, unless you end them.</Text>
      {plans.map(({ exercise: { id, name } }) => (
        <CheckRow
          key={id}
          label={`End ${name}`}
          value={endedIds.includes(id)}
          onChange={(ends) => onChange(ends ? [...endedIds, id] : endedIds.filter((other) => other !== id))}
        />
      ))}
    </Card>
  );
}
