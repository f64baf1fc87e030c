import type { Transport } from './transport';

export interface Interruptible {
  transport: Transport;
  /** Makes every waiting and later call reject at once, so that the person never waits for a slow server. */
  interrupt(): void;
  /** Resolves once the calls already sent have ended. An upload that landed after a purge would outlive it. */
  drained(): Promise<unknown>;
}

export class Interrupted extends Error {}

export function interruptible(inner: Transport): Interruptible {
  const waiting = new Map<Promise<unknown>, (reason: Interrupted) => void>();
  let isInterrupted = false;

  const call = <Value>(start: () => Promise<Value>): Promise<Value> =>
    new Promise((resolve, reject) => {
      if (isInterrupted) throw new Interrupted();
      const sent = start();
      waiting.set(sent, reject);
      sent.finally(() => waiting.delete(sent)).then(resolve, reject);
    });

  return {
    transport: {
      confirmsUploads: inner.confirmsUploads,
      list: () => call(() => inner.list()),
      read: (name) => call(() => inner.read(name)),
      create: (name, bytes) => call(() => inner.create(name, bytes)),
      remove: (name) => call(() => inner.remove(name)),
    },
    interrupt() {
      isInterrupted = true;
      for (const reject of waiting.values()) reject(new Interrupted());
    },
    drained: () => Promise.allSettled(waiting.keys()),
  };
}
