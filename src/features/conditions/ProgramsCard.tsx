import type { ReactElement } from 'react';
import type { Condition } from '@/core/conditions';
import { readPrograms } from '@/data/exercises';
import { useRead } from '@/state/read';
import { Card } from '@/ui/Card';
import { CheckRow } from '@/ui/CheckRow';

/** The programs whose tick was changed, by id. */
export type ProgramLinks = Record<string, boolean>;

interface ProgramsCardProps {
  conditions: Condition[];
  editing: Condition | undefined;
  links: ProgramLinks;
  onChange(links: ProgramLinks): void;
}

/** A program belongs to one condition, so ticking it here takes it from another. */
export function ProgramsCard({
  conditions,
  editing,
  links,
  onChange,
}: ProgramsCardProps): ReactElement | null {
  const programs = useRead(readPrograms);
  if (!programs?.length) return null;
  return (
    <Card list title="Programs" aside="Optional">
      {programs.map(({ id, name, conditionId }) => {
        const wasLinked = conditionId === editing?.id;
        const isLinked = links[id] ?? wasLinked;
        const other = wasLinked ? undefined : conditions.find((condition) => condition.id === conditionId);
        const otherLinks = Object.fromEntries(Object.entries(links).filter(([key]) => key !== id));
        return (
          <CheckRow
            key={id}
            label={name}
            detail={other && `${isLinked ? 'Moves here from' : 'Belongs to'} ${other.title}`}
            value={isLinked}
            onChange={(ticked) => onChange(ticked === wasLinked ? otherLinks : { ...links, [id]: ticked })}
          />
        );
      })}
    </Card>
  );
}
