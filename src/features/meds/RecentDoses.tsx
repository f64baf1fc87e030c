import type { ReactElement } from 'react';
import type { PastDose } from '@/core/medications';
import type { Moment } from '@/core/time';
import { useNavigator } from '@/state/routes';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import { PastDoseRow } from './PastDoseRow';

const MOST_SHOWN = 4;

interface RecentDosesProps {
  doses: PastDose[];
  moment: Moment;
  /** Set when they are all of one medication. */
  medicationId?: string;
}

export function RecentDoses({ doses, moment, medicationId }: RecentDosesProps): ReactElement {
  const navigator = useNavigator();
  const seeAll = (): void =>
    navigator.navigate('DoseHistory', medicationId ? { id: medicationId } : undefined);
  return (
    <>
      <SectionHeader
        title="Dose history"
        aside={<Button label="See all" spokenLabel="See all doses" variant="plain" onPress={seeAll} />}
      />
      <Card list={doses.length > 0}>
        {doses.slice(0, MOST_SHOWN).map((dose) => (
          <PastDoseRow key={dose.id} dose={dose} moment={moment} />
        ))}
        {doses.length === 0 && <Text variant="secondary">No recent doses.</Text>}
      </Card>
    </>
  );
}
