import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { groupByTime, groupsInFocus, type DoseGroup, type ScheduledDose } from '@/core/medications';
import type { Formats, LocalDate, Moment } from '@/core/time';
import { countOf, joinDetails } from '@/core/wording';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { radius, size, space } from '@/ui/theme';
import { groupHeading, STATE_LOOKS } from '../dose-wording';
import { DoseGroupRows } from './DoseGroupRows';

interface ScheduledDosesProps {
  date: LocalDate;
  doses: ScheduledDose[];
  moment: Moment;
  /** What follows them in the card. */
  children: ReactNode;
}

/** One group in full, or a run of neighbours folded into a line. */
interface Stretch {
  first: DoseGroup;
  groups: DoseGroup[];
  isFolded: boolean;
}

function stretchesOf(groups: DoseGroup[], isShown: (group: DoseGroup) => boolean): Stretch[] {
  const stretches: Stretch[] = [];
  for (const group of groups) {
    const last = stretches.at(-1);
    if (last?.isFolded && !isShown(group)) last.groups.push(group);
    else stretches.push({ first: group, groups: [group], isFolded: !isShown(group) });
  }
  return stretches;
}

/** "Next at 20:00 · Naproxen", "Earlier · 3 taken, 1 missed" */
function foldedInWords({ first, groups }: Stretch, { now }: Moment, formats: Formats): string {
  const doses = groups.flatMap((group) => group.doses);
  if (doses.every(({ state }) => state === 'later')) {
    const [soonest, another] = first.doses;
    const what = another ? countOf(first.doses.length, 'dose') : soonest?.plan.medication.name;
    const later = doses.length - first.doses.length;
    return joinDetails(`Next at ${formats.time(first.time)}`, what, later > 0 && `${later} more later`);
  }
  const words = doses.map(({ state }) => STATE_LOOKS[state].word.toLowerCase());
  const counts = [...new Set(words)].map((word) => `${words.filter((each) => each === word).length} ${word}`);
  return joinDetails(doses.every(({ dueAt }) => dueAt > now) ? 'Later' : 'Earlier', counts.join(', '));
}

export function ScheduledDoses({ date, doses, moment, children }: ScheduledDosesProps): ReactElement {
  const formats = useFormats();
  const [unfolded, setUnfolded] = useState<string[]>([]);
  const groups = groupByTime(doses);
  const inFocus = date === moment.today ? groupsInFocus(groups, moment) : groups;
  const stretches = stretchesOf(groups, (group) => inFocus.includes(group) || unfolded.includes(group.key));
  const shown = stretches.filter(({ isFolded }) => !isFolded).map(({ first }) => first);
  const alone = shown.length === 1 && shown[0] === groups[0] ? shown[0] : undefined;
  const latestDue = groups.findLast((group) => group.doses.some(({ state }) => state === 'due'));

  return (
    <Card title="Medicines" aside={alone && groupHeading(alone, date, moment, formats)}>
      {stretches.map((stretch) =>
        stretch.isFolded ? (
          <Tappable
            key={stretch.first.key}
            aria-expanded={false}
            onPress={() => setUnfolded([...unfolded, ...stretch.groups.map(({ key }) => key)])}
            style={styles.folded}
          >
            <Text variant="secondary">{foldedInWords(stretch, moment, formats)}</Text>
            <Icon icon={ChevronDown} color="ink2" size={20} />
          </Tappable>
        ) : (
          <DoseGroupRows
            key={stretch.first.key}
            group={stretch.first}
            date={date}
            moment={moment}
            hasHeading={!alone}
            isPrimary={date === moment.today && stretch.first === latestDue}
          />
        ),
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  folded: {
    minHeight: size.control,
    marginVertical: -space.buttons,
    borderRadius: radius.bar,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.buttons,
  },
});
