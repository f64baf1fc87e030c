import { changeAppState, press, see, setPhoneTime, startFresh } from '@test/phone/app';

test('Today rolls over when the app returns on another day', async () => {
  await startFresh('2026-03-02 23:50');
  await see(/Mon 2 Mar/);
  setPhoneTime('2026-03-03 07:00');
  await changeAppState('active');
  await see(/Tue 3 Mar/);
  await press('Settings');
  expect(await see('Import a file')).toHaveLength(1);
});
