import type { ReactElement } from 'react';
import { percentText } from '@/core/adherence';
import {
  asNeededInWords,
  currentVersion,
  doseAdherence,
  doseSplitInWords,
  isFinished,
  planStatus,
} from '@/core/medications';
import { joinLines } from '@/core/wording';
import { readMedicationDetail, resumeMedication, type MedicationDetail } from '@/data/medications';
import { useRead } from '@/state/read';
import { useNavigator, type ScreenProps } from '@/state/routes';
import { useSave } from '@/state/save';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { Gone } from '@/ui/Gone';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { AsNeededRow } from '../AsNeededRow';
import { supplyInWords } from '../dose-wording';
import { standingOf } from '../plan-wording';
import { RecentDoses } from '../RecentDoses';
import { MedicationActions } from './MedicationActions';
import { ScheduleCard } from './ScheduleCard';

export function MedicationScreen({ navigation, route }: ScreenProps<'Medication'>): ReactElement | null {
  const { id } = route.params;
  const detail = useRead(readMedicationDetail, id);
  if (!detail) return detail === null ? <Gone what="Medicine" /> : null;
  const { plan, asNeeded, lastMonth } = detail;
  const { moment } = lastMonth;
  const edit = (): void => navigation.navigate('MedicationForm', { id });

  return (
    <Screen
      title={plan.medication.name}
      onBack={navigation.goBack}
      actions={<Button label="Edit" onPress={edit} />}
    >
      <Standing {...detail} />
      {asNeeded && (
        <Card>
          <AsNeededRow use={asNeeded} moment={moment} />
        </Card>
      )}
      <ScheduleCard plan={plan} moment={moment} />
      <Counts {...detail} />
      <RecentDoses doses={lastMonth.doses} moment={moment} medicationId={id} />
      <MedicationActions plan={plan} moment={moment} />
    </Screen>
  );
}

function Standing({ plan, lastMonth: { moment } }: MedicationDetail): ReactElement | null {
  const formats = useFormats();
  const save = useSave();
  const { id, name } = plan.medication;
  const standing = standingOf(plan, moment, formats);
  if (!standing || planStatus(plan, moment) === 'upcoming') return null;
  const action = {
    label: isFinished(plan, moment) ? 'Start again' : 'Resume now',
    onPress: () => save((tx) => resumeMedication(tx, id), { toast: `${name} resumed` }),
  };
  return <Banner title={standing} message="No doses are due, and there are no reminders." action={action} />;
}

function Counts({ plan, supply, lastMonth }: MedicationDetail): ReactElement {
  const formats = useFormats();
  const navigator = useNavigator();
  const { id } = plan.medication;
  const { asNeeded } = currentVersion(plan, lastMonth.moment).regimen;
  const lines = lastMonth.tally.medications.flatMap((tally) => [
    doseAdherence(tally.counts).scheduled + tally.counts.extra > 0 &&
      `${percentText(doseAdherence(tally.counts))}: ${doseSplitInWords(tally)}`,
    tally.counts.asNeeded > 0 && `As needed: ${asNeededInWords(tally)}`,
  ]);
  return (
    <Card list>
      <ListRow title="Last 30 days" detail={joinLines(...lines) || 'No doses counted'} />
      <ListRow
        title="Supply"
        detail={supply ? supplyInWords(supply, formats) : 'Not counted'}
        onPress={() => navigator.navigate('MedicationSupply', { id })}
      />
      <ListRow
        title={asNeeded ? 'Log another time or amount' : 'Log an extra dose'}
        onPress={() => navigator.navigate('Dose', { medicationId: id })}
      />
    </Card>
  );
}
