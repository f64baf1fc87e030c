import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactElement } from 'react';
import { daysPaused, planChanges, programStatusOn, tallyWithin } from '@/core/exercises';
import { lastDays } from '@/core/time';
import { countOf, joinDetails } from '@/core/wording';
import { readProgramWithFigures, restoreProgram } from '@/data/exercises';
import { useToday } from '@/state/moment';
import { useRead } from '@/state/read';
import type { ScreenProps } from '@/state/routes';
import { useSave } from '@/state/save';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { Gone } from '@/ui/Gone';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { AdherenceCard } from '../AdherenceCard';
import { PastedText } from '../PastedText';
import { PausedBanner, PausesCard } from '../PauseParts';
import { PauseSheet, type PauseTarget } from '../PauseSheet';
import { ShortList } from '../ShortList';
import { countedPeriod, figureText, programDates } from '../wording';
import { ProgramActions } from './ProgramActions';
import { ProgramExercises } from './ProgramExercises';

export function ProgramScreen({ navigation, route }: ScreenProps<'Program'>): ReactElement | null {
  const today = useToday();
  const formats = useFormats();
  const save = useSave();
  const found = useRead(readProgramWithFigures, route.params.id, today);
  const [editedPause, setEditedPause] = useState<PauseTarget | null>(null);
  if (found === undefined) return null;
  if (found === null) return <Gone what="Program" />;

  const { program, plans, adherence } = found;
  const isArchived = programStatusOn(program, found.pauses, today) === 'archived';
  const pauses = found.pauses.filter(({ kind, exerciseId }) => kind === 'pause' && exerciseId === null);
  const changes = planChanges(plans, { from: program.startDate, to: today }, formats).reverse();
  const pausedDays = daysPaused(pauses, adherence.range);
  const lastWeek = tallyWithin(adherence, lastDays(7, today));
  const notes = joinDetails(
    lastWeek.scheduled > 0 &&
      lastWeek.scheduled < adherence.total.scheduled &&
      `Last 7 days: ${figureText(lastWeek)}`,
    program.trackFrom && `Tracked from ${formats.day(program.trackFrom)}`,
    pausedDays > 0 && `${countOf(pausedDays, 'day')} paused`,
  );
  const restore = (): Promise<unknown> =>
    save((tx) => restoreProgram(tx, program.id), { toast: `${program.name} restored` });

  return (
    <Screen
      title={program.name}
      subtitle={programDates(program, formats)}
      onBack={navigation.goBack}
      actions={
        <Button
          label="Edit"
          spokenLabel="Edit the program"
          onPress={() => navigation.navigate('ProgramForm', { id: program.id })}
        />
      }
    >
      {isArchived ? (
        <Banner
          icon={Archive}
          title="Archived"
          message="Nothing is scheduled. Its record stays in Trends and reports."
          action={{ label: 'Restore', onPress: restore }}
        />
      ) : (
        <PausedBanner pauses={pauses} />
      )}
      <AdherenceCard tally={adherence.total} period={countedPeriod(adherence.range, program, formats)}>
        {notes ? <Text variant="secondary">{notes}</Text> : null}
      </AdherenceCard>
      <ProgramExercises program={program} plans={plans} adherence={adherence} />
      <PausesCard pauses={pauses} onEdit={setEditedPause} />
      {changes.length > 1 && (
        <Card title="Changes">
          <ShortList items={changes}>
            {({ date, text }, index) => (
              <Stack key={index} gap="none">
                <Text>{text}</Text>
                <Text variant="secondary">{formats.relativeDay(date, today)}</Text>
              </Stack>
            )}
          </ShortList>
        </Card>
      )}
      {program.sourceText && <PastedText text={program.sourceText} />}
      <ProgramActions
        program={program}
        plans={plans}
        isArchived={isArchived}
        onPause={() => setEditedPause({ programId: program.id, exerciseId: null })}
      />
      {editedPause && (
        <PauseSheet name={program.name} pause={editedPause} onClose={() => setEditedPause(null)} />
      )}
    </Screen>
  );
}
