import FileText from 'lucide-react-native/icons/file-text';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { timeSinceStart } from '@/core/conditions';
import { joinDetails } from '@/core/wording';
import { readConditions } from '@/data/conditions';
import { BackupSuggestion } from '@/features/backup';
import { PainCard } from '@/features/check-in';
import { HealthTiles } from '@/features/health';
import { DosesCard } from '@/features/meds';
import { ExercisesCard } from '@/features/programs';
import { NextAppointmentCard } from '@/features/records';
import { SyncQuestionBanner } from '@/features/sync';
import { useToday } from '@/state/moment';
import { useRead } from '@/state/read';
import type { ScreenProps } from '@/state/routes';
import { Button } from '@/ui/Button';
import { useFormats } from '@/ui/formats';
import { Screen } from '@/ui/Screen';
import { Cards, useHaveCardsRead } from './Cards';
import { LookBackCard } from './LookBackCard';

export function TodayScreen({ navigation }: ScreenProps<'Today'>): ReactElement {
  const today = useToday();
  const formats = useFormats();
  const [condition, another] =
    useRead(readConditions)?.filter(({ endDate }) => !endDate || today <= endDate) ?? [];
  const elapsed = condition && timeSinceStart(condition, today);
  const areRead = useHaveCardsRead(today);
  return (
    <Screen
      title="Today"
      subtitle={joinDetails(
        formats.weekdayAndDay(today),
        // "8 weeks since surgery" needs no title unless there is another condition, and so stays on one line.
        (!elapsed || !condition.startKind || another) && condition?.title,
        elapsed,
      )}
      actions={
        <>
          <Button label="Report" icon={FileText} onPress={() => navigation.navigate('Report')} />
          <Button
            label="Settings"
            icon={Settings2}
            iconOnly
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      beside={
        <Cards areRead={areRead}>
          <ExercisesCard date={today} />
          <NextAppointmentCard />
          <HealthTiles date={today} />
          <LookBackCard today={today} />
          <BackupSuggestion />
        </Cards>
      }
    >
      <Cards areRead={areRead}>
        <SyncQuestionBanner />
        <DosesCard date={today} />
        <PainCard date={today} />
      </Cards>
    </Screen>
  );
}
