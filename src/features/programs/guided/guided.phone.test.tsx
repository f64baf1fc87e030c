import { screen, waitFor } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { prescribed } from '@test/exercises';
import { installApp, onboard, PATIENCE, press, returnAt, see } from '@test/phone/app';
import { amountOf } from '@/core/exercises';
import { addExerciseFrom, saveProgram } from '@/data/exercises';
import { toneAddress } from '@/platform/session-cues/tone';

const { heard, livePlayers } = require('expo-audio');
const { activeTags } = require('expo-keep-awake');

const until = (check: () => void) => waitFor(check, PATIENCE);

test('a guided hold sounds, vibrates, keeps the screen on and is right after the background', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  const { store } = await installApp('2026-03-02 09:00');
  await store.write(async (tx) => {
    const id = await saveProgram(tx, { name: 'Knee rehab', startDate: '2026-03-02' });
    const prescription = prescribed({ sets: amountOf(2), holdSec: amountOf(300), restSec: amountOf(300) });
    await addExerciseFrom(tx, id, { name: 'Heel prop', videoLink: null, prescription }, '2026-03-02');
  });
  await onboard();
  await press('Start with timer');
  await press('Start');
  expect(activeTags.size).toBe(1);

  await returnAt('2026-03-02 09:03');
  await until(() => expect(heard).toEqual([toneAddress('go')]));
  await returnAt('2026-03-02 09:08');
  await see('Rest');
  await returnAt('2026-03-02 09:13');
  await until(() => expect(heard).toEqual((['go', 'stop', 'go'] as const).map(toneAddress)));

  await press('Turn the sound off');
  await screen.findByRole('button', { name: 'Turn the sound on' }, PATIENCE);
  vibrate.mockClear();
  await returnAt('2026-03-02 10:00');
  await press('Finish as done');
  expect([heard.length, vibrate.mock.calls.length]).toEqual([3, 1]);

  await press('Finish');
  await see('1 of 1 logged');
  await until(() => expect([activeTags.size, livePlayers.size]).toEqual([0, 0]));
});
