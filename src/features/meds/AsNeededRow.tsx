import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { nameWithDose, usualAmount } from '@/core/medications';
import { MINUTE_MS, type Instant, type Moment } from '@/core/time';
import { joinDetails, joinLines } from '@/core/wording';
import { logAsNeededDose, type AsNeededUse } from '@/data/medications';
import type { Saved } from '@/data/store';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { useFormats } from '@/ui/formats';
import { LogRow } from '@/ui/LogRow';
import { UndoButton } from '@/ui/UndoButton';
import { lastLoggedInWords } from './dose-wording';

const UNDO_MS = 2 * MINUTE_MS;

interface AsNeededRowProps {
  use: AsNeededUse;
  moment: Moment;
  /** Is given the entry that the button has just logged, while it can still be undone. */
  onPress?(justLoggedId: string | undefined): void;
}

export function AsNeededRow({ use, moment, onPress }: AsNeededRowProps): ReactElement {
  const formats = useFormats();
  const save = useSave();
  const [press, setPress] = useState<{ at: Instant; saved?: Saved<string> } | null>(null);
  const { id, name, instructions } = use.plan.medication;
  const title = nameWithDose(name, usualAmount(use.plan, moment).amount);
  const logged = press && moment.now - press.at < UNDO_MS ? press : null;

  // Each press makes a new entry, so the button leaves at once: a double tap must not log two doses.
  async function log(): Promise<void> {
    setPress({ at: moment.now });
    const saved = await save((tx) => logAsNeededDose(tx, id), { announce: `${title} logged` });
    setPress(saved && { at: moment.now, saved });
  }

  async function undo(): Promise<void> {
    await logged?.saved?.undo();
    setPress(null);
  }

  function open(): void {
    setPress(null);
    onPress?.(logged?.saved?.value);
  }

  const detail = [
    joinDetails('As needed', `${use.timesIn24Hours} in 24 h`),
    lastLoggedInWords(use.lastTakenAt, moment, formats),
    instructions,
  ];
  return (
    <LogRow title={title} detail={joinLines(...detail)} onPress={onPress && open}>
      <View style={styles.slot}>
        {logged ? (
          <UndoButton spokenLabel={`Undo ${title}`} onPress={undo} />
        ) : (
          <Button label="Log dose" spokenLabel={`Log dose of ${title}`} onPress={log} />
        )}
      </View>
    </LogRow>
  );
}

// Undo is the narrower button; the words beside it must not reflow.
const styles = StyleSheet.create({ slot: { minWidth: 102 } });
