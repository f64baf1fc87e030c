import { chooseDocument } from '@react-native-documents/picker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { newLink } from '@/core/sync/link';
import { records } from '@/data/schema';
import { syncLink } from '@/data/sync/link';
import { PATIENCE, press, see, startFresh } from '@test/phone/app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  launchImageLibraryAsync: jest.fn(),
}));

const bytesOf = (text: string) => new TextEncoder().encode(text);

let services;
beforeEach(async () => {
  services = await startFresh();
  await press('Records', 'tab');
  await press('Add a record');
  await fireEvent.changeText(await screen.findByLabelText('Title', {}, PATIENCE), 'MRI');
});
afterEach(() => jest.restoreAllMocks());

test('an attached PDF still opens after the app’s folder has moved', async () => {
  chooseDocument({ name: 'scan.pdf', bytes: bytesOf('%PDF-1.4 scan') });
  await press('Attach a file');
  await see('scan.pdf');
  await press('Save');
  await see('Delete record');

  const moved = new Directory('file:///mock/after-update/');
  moved.create({ intermediates: true, idempotent: true });
  await Paths.document
    .list()
    .find(({ name }) => name === 'files')
    .move(moved);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
  jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(true);
  const preview = jest.spyOn(File.prototype, 'preview').mockResolvedValue();
  await press('Open scan.pdf');
  await waitFor(() => expect(preview).toHaveBeenCalled(), PATIENCE);
  expect(await preview.mock.contexts[0].text()).toBe('%PDF-1.4 scan');
});

test('a file that is not here is waited for while sync is on, and otherwise says how to get it', async () => {
  chooseDocument({ name: 'scan.pdf', bytes: bytesOf('%PDF-1.4 scan') });
  await press('Attach a file');
  await see('scan.pdf');
  const { store, files } = services;
  const setSync = (isOn: boolean) =>
    act(() => store.write((tx) => syncLink.write(tx, newLink('webdav', isOn))));
  await act(() => files.clear());
  await setSync(true);
  await see('Waiting for file');
  await setSync(false);
  await see(/Not on this device. Restore a full backup/);
});

test('a note that arrives by sync while the form is open survives the save', async () => {
  await press('Save');
  await press('Edit');
  await fireEvent.changeText(await screen.findByLabelText(/^Provider or place/, {}, PATIENCE), 'Riverside');
  const { store } = services;
  const readAll = () => store.read((db) => db.select().from(records));
  const [{ id }] = await readAll();
  await act(() => store.write((tx) => tx.put(records, { id, notes: 'From the tablet' })));
  await press('Save');
  await waitFor(
    async () => expect(await readAll()).toMatchObject([{ place: 'Riverside', notes: 'From the tablet' }]),
    PATIENCE,
  );
});

test('a HEIC photo that the picker calls a JPEG is shared as what it is', async () => {
  const copy = new File(Paths.cache, 'picked.jpeg');
  copy.create({ intermediates: true, overwrite: true });
  await copy.write(bytesOf('\0\0\0\x18ftypheic photo'));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: copy.uri, fileName: 'IMG_1.jpeg', mimeType: 'image/jpeg', fileSize: 99e6 }],
  });
  await press('Attach a photo');
  await press('Share or remove IMG_1.heic');
  await press('Share');
  await waitFor(
    () =>
      expect(shareAsync).toHaveBeenCalledWith(
        expect.stringMatching(/^file:.*IMG_1\.heic$/),
        expect.objectContaining({ mimeType: 'image/heic' }),
      ),
    PATIENCE,
  );
});

test('cancelling says nothing, while a failed copy and a refused camera each say why', async () => {
  await press('Attach a file');
  expect(screen.queryByText(/Not attached/)).toBeNull();
  chooseDocument({ name: 'scan.pdf', bytes: bytesOf(''), copyError: 'No space left' });
  await press('Attach a file');
  await see('Not attached. No space left');
  await press('Attach from the camera');
  await see(/The camera is turned off/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('MRI');
});
