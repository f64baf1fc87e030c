import { CUE_VIBRATIONS, type SessionCues } from './contract';
import { toneAddress } from './tone';

export function openSessionCues(): SessionCues {
  let wakeLock: Promise<WakeLockSentinel> | undefined;

  return {
    async play(cue, withSound) {
      // A browser allows neither until the page has been touched, as when a running timer is reloaded.
      if (!navigator.userActivation.hasBeenActive) return;
      if ('vibrate' in navigator) navigator.vibrate(CUE_VIBRATIONS[cue]);
      if (withSound) await new Audio(toneAddress(cue)).play();
    },
    async keepScreenOn() {
      wakeLock = navigator.wakeLock.request('screen');
      await wakeLock;
    },
    async close() {
      const [held] = await Promise.allSettled([wakeLock]);
      if (held.status === 'fulfilled') await held.value?.release();
    },
  };
}
