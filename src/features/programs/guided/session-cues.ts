import { useCallback, useEffect, useRef, useState } from 'react';
import { causeOf } from '@/core/wording';
import { onForeground } from '@/platform/clock';
import { openSessionCues } from '@/platform/session-cues';
import type { Cue, SessionCues } from '@/platform/session-cues/contract';
import { useAttempt } from '@/state/save';

/** Keeps the screen on while mounted. A cue that fails never stops the session: `trouble` says what is missing. */
export function useSessionCues(withSound: boolean): { play(cue: Cue): void; trouble: string | null } {
  const attempt = useAttempt();
  const cues = useRef<SessionCues>(null);
  const [soundTrouble, setSoundTrouble] = useState<string | null>(null);
  const [maySleep, setMaySleep] = useState(false);

  useEffect(() => {
    const opened = openSessionCues();
    cues.current = opened;
    const keepOn = (): void =>
      void opened.keepScreenOn().then(
        () => setMaySleep(false),
        () => setMaySleep(true),
      );
    keepOn();
    // A browser lets go of the screen whenever the page is hidden.
    const stop = onForeground(keepOn);
    return () => {
      stop();
      void attempt('The screen may stay on.', () => opened.close());
    };
  }, [attempt]);

  const play = useCallback(
    (cue: Cue) =>
      void cues.current?.play(cue, withSound).then(
        () => setSoundTrouble(null),
        (error: unknown) => setSoundTrouble(`No sound: ${causeOf(error)}`),
      ),
    [withSound],
  );
  return {
    play,
    trouble:
      soundTrouble ??
      (maySleep ? 'This device will not keep the screen on. The timer runs regardless.' : null),
  };
}
