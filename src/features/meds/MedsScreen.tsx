import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { isFinished, type MedicationTally } from '@/core/medications';
import { readMedicineCabinet, type MedicineCabinet } from '@/data/medications';
import { NextReminderLine, RemindersOffBanner } from '@/features/reminders';
import { useRead } from '@/state/read';
import { useNavigator, type ScreenProps } from '@/state/routes';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { EmptyState } from '@/ui/EmptyState';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { space } from '@/ui/theme';
import { AsNeededRow } from './AsNeededRow';
import { supplyInWords } from './dose-wording';
import { MedicationCard } from './MedicationCard';
import { standingOf } from './plan-wording';
import { RecentDoses } from './RecentDoses';

export function MedsScreen({ navigation }: ScreenProps<'Meds'>): ReactElement {
  const cabinet = useRead(readMedicineCabinet);
  const add = (): void => navigation.navigate('MedicationForm');
  return (
    <Screen
      title="Meds"
      actions={<Button label="Add" spokenLabel="Add a medicine" icon={Plus} onPress={add} />}
      beside={cabinet && cabinet.week.medications.length > 0 && <Past cabinet={cabinet} />}
    >
      <NextReminderLine />
      <RemindersOffBanner />
      {cabinet?.week.medications.length === 0 ? (
        <EmptyState
          icon={Pill}
          title="No medicines yet"
          message="Add any you take, to be reminded and to log each dose"
        />
      ) : (
        cabinet && <Medications cabinet={cabinet} />
      )}
    </Screen>
  );
}

function Medications({ cabinet }: { cabinet: MedicineCabinet }): ReactElement {
  const formats = useFormats();
  const navigator = useNavigator();
  const { moment, asNeeded, supplies } = cabinet;
  const others = cabinet.week.medications.filter(({ plan }) => !asNeeded.some((use) => use.plan === plan));
  const finished = finishedIn(cabinet);
  const open = (id: string): void => navigator.navigate('Medication', { id });

  return (
    <>
      {others
        .filter((tally) => !finished.includes(tally))
        .map((tally) => (
          <MedicationCard key={tally.plan.medication.id} tally={tally} cabinet={cabinet} />
        ))}
      {asNeeded.length > 0 && (
        <>
          <SectionHeader title="As needed" />
          {asNeeded.map((use) => {
            const { id, name } = use.plan.medication;
            const supply = supplies.find(({ count }) => count.id === id);
            return (
              <Card key={id} style={{ paddingBottom: space.buttons }}>
                <AsNeededRow use={use} moment={moment} />
                <Divider />
                <ListRow
                  title="Details"
                  spokenLabel={`Details of ${name}`}
                  value={supply && supplyInWords(supply, formats)}
                  onPress={() => open(id)}
                />
              </Card>
            );
          })}
        </>
      )}
    </>
  );
}

function finishedIn({ week, moment }: MedicineCabinet): MedicationTally[] {
  return week.medications.filter(({ plan }) => isFinished(plan, moment));
}

function Past({ cabinet }: { cabinet: MedicineCabinet }): ReactElement {
  const formats = useFormats();
  const navigator = useNavigator();
  const { moment, history } = cabinet;
  const finished = finishedIn(cabinet);
  return (
    <>
      <RecentDoses doses={history} moment={moment} />
      {finished.length > 0 && (
        <>
          <SectionHeader title="No longer taken" />
          <Card list>
            {finished.map(({ plan }) => (
              <ListRow
                key={plan.medication.id}
                title={plan.medication.name}
                detail={standingOf(plan, moment, formats)}
                onPress={() => navigator.navigate('Medication', { id: plan.medication.id })}
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
