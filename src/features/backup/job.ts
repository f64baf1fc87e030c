import { useCallback, useState } from 'react';
import type { OnProgress } from '@/core/batches';
import { whileAwake } from '@/platform/long-task';

const STEPS_SHOWN = 50;

interface Job {
  running: { label: string; done: number } | null;
  /** Runs long work and follows its progress. It rejects if the work does. */
  run(label: string, work: (onProgress: OnProgress) => Promise<void>): Promise<void>;
}

export function useJob(): Job {
  const [label, setLabel] = useState<string | null>(null);
  const [done, setDone] = useState(0);
  const run: Job['run'] = useCallback((name, work) => {
    setLabel(name);
    setDone(0);
    const show: OnProgress = (part) => setDone(Math.min(1, Math.floor(part * STEPS_SHOWN) / STEPS_SHOWN));
    return whileAwake(() => work(show)).finally(() => setLabel(null));
  }, []);
  return { running: label === null ? null : { label, done }, run };
}
