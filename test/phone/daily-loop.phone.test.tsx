import { act, fireEvent, screen } from '@testing-library/react-native';
import { amountOf } from '@/core/exercises';
import { addExerciseFrom, saveProgram } from '@/data/exercises';
import { prescribed } from '../exercises';
import { PATIENCE, press, returnAt, see, startFresh } from './app';
import { sharedFile } from './sharing';
import { layOut, setPhoneWindow, webOnlyParts } from './native-views';

const find = (role: string, name: string | RegExp) => screen.findByRole(role, { name }, PATIENCE);

async function addProgram(tx) {
  const id = await saveProgram(tx, { name: 'Knee rehab', startDate: '2026-03-02' });
  const prescription = prescribed({ sets: amountOf(1), holdSec: amountOf(60) });
  for (const name of ['Heel prop', 'Wall sit'])
    await addExerciseFrom(tx, id, { name, videoLink: null, prescription }, '2026-03-02');
}

async function markLeftKnee() {
  await press('Where it hurts');
  await find('heading', 'Body map');
  await layOut();
  // On the front view, the person's left knee is on the right.
  const figure = await find('img', /Front of the body/);
  const [{ props: drawing }] = figure.queryAll(({ type }) => type.startsWith('RNSVGSvgView'));
  const scale = drawing.bbHeight / 532;
  await fireEvent.press(figure, {
    nativeEvent: { locationX: drawing.bbWidth / 2 + 28.5 * scale, locationY: 375 * scale },
  });
  await press('Intensity 7 of 10', 'radio');
  expect(webOnlyParts()).toEqual([]);
  await press('Save mark');
  await find('button', 'Left knee, front · 7');
  await press('Done');
}

async function lowerPainWithScreenReader() {
  await press('Full check-in');
  const pain = await find('slider', /^Pain/);
  await fireEvent(pain, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  await press('Save');
}

async function takeNewMedicine() {
  await press('Add a medicine');
  await fireEvent.changeText(await screen.findByLabelText('Name', {}, PATIENCE), 'Naproxen');
  await press('Add a time');
  await press('Save');
  await press('Mark Naproxen, 08:00, as taken');
  await find('button', /^Naproxen.*, Taken/);
}

test('a day’s check-in, body map, dose and exercises reach Trends and the shared report', async () => {
  setPhoneWindow(1);
  const { store } = await startFresh('2026-03-02 07:30');
  await act(() => store.write(addProgram));

  await press('Pain 6 of 10', 'radio');
  await markLeftKnee();
  await lowerPainWithScreenReader();
  await takeNewMedicine();

  await press('Mark Heel prop as done');
  await press('Continue');
  await press('Start');
  expect(webOnlyParts()).toEqual([]);
  await returnAt('2026-03-02 09:00');
  await press('Finish as done');
  await press('Finish');
  await see('2 of 2 logged');

  await press('Trends', 'tab');
  await press('7 days', 'radio');
  await see(/Mean 5\.0/);
  await see(/Mean 7\.0, peak 7/);

  await press('Today', 'tab');
  await press('Report');
  await press('Share PDF');
  const { text: report } = await sharedFile(1);
  for (const words of ['Exercises: 100% (2 of 2)', 'Naproxen', '1 of 1', 'Left knee'])
    expect(report).toContain(words);
});
