import { useState, type ReactElement } from 'react';
import { currentRound, isOpen, type ExerciseDay, type ExerciseRound } from '@/core/exercises';
import { joinDetails } from '@/core/wording';
import { useMoment } from '@/state/moment';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { roundName } from '../wording';
import { RoundRows } from './RoundRows';

/** With more rounds than this, as when they are hourly, one is open and the others are a row each. */
const MOST_UNFOLDED = 4;

export function DayRounds({ rounds, day }: { rounds: ExerciseRound[]; day: ExerciseDay }): ReactElement {
  const formats = useFormats();
  const { today, time } = useMoment();
  const unfinished = rounds.filter(({ slots }) => slots.some(isOpen));
  const current = currentRound(unfinished, day.date === today ? time : null);
  const [openKey, setOpenKey] = useState(current?.key);

  const titleOf = (round: ExerciseRound): string => {
    const name = roundName(round, day.rounds, formats);
    return round.kind === 'due' ? (name ?? 'Scheduled') : joinDetails('Any day this week', name);
  };
  const unfolded = (round: ExerciseRound): ReactElement => (
    <Card key={round.key} title={titleOf(round)}>
      <RoundRows round={round} day={day} isPrimary={round === current} />
    </Card>
  );
  const folded = (some: ExerciseRound[]): ReactElement | false =>
    some.length > 0 && (
      <Card list>
        {some.map((round) => (
          <ListRow
            key={round.key}
            title={titleOf(round)}
            value={`${round.slots.filter((slot) => !isOpen(slot)).length} of ${round.slots.length} logged`}
            onPress={() => setOpenKey(round.key)}
          />
        ))}
      </Card>
    );

  if (rounds.length <= MOST_UNFOLDED) return <>{rounds.map(unfolded)}</>;
  const place = rounds.findIndex(({ key }) => key === openKey);
  const open = rounds[place];
  return (
    <>
      {open && folded(rounds.slice(0, place))}
      {open && unfolded(open)}
      {folded(rounds.slice(place + 1))}
    </>
  );
}
