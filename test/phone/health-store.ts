import { healthKit } from '@kingstinct/react-native-healthkit';
import { Platform } from 'react-native';
import { healthConnect } from 'react-native-health-connect';
import { at } from '../time';

const isApple = Platform.OS === 'ios';
const APPLE = { steps: 'StepCount', exercise: 'AppleExerciseTime', restingHr: 'RestingHeartRate' };
const ANDROID = { steps: 'Steps', exercise: 'ExerciseSession', restingHr: 'RestingHeartRate' };

/** The fake of this phone's health library. */
export const phoneHealth = isApple ? healthKit : healthConnect;
export const STORE_NAME = isApple ? 'Apple Health' : 'Health Connect';

export function resetHealth(answer: 'allow' | 'refuse') {
  phoneHealth.reset();
  phoneHealth.allows = () => answer === 'allow';
}

/** Records steps, minutes of exercise or a heart rate at a London time such as "2026-03-02 09:00". */
export function recordHealth(kind: keyof typeof APPLE, time: string, value: number) {
  const start = at(time);
  const end = start + (kind === 'exercise' ? value : 1) * 60_000;
  if (isApple) healthKit.samples.push({ type: APPLE[kind], start, end, value });
  else healthConnect.records.push({ type: ANDROID[kind], start, end, ...(kind !== 'exercise' && { value }) });
}

/** Records a time in bed, with the part of it spent asleep. */
export function recordSleep(inBed: [string, string], asleep: [string, string]) {
  const [[start, end], [asleepFrom, asleepTo]] = [inBed, asleep].map((span) => span.map((time) => at(time)));
  if (isApple) {
    healthKit.samples.push(
      { type: 'SleepAnalysis', start, end, value: 0 },
      { type: 'SleepAnalysis', start: asleepFrom, end: asleepTo, value: 3 },
    );
  } else {
    const stages = [
      { stage: 1, start, end: asleepFrom },
      { stage: 4, start: asleepFrom, end: asleepTo },
      { stage: 7, start: asleepTo, end },
    ];
    healthConnect.records.push({ type: 'SleepSession', start, end, stages });
  }
}
