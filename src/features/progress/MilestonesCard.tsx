import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import type { LocalDate } from '@/core/time';
import { readMilestones } from '@/data/progress';
import { useToday } from '@/state/moment';
import { useSteadyRead } from '@/state/read';
import { Button } from '@/ui/Button';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { MilestoneSheet, type MilestoneTarget } from './MilestoneSheet';
import { ProgressSection } from './ProgressSection';

const PAGE = 20;

/** `date` is the day that a new milestone is for. */
export function MilestonesCard({ date }: { date: LocalDate }): ReactElement | null {
  const formats = useFormats();
  const today = useToday();
  const [shown, setShown] = useState(PAGE);
  const milestones = useSteadyRead(readMilestones, shown + 1);
  const [editing, setEditing] = useState<MilestoneTarget | null>(null);
  if (!milestones) return null;
  return (
    <>
      <ProgressSection
        title="Milestones"
        noun="milestone"
        note={milestones.length === 0 && 'A day to remember, such as off crutches or back at work.'}
        onAdd={() => setEditing({ date })}
      >
        {milestones.slice(0, shown).map((milestone) => (
          <ListRow
            key={milestone.id}
            icon={Flag}
            title={milestone.title}
            detail={formats.relativeDay(milestone.date, today)}
            onPress={() => setEditing(milestone)}
          />
        ))}
        {milestones.length > shown && (
          <Button label="Show earlier" variant="plain" onPress={() => setShown(shown + PAGE)} />
        )}
      </ProgressSection>
      {editing && <MilestoneSheet milestone={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
