import type { Instant } from '@/core/time';
import { capitalised } from '@/core/wording';
import type { Prescription } from './prescription';

/** The guide's own pacing, which is no part of the prescription. */
const READY_SECONDS = 3;
const RELAX_SECONDS = 3;

export interface GuideStep {
  /** `count` and `direction` last until a tap; the others are timed. */
  kind: 'count' | 'direction' | 'ready' | 'work' | 'relax' | 'rest';
  label: string;
  seconds: number | null;
  /** The timer waits for a tap instead of following on from the step before. */
  waits: boolean;
  set: number;
  sets: number;
  side: 'left' | 'right' | null;
  /** Which of `reps` is being held. */
  rep: number | null;
  reps: number | null;
}

/** Where the guide stood at `runningSince`. The present is worked out from the clock, so nothing has to tick. */
export interface GuidePosition {
  step: number;
  elapsedMs: number;
  /** Null while paused or waiting. */
  runningSince: Instant | null;
}

export const GUIDE_START: GuidePosition = { step: 0, elapsedMs: 0, runningSince: null };

type Effort = Pick<GuideStep, 'kind' | 'label' | 'seconds'> & Partial<Pick<GuideStep, 'rep'>>;

function effortsOfSet({ holdSec, durationSec, intervals }: Prescription, reps: number | null): Effort[] {
  if (intervals) {
    return intervals.map(({ label, seconds }) => ({
      kind: 'work',
      label: capitalised(label ?? 'go'),
      seconds,
    }));
  }
  if (durationSec && reps === null) return [{ kind: 'work', label: 'Go', seconds: durationSec.min }];
  const timed = holdSec ?? durationSec;
  if (!timed) return [{ kind: 'count', label: 'Your pace', seconds: null }];
  return Array.from({ length: reps ?? 1 }, (_, index) => index + 1).flatMap((rep): Effort[] => [
    ...(rep > 1 ? [{ kind: 'relax', label: 'Relax', seconds: RELAX_SECONDS, rep } as const] : []),
    { kind: 'work', label: holdSec ? 'Hold' : 'Go', seconds: timed.min, rep },
  ]);
}

export function guideSteps(prescription: Prescription): GuideStep[] {
  const { repsBySet, restSec, intervals, perDirection } = prescription;
  const sets = repsBySet?.length ?? prescription.sets?.min ?? 1;
  const sides = prescription.side === 'each' ? (['left', 'right'] as const) : [null];
  const steps: GuideStep[] = [];

  for (let set = 1; set <= sets; set++) {
    const reps = repsBySet?.[set - 1] ?? prescription.reps?.min ?? null;
    const efforts = effortsOfSet(prescription, reps);
    const isTimed = efforts[0]?.seconds !== null;
    for (const side of sides) {
      const add = (effort: Effort, waits = false): void => {
        steps.push({ rep: null, ...effort, waits, set, sets, side, reps });
      };
      const startsSet = set > 1 && side !== 'right';
      if (startsSet && restSec) add({ kind: 'rest', label: 'Rest', seconds: restSec.min });
      const flowsOn = startsSet && intervals !== null && side === null && !perDirection;
      if (isTimed && !flowsOn)
        add(
          { kind: 'ready', label: 'Get ready', seconds: READY_SECONDS, rep: efforts[0]?.rep ?? null },
          !(startsSet && restSec),
        );
      for (const effort of efforts) add(effort);
      if (isTimed && perDirection) add({ kind: 'direction', label: 'Direction finished', seconds: null });
    }
  }
  return steps;
}

/** Runs the timers on to `now`, stopping at the first step that needs a tap. */
export function positionAt(steps: GuideStep[], position: GuidePosition, now: Instant): GuidePosition {
  if (position.runningSince === null) return position;
  let elapsedMs = position.elapsedMs + Math.max(0, now - position.runningSince);
  for (let step = position.step; ; step++) {
    const current = steps[step];
    if (!current?.seconds || (current.waits && step > position.step)) return { ...GUIDE_START, step };
    if (elapsedMs < current.seconds * 1000) return { step, elapsedMs, runningSince: now };
    elapsedMs -= current.seconds * 1000;
  }
}

/** Enters a step by a tap. Its timer starts unless it is one that waits. */
export function enterStep(steps: GuideStep[], step: number, now: Instant): GuidePosition {
  const entered = steps[step];
  return { step, elapsedMs: 0, runningSince: entered?.seconds && !entered.waits ? now : null };
}

/** The step with which the current set and side began, to go through it again in another direction. */
export function startOfEffort(steps: GuideStep[], step: number): number {
  return Math.max(
    0,
    steps.slice(0, step).findLastIndex(({ kind }) => kind === 'ready'),
  );
}
