export type Cue = 'go' | 'stop' | 'finished';

/** Sound, vibration and a lit screen for one guided session. */
export interface SessionCues {
  /** Vibrates where the device can. Rejects if the sound could not be played. */
  play(cue: Cue, withSound: boolean): Promise<void>;
  /** Rejects if the device refuses, as a browser does on a low battery. */
  keepScreenOn(): Promise<void>;
  close(): Promise<void>;
}

/** Pitches in hertz, played one after another: high to start, low to stop, rising at the end. */
export const CUE_NOTES: Record<Cue, number[]> = { go: [880], stop: [587], finished: [587, 740, 880] };

/** Milliseconds on, off, on. */
export const CUE_VIBRATIONS: Record<Cue, number[]> = {
  go: [80],
  stop: [300],
  finished: [150, 100, 150, 100, 300],
};
