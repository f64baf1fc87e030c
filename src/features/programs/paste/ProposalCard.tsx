import { useState, type ReactElement, type ReactNode } from 'react';
import type { ExerciseValue } from '@/core/exercises';
import { needsAnswer, type Decision, type Proposal, type Target } from '@/core/handout';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chips } from '@/ui/Chips';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { ExerciseEditor } from '../editor/ExerciseEditor';
import { ProposedVersions } from './ProposedVersions';
import { QuestionField, UNANSWERED } from './QuestionField';
import { Quote } from './Quote';

const BADGES: Record<Proposal['action'], string> = {
  add: 'New',
  update: 'Changes',
  keep: 'No change',
  end: 'Ends',
  over: 'Over',
  absent: 'Nothing to end',
};
const EXPLANATIONS: Partial<Record<Proposal['action'], string>> = {
  end: 'It is no longer scheduled. Its record stays.',
  over: 'Its weeks have passed, so it is not added.',
  absent: 'The text says to stop it, and this program does not have it.',
};
const NONE = '';

interface ProposalCardProps {
  proposal: Proposal;
  decision: Decision;
  target: Target;
  isInsistent: boolean;
  onDecide(decision: Decision): void;
  /** Shown under the questions. */
  children?: ReactNode;
}

function badgeOf(proposal: Proposal, { plans }: Target): ReactElement | null {
  if (proposal.isLeftOut) return <Badge label={proposal.plan ? BADGES.keep : 'Left out'} quiet />;
  if (needsAnswer(proposal)) return <Badge label="Needs an answer" />;
  const { action } = proposal;
  return action === 'add' && plans.length === 0 ? null : <Badge label={BADGES[action]} quiet />;
}

export function ProposalCard({
  proposal,
  decision,
  target,
  isInsistent,
  onDecide,
  children,
}: ProposalCardProps): ReactElement {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { action, draft, plan, match, asked, written, isLeftOut } = proposal;
  const edited = editedIndex === null ? undefined : draft.versions[editedIndex];
  const isUndecided = match === 'undecided';
  const toggle = isLeftOut ? 'Put back' : plan ? 'Keep as it is' : 'Leave out';
  const explanation = !isUndecided && EXPLANATIONS[action];

  const saveEdit = (value: ExerciseValue): void => {
    // The name, link and photos belong to the exercise, so every version's edit takes them.
    const others = Object.entries(decision.edits ?? {}).map(([index, { prescription }]) => [
      index,
      { ...value, prescription },
    ]);
    onDecide({
      ...decision,
      edits: { ...Object.fromEntries(others), [proposal.stageOfVersion[editedIndex ?? 0] ?? 0]: value },
    });
    setEditedIndex(null);
  };

  return (
    <Card title={draft.name} aside={badgeOf(proposal, target)}>
      <Quote text={written} />
      {!isLeftOut && match !== 'exact' && (
        <Chips
          label="Which exercise is meant?"
          options={[
            ...target.plans.map(({ exercise }) => ({ value: exercise.id, label: exercise.name })),
            { value: NONE, label: 'None of these' },
          ]}
          value={isUndecided ? null : (plan?.exercise.id ?? NONE)}
          onChange={(id: string) => onDecide({ meantId: id === NONE ? null : id })}
          error={isInsistent && isUndecided ? UNANSWERED : undefined}
        />
      )}
      {!isLeftOut && !isUndecided && (
        <>
          {explanation ? (
            <Text>{explanation}</Text>
          ) : (
            <ProposedVersions proposal={proposal} start={target.start} onEdit={setEditedIndex} />
          )}
          {asked.map((one) => (
            <QuestionField
              key={one.question.prompt}
              asked={one}
              isInsistent={isInsistent}
              onAnswer={(answer) =>
                onDecide({ ...decision, answers: { ...decision.answers, [one.question.prompt]: answer } })
              }
            />
          ))}
          {children}
        </>
      )}
      <Row>
        {!isLeftOut && !isUndecided && draft.versions.length === 1 && (
          <Button label="Edit" spokenLabel={`Edit ${draft.name}`} grow onPress={() => setEditedIndex(0)} />
        )}
        {(isLeftOut || isUndecided || !/^(keep|over|absent)$/.test(action)) && (
          <Button
            label={toggle}
            spokenLabel={`${toggle}: ${draft.name}`}
            variant="neutral"
            grow
            onPress={() => onDecide({ ...decision, isLeftOut: !isLeftOut })}
          />
        )}
      </Row>
      {edited && (
        <ExerciseEditor
          value={{ ...draft, prescription: edited.prescription }}
          onSave={saveEdit}
          onClose={() => setEditedIndex(null)}
        >
          <Quote text={written} />
        </ExerciseEditor>
      )}
    </Card>
  );
}
