import { useState, type ReactElement } from 'react';
import {
  prescriptionText,
  REASON_WORDS,
  scheduleText,
  SESSION_REASONS,
  versionOn,
  type ExerciseFigures,
} from '@/core/exercises';
import { addDays, type Formats } from '@/core/time';
import { countOf, joinDetails, joinLines } from '@/core/wording';
import { cancelExerciseEnd, readExerciseWithFigures } from '@/data/exercises';
import { exerciseVersions } from '@/data/schema';
import { Attachments } from '@/features/records';
import { RivalValue } from '@/features/sync';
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
import { PausedBanner, PausesCard } from '../PauseParts';
import { PauseSheet, type PauseTarget } from '../PauseSheet';
import { VideoButton } from '../VideoButton';
import { countedPeriod, prescriptionLines } from '../wording';
import { ExerciseActions } from './ExerciseActions';
import { VersionHistory } from './VersionHistory';

function answersText({ painDuring, reasons, pausedDays }: ExerciseFigures, formats: Formats): string {
  const given = SESSION_REASONS.map((reason) =>
    reasons[reason] ? `${REASON_WORDS[reason].toLowerCase()} (${reasons[reason]})` : null,
  );
  return joinLines(
    painDuring &&
      `Pain during: mean ${formats.number(painDuring.mean, 1)}, peak ${painDuring.peak} (${countOf(painDuring.ratings, 'rating')})`,
    given.some(Boolean) ? `Skipped or stopped short: ${joinDetails(...given)}` : null,
    pausedDays > 0 ? `${countOf(pausedDays, 'day')} paused` : null,
  );
}

export function ExerciseScreen({ navigation, route }: ScreenProps<'Exercise'>): ReactElement | null {
  const today = useToday();
  const formats = useFormats();
  const save = useSave();
  const found = useRead(readExerciseWithFigures, route.params.id, today);
  const [editedPause, setEditedPause] = useState<PauseTarget | null>(null);
  if (found === undefined) return null;
  if (found === null) return <Gone what="Exercise" />;

  const { plan, adherence } = found;
  const { id, name, until, videoLink, programId } = plan.exercise;
  const version = versionOn(plan, today);
  const { prescription } = version;
  const amount = prescriptionText(prescription);
  const hasEnded = until !== null && until < today;
  const pauses = plan.pauses.filter(({ exerciseId }) => exerciseId !== null);
  const answers = adherence.exercises[0] && answersText(adherence.exercises[0], formats);
  const keepGoing = {
    label: 'Keep it going',
    onPress: () => save((tx) => cancelExerciseEnd(tx, id), { toast: `${name} carries on` }),
  };

  return (
    <Screen
      title={name}
      subtitle={plan.program.name}
      onBack={navigation.goBack}
      footer={
        !hasEnded && (
          <Button
            label="Update"
            spokenLabel={`Update ${name}`}
            onPress={() => navigation.navigate('ExerciseUpdate', { id })}
          />
        )
      }
    >
      {until && (
        <Banner
          message={`Its last day ${hasEnded ? 'was' : 'is'} ${formats.fullDate(until)}.`}
          action={until >= addDays(today, -1) ? keepGoing : undefined}
        />
      )}
      <PausedBanner pauses={pauses} />
      <Card>
        <Stack gap="tight">
          {amount ? <Text variant="section">{amount}</Text> : null}
          <Text color="ink2">{scheduleText(prescription.schedule, formats)}</Text>
        </Stack>
        {prescription.note && <Text>{prescription.note}</Text>}
        {videoLink && <VideoButton link={videoLink} />}
      </Card>
      <RivalValue
        table={exerciseVersions}
        rowId={version.id}
        field="prescription"
        label="prescription"
        describe={(other) => joinLines(prescriptionLines(other, formats), other.note)}
      />
      <AdherenceCard tally={adherence.total} period={countedPeriod(adherence.range, plan.program, formats)}>
        {answers ? <Text variant="secondary">{answers}</Text> : null}
      </AdherenceCard>
      <VersionHistory plan={plan} />
      <PausesCard pauses={pauses} onEdit={setEditedPause} />
      <Attachments ownerId={id} title="Photos" />
      <ExerciseActions
        plan={plan}
        hasEnded={hasEnded}
        onPause={() => setEditedPause({ programId, exerciseId: id })}
      />
      {editedPause && <PauseSheet name={name} pause={editedPause} onClose={() => setEditedPause(null)} />}
    </Screen>
  );
}
