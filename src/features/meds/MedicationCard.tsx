import type { ReactElement } from 'react';
import { currentVersion, doseAdherence, doseScheduleInWords, type MedicationTally } from '@/core/medications';
import { joinDetails, joinLines } from '@/core/wording';
import type { MedicineCabinet } from '@/data/medications';
import { useNavigator } from '@/state/routes';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { supplyInWords } from './dose-wording';
import { adherenceInWords, notTakenInWords, standingOf, titleOf, whatComesNext } from './plan-wording';
import { WeekGrid } from './WeekGrid';

interface MedicationCardProps {
  tally: MedicationTally;
  cabinet: MedicineCabinet;
}

export function MedicationCard({ tally: { plan, counts }, cabinet }: MedicationCardProps): ReactElement {
  const formats = useFormats();
  const navigator = useNavigator();
  const { moment, week } = cabinet;
  const { id } = plan.medication;
  const doses = cabinet.weekDoses.filter(
    ({ medicationId, state }) => medicationId === id && state !== 'untracked',
  );
  const supply = cabinet.supplies.find(({ count }) => count.id === id);
  const lines = [
    doseScheduleInWords(currentVersion(plan, moment).regimen, formats),
    standingOf(plan, moment, formats) ?? whatComesNext(plan, moment, formats),
    supply && supplyInWords(supply, formats),
  ];
  return (
    <Card>
      <ListRow
        title={titleOf(plan, moment)}
        detail={joinLines(...lines)}
        onPress={() => navigator.navigate('Medication', { id })}
      />
      {doseAdherence(counts).scheduled > 0 && (
        <>
          <WeekGrid doses={doses} week={week.range} />
          <Divider />
          <Row spread gap="tight">
            <Text variant="secondary">{joinDetails('7 days', notTakenInWords(counts))}</Text>
            <Text variant="secondary" color="ink">
              {adherenceInWords(counts)}
            </Text>
          </Row>
        </>
      )}
    </Card>
  );
}
