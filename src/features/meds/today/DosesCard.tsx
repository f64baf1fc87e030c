import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { isEditable, planStatus, type LoggedDose } from '@/core/medications';
import { instantAt, type LocalDate } from '@/core/time';
import { joinDetails } from '@/core/wording';
import { readDoseDay, type DoseDay } from '@/data/medications';
import { useRead } from '@/state/read';
import { useNavigator } from '@/state/routes';
import { Button } from '@/ui/Button';
import { Divider } from '@/ui/Divider';
import { EmptyState } from '@/ui/EmptyState';
import { useFormats } from '@/ui/formats';
import { LogRow } from '@/ui/LogRow';
import { Text } from '@/ui/Text';
import { AsNeededRow } from '../AsNeededRow';
import { addressOf, outcomeOf, supplyInWords } from '../dose-wording';
import { ScheduledDoses } from './ScheduledDoses';
import { ZoneNotice } from './ZoneNotice';

export function DosesCard({ date }: { date: LocalDate }): ReactElement | null {
  const navigation = useNavigator();
  const day = useRead(readDoseDay, date);
  if (!day) return null;
  if (date !== day.moment.today) return <EarlierDay date={date} day={day} />;

  const add = {
    label: 'Add',
    spokenLabel: 'Add a medicine',
    onPress: () => navigation.navigate('MedicationForm'),
  };
  return (
    <>
      <ZoneNotice day={day} />
      {day.plans.length === 0 ? (
        <EmptyState icon={Pill} title="No medicines yet" message="Add any you take" action={add} />
      ) : (
        <Today key={date} day={day} />
      )}
    </>
  );
}

function Today({ day }: { day: DoseDay }): ReactElement {
  const formats = useFormats();
  const navigation = useNavigator();
  const { moment, plans, scheduled, asNeeded } = day;
  const extras = day.unscheduled.filter(({ entry }) => entry.kind === 'extra');
  const remarks = [
    ...plans
      .filter((plan) => planStatus(plan, moment) === 'paused')
      .map(({ medication }) => `${medication.name} is paused`),
    ...day.lowSupplies.map((supply) => `${supply.plan.medication.name}: ${supplyInWords(supply, formats)}`),
  ];
  return (
    <ScheduledDoses date={moment.today} doses={scheduled} moment={moment}>
      {scheduled.length + asNeeded.length === 0 && (
        <Text variant="secondary">No doses are scheduled today.</Text>
      )}
      {scheduled.length > 0 && asNeeded.length + extras.length > 0 && <Divider />}
      <UnscheduledRows doses={extras} />
      {asNeeded.map((use) => (
        <AsNeededRow
          key={use.plan.medication.id}
          use={use}
          moment={moment}
          onPress={(entryId) =>
            navigation.navigate('Dose', { medicationId: use.plan.medication.id, ...(entryId && { entryId }) })
          }
        />
      ))}
      {remarks.length > 0 && <Text variant="secondary">{remarks.join('\n')}</Text>}
    </ScheduledDoses>
  );
}

function EarlierDay({ date, day }: { date: LocalDate; day: DoseDay }): ReactElement | null {
  const navigation = useNavigator();
  const { moment, scheduled, unscheduled } = day;
  const canAdd = date < moment.today && isEditable(instantAt(date, '23:59', moment.zone), moment.now);
  const asNeeded = canAdd ? day.asNeeded : [];
  if (scheduled.length + unscheduled.length + asNeeded.length === 0) return null;
  return (
    <ScheduledDoses key={date} date={date} doses={scheduled} moment={moment}>
      {scheduled.length > 0 && unscheduled.length + asNeeded.length > 0 && <Divider />}
      <UnscheduledRows doses={unscheduled} />
      {asNeeded.map(({ plan: { medication } }) => (
        <LogRow key={medication.id} title={medication.name} detail="As needed">
          <Button
            label="Add dose"
            spokenLabel={`Add dose of ${medication.name}`}
            onPress={() => navigation.navigate('Dose', { medicationId: medication.id, date })}
          />
        </LogRow>
      ))}
    </ScheduledDoses>
  );
}

function UnscheduledRows({ doses }: { doses: LoggedDose[] }): ReactElement[] {
  const formats = useFormats();
  const navigation = useNavigator();
  return doses.map((dose) => (
    <LogRow
      key={dose.id}
      title={dose.plan.medication.name}
      detail={joinDetails(dose.entry.amount, dose.entry.kind === 'extra' ? 'extra dose' : 'as needed')}
      logged={outcomeOf(dose, formats)}
      onPress={() => navigation.navigate('Dose', addressOf(dose))}
    />
  ));
}
