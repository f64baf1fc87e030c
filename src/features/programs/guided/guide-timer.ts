import { useEffect, useState } from 'react';
import { enterStep, positionAt, type GuidePosition, type GuideStep } from '@/core/exercises/guide';
import { useServices } from '@/state/services';

const TICK_MS = 100;

export interface GuideTimer {
  position: GuidePosition;
  isRunning: boolean;
  start(): void;
  pause(): void;
  /** With `running`, even a step that would wait for a tap starts at once. */
  goTo(step: number, running?: boolean): void;
}

/** Only taps change what is kept. The ticks just look at the clock again. */
export function useGuideTimer(
  steps: GuideStep[],
  initial: GuidePosition,
  onTap: (position: GuidePosition) => void,
): GuideTimer {
  const { clock } = useServices();
  const [tapped, setTapped] = useState(initial);
  const [now, setNow] = useState(() => clock.now());
  const position = positionAt(steps, tapped, now);
  const isRunning = position.runningSince !== null;

  useEffect(() => {
    if (!isRunning) return;
    const ticks = setInterval(() => setNow(clock.now()), TICK_MS);
    return () => clearInterval(ticks);
  }, [clock, isRunning]);

  const tap = (decide: (instant: number) => GuidePosition): void => {
    const instant = clock.now();
    const next = decide(instant);
    setNow(instant);
    setTapped(next);
    onTap(next);
  };

  return {
    position,
    isRunning,
    start: () => tap((instant) => ({ ...position, runningSince: instant })),
    pause: () => tap((instant) => ({ ...positionAt(steps, tapped, instant), runningSince: null })),
    goTo: (step, running) =>
      tap((instant) =>
        running ? { step, elapsedMs: 0, runningSince: instant } : enterStep(steps, step, instant),
      ),
  };
}
