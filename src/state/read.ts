import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Unsubscribe } from '@/core/listeners';
import type { Db, Traced } from '@/data/store';
import { usePulse } from './moment';
import { useServices } from './services';

type Reader<Args extends unknown[], Value> = (db: Db, ...args: Args) => Promise<Value>;
type Reading<Value> = Traced<Value> & { key: string };

interface Screen {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): Unsubscribe;
}

/**
 * The latest reading, which may be of earlier arguments. Given a screen, it rests while that is out of view and then
 * catches up. It listens for that, because `useIsFocused` would render both screens again on every navigation.
 */
export function useLiveReading<Args extends unknown[], Value>(
  active: boolean | Screen,
  read: Reader<Args, Value>,
  args: Args,
): { value: Value | undefined; matchesArgs: boolean } {
  const { store } = useServices();
  const pulse = usePulse();
  const key = JSON.stringify(args);
  const [reading, setReading] = useState<Reading<Value>>();
  const latest = useRef(reading);
  const run = useEffectEvent(() => store.trace((db) => read(db, ...args)));

  useEffect(() => {
    if (!active) return;
    const screen = active === true ? null : active;
    let state: 'idle' | 'reading' | 'stopped' = 'idle';
    const refresh = (): void => {
      const isFresh = latest.current?.key === key && !latest.current.isStale();
      if (state !== 'idle' || isFresh || screen?.isFocused() === false) return;
      state = 'reading';
      run().then(
        (traced) => {
          if (state === 'stopped') return;
          state = 'idle';
          latest.current = { ...traced, key };
          setReading(latest.current);
          refresh();
        },
        // Thrown while rendering, so that the error boundary shows it.
        (error: unknown) =>
          setReading(() => {
            throw error;
          }),
      );
    };
    const stops = [pulse.subscribe(refresh), screen?.addListener('focus', refresh)];
    refresh();
    return () => {
      state = 'stopped';
      stops.forEach((stop) => stop?.());
    };
  }, [active, key, pulse]);

  return { value: reading?.value, matchesArgs: reading?.key === key };
}

/**
 * What `read` gives for these arguments, kept up to date while the screen is in view. It is undefined until the first
 * answer. Everything that `read` depends on must be among the arguments, which must be JSON.
 */
export function useRead<Args extends unknown[], Value>(
  read: Reader<Args, Value>,
  ...args: Args
): Value | undefined {
  const { value, matchesArgs } = useLiveReading(useNavigation(), read, args);
  return matchesArgs ? value : undefined;
}

/** Like `useRead`, but keeps the last answer while new arguments are read, so that a search or a chart doesn't blink. */
export function useSteadyRead<Args extends unknown[], Value>(
  read: Reader<Args, Value>,
  ...args: Args
): Value | undefined {
  return useLiveReading(useNavigation(), read, args).value;
}
