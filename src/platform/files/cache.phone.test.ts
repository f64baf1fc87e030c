import { chooseDocument } from '@react-native-documents/picker';
import { Directory, File, Paths } from 'expo-file-system';
import { pickFile } from '../pickers';
import { deviceFiles, discardTemporaryCopies, temporaryCopy } from '.';

const bytes = new Uint8Array([1, 2, 3]);
const filesIn = (folder: Directory): string[] =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : [entry.name]));

test('a copy’s address holds only what Android’s strict parser accepts', async () => {
  const { url, release } = await temporaryCopy({ name: 'Röntgen [1] ^ {50%}.pdf', mime: '', bytes });
  expect(url).toMatch(/^file:[\w/.~!$&'()*+,;=:@%-]+$/);
  expect(await new File(url).bytes()).toEqual(bytes);
  release();
});

test('the picker’s copy of a file is gone after the next start', async () => {
  chooseDocument({ name: 'scan.pdf', bytes });
  expect(await (await pickFile())!.bytes()).toEqual(bytes);
  discardTemporaryCopies();
  expect(filesIn(Paths.cache)).toEqual([]);
});

test('deleting everything empties the cache but for the system’s own folders', async () => {
  for (const path of ['Print/report.pdf', 'com.apple.dyld/closure'])
    new File(Paths.cache, path).create({ intermediates: true });
  await deviceFiles.clear();
  expect(filesIn(Paths.cache)).toEqual(['closure']);
});
