import type { ReactElement } from 'react';
import { sharedAnswers, type Decision, type Proposal, type Target } from '@/core/handout';
import { countOf } from '@/core/wording';
import { Button } from '@/ui/Button';
import { usePaged } from '@/ui/paged';
import { ProposalCard } from './ProposalCard';

interface ProposalListProps {
  proposals: Proposal[];
  decisions: Record<string, Decision>;
  target: Target;
  isInsistent: boolean;
  onDecide(changed: Record<string, Decision>): void;
}

export function ProposalList({
  proposals,
  decisions,
  target,
  isInsistent,
  onDecide,
}: ProposalListProps): ReactElement {
  const { shown, more } = usePaged(proposals);
  return (
    <>
      {shown.map((proposal) => {
        const shared = sharedAnswers(proposal, proposals, decisions);
        const others = Object.keys(shared).length;
        return (
          <ProposalCard
            key={proposal.key}
            proposal={proposal}
            decision={decisions[proposal.key] ?? {}}
            target={target}
            isInsistent={isInsistent}
            onDecide={(decision) => onDecide({ [proposal.key]: decision })}
          >
            {others > 0 && (
              <Button
                label={`Same for ${countOf(others, 'other exercise')}`}
                onPress={() => onDecide(shared)}
              />
            )}
          </ProposalCard>
        );
      })}
      {more}
    </>
  );
}
