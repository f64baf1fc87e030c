import { useSyncExternalStore } from 'react';
import { createListeners, type Unsubscribe } from '@/core/listeners';
import { hasPassed, MINUTE_MS, momentOf, type LocalDate, type Moment } from '@/core/time';
import { onForeground } from '@/platform/clock';
import { useServices, type Services } from './services';

/** Tells the screens when what they show may have aged: each minute, each return to the app, and each save. */
export interface Pulse {
  moment(): Moment;
  subscribe(listener: () => void): Unsubscribe;
}

function createPulse({ store, clock }: Services): Pulse {
  const listeners = createListeners();
  let moment = momentOf(clock);
  let subscribers = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let sources: Unsubscribe[] = [];

  const beat = (): void => {
    if (hasPassed(moment, clock)) moment = momentOf(clock);
    clearTimeout(timer);
    timer = setTimeout(beat, MINUTE_MS - (clock.now() % MINUTE_MS));
    listeners.notify();
  };

  return {
    moment: () => moment,
    subscribe: (listener) => {
      if (subscribers++ === 0) {
        sources = [onForeground(beat), store.onCommit(beat), () => clearTimeout(timer)];
        beat();
      }
      const remove = listeners.add(listener);
      return () => {
        remove();
        if (--subscribers === 0) sources.forEach((stop) => stop());
      };
    },
  };
}

const pulses = new WeakMap<object, Pulse>();

export function usePulse(): Pulse {
  const services = useServices();
  const pulse = pulses.get(services.store) ?? createPulse(services);
  pulses.set(services.store, pulse);
  return pulse;
}

/** Right to the minute, and renders again each minute. Prefer `useToday` where the date is enough. */
export function useMoment(): Moment {
  const pulse = usePulse();
  return useSyncExternalStore(pulse.subscribe, pulse.moment);
}

export function useToday(): LocalDate {
  const pulse = usePulse();
  return useSyncExternalStore(pulse.subscribe, () => pulse.moment().today);
}
