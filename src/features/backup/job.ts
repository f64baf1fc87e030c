import { useCallback, useState } from 'react';
import type { OnProgress } from '@/core/batches';
import { useAttempt } from '@/state/save';

const STEPS_SHOWN = 50;

interface Job {
  running: { label: string; done: number } | null;
  /** Runs long work with a progress bar. If it fails, shows `failure` with the cause. */
  run(label: string, failure: string, work: (onProgress: OnProgress) => Promise<void>): Promise<void>;
}

export function useJob(): Job {
  const attempt = useAttempt();
  const [label, setLabel] = useState<string | null>(null);
  const [done, setDone] = useState(0);
  const run: Job['run'] = useCallback(
    async (name, failure, work) => {
      setLabel(name);
      setDone(0);
      await attempt(failure, () =>
        work((part) => setDone(Math.min(1, Math.floor(part * STEPS_SHOWN) / STEPS_SHOWN))),
      );
      setLabel(null);
    },
    [attempt],
  );
  return { running: label === null ? null : { label, done }, run };
}
