import type { ReactElement } from 'react';
import { isOpen, type ExerciseDay } from '@/core/exercises';
import { earlierOf } from '@/core/time';
import { readExerciseDay } from '@/data/exercises';
import { useToday } from '@/state/moment';
import { useRead } from '@/state/read';
import { dateParam, type ScreenProps } from '@/state/routes';
import { Card } from '@/ui/Card';
import { DayStepper } from '@/ui/DayStepper';
import { useFormats } from '@/ui/formats';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { DayRounds } from './DayRounds';
import { ExtraEntryRow } from './ExtraEntryRow';
import { ExtraRow } from './ExtraRow';
import { NoPrograms } from './NoPrograms';
import { nothingDueText } from '../wording';

function DayLog({ day }: { day: ExerciseDay }): ReactElement {
  const rounds = day.rounds.filter(({ kind }) => kind !== 'reminderOnly');
  const stillOwed = new Set(rounds.flatMap(({ slots }) => slots.filter(isOpen).map(({ plan }) => plan)));
  const unscheduled = day.prescribed.filter(({ plan }) => !stillOwed.has(plan));
  const extras = day.prescribed.flatMap(({ plan, extras }) =>
    extras.map((entry) => ({ name: plan.exercise.name, entry })),
  );

  return (
    <>
      {rounds.length === 0 && (
        <Card>
          <Text variant="secondary">{nothingDueText(day)}</Text>
        </Card>
      )}
      <DayRounds rounds={rounds} day={day} />
      {unscheduled.length > 0 && (
        <Card title="Outside the schedule">
          {unscheduled.map((exercise) => (
            <ExtraRow key={exercise.plan.exercise.id} exercise={exercise} day={day} />
          ))}
        </Card>
      )}
      {extras.length > 0 && (
        <Card title="Also logged" aside="Not in percentages">
          {extras.map((extra) => (
            <ExtraEntryRow key={extra.entry.id} {...extra} />
          ))}
        </Card>
      )}
    </>
  );
}

export function SessionLogScreen({ navigation, route }: ScreenProps<'SessionLog'>): ReactElement {
  const today = useToday();
  const formats = useFormats();
  const date = earlierOf(dateParam(route.params.date) ?? today, today);
  const day = useRead(readExerciseDay, date);
  return (
    <Screen
      title="Session log"
      subtitle={formats.relativeDay(date, today)}
      onBack={navigation.goBack}
      toolbar={
        <DayStepper
          date={date}
          latest={today}
          onChange={(chosen) => navigation.setParams({ date: chosen })}
        />
      }
    >
      {day && (day.hasPrograms ? <DayLog key={date} day={day} /> : <NoPrograms />)}
    </Screen>
  );
}
