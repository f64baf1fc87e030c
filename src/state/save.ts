import { useCallback } from 'react';
import { causeOf } from '@/core/wording';
import type { Saved, Tx } from '@/data/store';
import { useFeedback } from '@/ui/feedback';
import { useServices } from './services';

/** Runs `work`. If it fails, shows `failure` with the cause and gives null. */
export type Attempt = <Value>(
  failure: string,
  work: () => Promise<Value>,
) => Promise<{ value: Value } | null>;

export function useAttempt(): Attempt {
  const feedback = useFeedback();
  return useCallback(
    async (failure, work) => {
      try {
        return { value: await work() };
      } catch (error) {
        feedback.problem(`${failure} ${causeOf(error)}`);
        return null;
      }
    },
    [feedback],
  );
}

interface SaveOptions {
  /** Shown, and read out, with an Undo button. */
  toast?: string;
  /** Read out only, for a screen that shows the result in place. */
  announce?: string;
}

/** Stores all of `work` or none. On failure it says why and gives null, so that the caller stays where it is. */
export type Save = <Value>(
  work: (tx: Tx) => Promise<Value>,
  options?: SaveOptions,
) => Promise<Saved<Value> | null>;

export function useSave(): Save {
  const { store } = useServices();
  const feedback = useFeedback();
  const attempt = useAttempt();
  return useCallback(
    async (work, { toast, announce } = {}) => {
      const saved = (await attempt('Not saved.', () => store.write(work)))?.value;
      if (!saved) return null;
      const undo = async (): Promise<void> => {
        if (await attempt('Not undone.', saved.undo)) feedback.announce('Undone');
      };
      if (toast) feedback.toast({ message: toast, undo });
      if (announce) feedback.announce(announce);
      return { value: saved.value, undo };
    },
    [store, feedback, attempt],
  );
}
