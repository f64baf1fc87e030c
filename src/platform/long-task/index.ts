import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'long-task';

/** Lets the screen draw and taps be handled. */
export function nextTurn(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** A phone that locks itself suspends the app, and the work with it. */
export async function whileAwake<Value>(work: () => Promise<Value>): Promise<Value> {
  await activateKeepAwakeAsync(TAG);
  try {
    return await work();
  } finally {
    await deactivateKeepAwake(TAG);
  }
}
