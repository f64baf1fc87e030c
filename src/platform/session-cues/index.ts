import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform, Vibration } from 'react-native';
import { CUE_VIBRATIONS, type Cue, type SessionCues } from './contract';
import { toneAddress } from './tone';

const KEEP_AWAKE_TAG = 'guided-session';

async function vibrate(cue: Cue): Promise<void> {
  // iOS has one fixed length of vibration, so there the start is a haptic tap to tell it from the stop.
  if (Platform.OS === 'ios' && cue === 'go') await notificationAsync(NotificationFeedbackType.Success);
  else Vibration.vibrate(Platform.OS === 'ios' ? undefined : [0, ...CUE_VIBRATIONS[cue]]);
}

export function openSessionCues(): SessionCues {
  const players = new Map<Cue, AudioPlayer>();
  let isClosed = false;

  return {
    async play(cue, withSound) {
      await vibrate(cue);
      if (!withSound) return;
      // The session has its own sound switch, and the person's music carries on.
      if (players.size === 0)
        await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      if (isClosed) return;
      const player = players.get(cue) ?? createAudioPlayer({ uri: toneAddress(cue) });
      if (players.has(cue)) await player.seekTo(0);
      players.set(cue, player);
      if (!isClosed) player.play();
    },
    keepScreenOn: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
    async close() {
      isClosed = true;
      for (const player of players.values()) {
        player.remove();
        player.release();
      }
      await deactivateKeepAwake(KEEP_AWAKE_TAG);
    },
  };
}
