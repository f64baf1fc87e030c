import { act, waitFor } from '@testing-library/react-native';
import { seedDemo } from '@/data/demo';
import { readOpenQuestions, saveQuestion } from '@/data/records';
import { readSyncState } from '@/data/sync/link';
import { changeAppState, installApp, PATIENCE, press, see, startFresh } from '@test/phone/app';
import { phone } from '@test/reminders/fake-phone';
import { memoryCloud } from '@test/sync/cloud';
import { connectedDevice } from '@test/sync/device';
import { deleteAllTyping } from '@test/sync/phone';

jest.mock('expo-crypto', () => require('@test/sync/expo-crypto').expoCrypto);
jest.mock('@/platform/icloud', () => ({ iCloud: require('@/platform/icloud/drive').iCloudDrive }));
const { fakeICloud } = require('react-native-cloud-storage');
const { keychain } = require('expo-secure-store');

const QUESTION = { text: 'Can I drive?', askedOn: null, answer: null };

beforeEach(() => fakeICloud.reset());

/** Another iPhone on the account. What it writes reaches this one as placeholders. */
async function otherPhone() {
  const cloud = memoryCloud('icloud');
  for (const [name, { bytes }] of fakeICloud.container) cloud.files.set(name, bytes);
  const deliver = () => {
    fakeICloud.container = new Map(
      [...cloud.files].map(([name, bytes]) => [
        name,
        fakeICloud.container.get(name) ?? { bytes, presence: 'placeholder' },
      ]),
    );
  };
  return { ...(await connectedDevice(cloud)), deliver };
}

async function openSync() {
  await press('Settings');
  await press(/^Sync/);
}

test('iCloud is on from the start, says so in onboarding, and carries entries both ways', async () => {
  const { store } = await installApp();
  await press('I understand');
  await press('Skip');
  await see('iCloud sync is on');
  await press('Go to Today');
  await openSync();
  await act(() => store.write((tx) => saveQuestion(tx, QUESTION)));
  await changeAppState('background');
  await see('Saved to iCloud Drive');

  const other = await otherPhone();
  expect(await other.asked()).toEqual(['Can I drive?']);
  await other.ask('Can I swim?').then(other.sync).then(other.deliver);
  await changeAppState('active');
  await see('Waiting for 1 file from another device.');
  fakeICloud.finishDownloads();
  await press('Sync now');
  await see('Saved to iCloud Drive');
  expect(await store.read(readOpenQuestions)).toHaveLength(2);
});

test('signed out, it says "Not syncing", and an entry made meanwhile syncs on a later return', async () => {
  fakeICloud.signedIn = false;
  const { store } = await startFresh();
  await act(() => store.write((tx) => saveQuestion(tx, QUESTION)));
  await openSync();
  await see('Not syncing');
  await see(/iCloud Drive is signed out/);
  fakeICloud.signedIn = true;
  await changeAppState('active');
  await see('Saved to iCloud Drive');
  expect(await (await otherPhone()).asked()).toEqual(['Can I drive?']);
});

test('a delete-all that can’t reach iCloud says so, and erases the copy later', async () => {
  await startFresh();
  await changeAppState('active');
  const changeFiles = () => [...fakeICloud.container.keys()].filter((name) => name.includes('changes'));
  await waitFor(() => expect(changeFiles()).not.toEqual([]), PATIENCE);
  fakeICloud.signedIn = false;
  await deleteAllTyping('DELETE');
  await see(/The cloud copy is not yet erased/);
  fakeICloud.signedIn = true;
  await changeAppState('active');
  await waitFor(() => expect(changeFiles()).toEqual([]), PATIENCE);
});

test('delete-all in the demo touches no real entry, file, reminder, secret or cloud file', async () => {
  phone.reset('ios', null, { permission: 'granted' });
  const { store, files } = await installApp();
  await press('Look around with sample data');
  await see('Today');
  await act(() => seedDemo(store));
  await files.write('reports/april.pdf', new Uint8Array(1));
  keychain.set('sync-credentials', 'kept');
  await changeAppState('active');
  await waitFor(async () => {
    const { link, hasUnsent } = await store.read(readSyncState);
    expect([link.member, hasUnsent, phone.queue.size > 0]).toEqual([expect.anything(), false, true]);
  }, PATIENCE);
  const realState = async () => ({
    questions: await store.read(readOpenQuestions),
    member: (await store.read(readSyncState)).link.member,
    reports: await files.list('reports'),
    alerts: [...phone.queue.keys()],
    secrets: [...keychain],
    cloud: [...fakeICloud.container.keys()],
  });
  const before = await realState();

  await deleteAllTyping('DELETE');
  await see('Sample data deleted');
  await see('Not a medical device');
  expect(await realState()).toEqual(before);
});
