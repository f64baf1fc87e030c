import { AppState } from 'react-native';
import type { Unsubscribe } from '@/core/listeners';
import { MINUTE_MS, type Clock } from '@/core/time';
import { deviceZone } from './locale';

export function onForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

/** Asking for the zone is slow, so it is asked once a minute and on each return to the app. */
export function createDeviceClock(): Clock {
  let known: { minute: number; zone: string } | null = null;
  onForeground(() => (known = null));
  return {
    now: () => Date.now(),
    zone: () => {
      const minute = Math.floor(Date.now() / MINUTE_MS);
      if (known?.minute !== minute) known = { minute, zone: deviceZone() };
      return known.zone;
    },
  };
}
