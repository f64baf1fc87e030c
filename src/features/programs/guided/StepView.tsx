import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GuideStep } from '@/core/exercises/guide';
import { capitalised, joinDetails } from '@/core/wording';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { radius, useTheme } from '@/ui/theme';
import { TimerRing } from './TimerRing';

const MOST_PIPS = 20;

/** "Set 2 of 3 · Left side · Rep 4 of 10" */
export function counterText({ set, sets, side, rep, reps }: GuideStep): string {
  return joinDetails(
    sets > 1 && `Set ${set} of ${sets}`,
    side && `${capitalised(side)} side`,
    rep !== null && reps !== null && `Rep ${rep} of ${reps}`,
  );
}

function faceOf(
  { kind, seconds, reps, set, sets }: GuideStep,
  elapsedMs: number | null,
): { figure: string; unit: string; share: number } {
  if (seconds === null) {
    const share = kind === 'direction' ? 1 : (set - 1) / sets;
    return kind === 'count' && reps
      ? { figure: `${reps}`, unit: reps === 1 ? 'rep' : 'reps', share }
      : { figure: '–', unit: '', share };
  }
  const exactlyLeft = seconds - (elapsedMs ?? 0) / 1000;
  const left = Math.ceil(exactlyLeft);
  const share = exactlyLeft / seconds;
  const toGo = elapsedMs === null ? '' : ' left';
  if (left < 100) return { figure: `${left}`, unit: `${left === 1 ? 'second' : 'seconds'}${toGo}`, share };
  return {
    figure: `${Math.floor(left / 60)}:${`${left % 60}`.padStart(2, '0')}`,
    unit: `minutes${toGo}`,
    share,
  };
}

function Pips({ at, count }: { at: number; count: number }): ReactElement | null {
  const { colors } = useTheme();
  if (count < 2 || count > MOST_PIPS) return null;
  return (
    <View aria-hidden style={styles.pips}>
      {Array.from({ length: count }, (_, index) => {
        const backgroundColor = index + 1 < at ? colors.accent : index + 1 === at ? colors.card : colors.line;
        return (
          <View
            key={index}
            style={[styles.pip, { backgroundColor, borderColor: index < at ? colors.accent : colors.line }]}
          />
        );
      })}
    </View>
  );
}

interface StepViewProps {
  step: GuideStep;
  /** Null before the timer has been started. */
  elapsedMs: number | null;
}

export function StepView({ step, elapsedMs }: StepViewProps): ReactElement {
  const countsReps = step.reps !== null && step.seconds !== null && step.kind !== 'rest';
  return (
    <Stack gap="cards">
      <TimerRing
        label={step.label}
        isResting={step.kind !== 'work' && step.kind !== 'count'}
        {...faceOf(step, elapsedMs)}
      />
      <Text variant="row" centered>
        {counterText(step) || ' '}
      </Text>
      {countsReps ? (
        <Pips at={step.rep ?? 1} count={step.reps ?? 0} />
      ) : (
        <Pips at={step.set} count={step.sets} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  pips: { flexDirection: 'row', justifyContent: 'center', gap: 5 },
  pip: { flexBasis: 22, flexShrink: 1, height: 10, borderRadius: radius.round, borderWidth: 2 },
});
