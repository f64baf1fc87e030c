import { useFocusEffect } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { currentRound, isOpen, isOwed, type ExerciseDay, type ExerciseRound } from '@/core/exercises';
import type { LocalDate } from '@/core/time';
import { readExerciseDay } from '@/data/exercises';
import { onForeground } from '@/platform/clock';
import { useMoment } from '@/state/moment';
import { useRead } from '@/state/read';
import { useNavigator } from '@/state/routes';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { useFormats } from '@/ui/formats';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { size } from '@/ui/theme';
import { ExtraRow } from './ExtraRow';
import { NoPrograms } from './NoPrograms';
import { RoundRows } from './RoundRows';
import { nothingDueText, roundName } from '../wording';

/** The round on show. Once touched it stays, so nothing moves under the thumb, until the screen or the app is left. */
function useShownRound(
  day: ExerciseDay,
  kind: ExerciseRound['kind'],
): { round?: ExerciseRound; next?: ExerciseRound; keep(round: ExerciseRound): void } {
  const { today, time } = useMoment();
  const [keptKey, setKeptKey] = useState<string | null>(null);
  useFocusEffect(
    useCallback(() => {
      const stop = onForeground(() => setKeptKey(null));
      return () => {
        stop();
        setKeptKey(null);
      };
    }, []),
  );
  const rounds = day.rounds.filter((round) => round.kind === kind);
  const round =
    rounds.find(({ key }) => key === keptKey) ?? currentRound(rounds, day.date === today ? time : null);
  const unfinished = rounds.filter(({ slots }) => slots.some(isOpen));
  const next = unfinished.find(({ key }) => round && key > round.key) ?? unfinished[0];
  return { round, next, keep: ({ key }) => setKeptKey(key) };
}

function DayCard({ day }: { day: ExerciseDay }): ReactElement {
  const formats = useFormats();
  const navigator = useNavigator();
  const due = useShownRound(day, 'due');
  const weekly = useShownRound(day, 'weeklyTarget');
  const uncounted = day.prescribed.filter(({ version }) => !isOwed(version.prescription.schedule));
  const openLog = (): void => navigator.navigate('SessionLog', { date: day.date });
  const dueName = due.round && roundName(due.round, day.rounds, formats);

  const rowsOf = ({ round, next, keep }: typeof due, isPrimary: boolean): ReactElement | undefined =>
    round && (
      <RoundRows
        key={round.key}
        round={round}
        day={day}
        isPrimary={isPrimary}
        onTouch={() => keep(round)}
        whenFinished={
          next && (
            <Button
              label={next.key > round.key ? 'Next round' : 'Earlier round'}
              onPress={() => keep(next)}
            />
          )
        }
      />
    );

  return (
    <Card
      title="Exercises"
      aside={
        <Tappable
          aria-label={dueName ? `${dueName}. Session log` : undefined}
          onPress={openLog}
          style={styles.link}
        >
          <Text variant="secondary">{dueName ?? 'Session log'}</Text>
          <Icon icon={ChevronRight} color="ink2" size={20} />
        </Tappable>
      }
    >
      {rowsOf(due, true)}
      {due.round && weekly.round && <Divider />}
      {weekly.round && <Text variant="caption">Any day this week</Text>}
      {rowsOf(weekly, !due.round)}
      {(due.round || weekly.round) && uncounted.length > 0 && <Divider />}
      {uncounted.map((exercise) => (
        <ExtraRow key={exercise.plan.exercise.id} exercise={exercise} day={day} onPress={openLog} />
      ))}
      {!due.round && !weekly.round && uncounted.length === 0 && (
        <Text variant="secondary">{nothingDueText(day)}</Text>
      )}
    </Card>
  );
}

export function ExercisesCard({ date }: { date: LocalDate }): ReactElement | null {
  const day = useRead(readExerciseDay, date);
  if (!day) return null;
  return day.hasPrograms ? <DayCard key={date} day={day} /> : <NoPrograms />;
}

const styles = StyleSheet.create({
  // A full-size target that takes no more room than the title beside it.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    marginTop: -13,
    marginBottom: -10,
    maxWidth: '100%',
  },
});
