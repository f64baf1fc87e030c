import { shareAsync } from 'expo-sharing';
import { shareFile } from '.';

test('a .jpg is shared without its type, for which the library would add .jpeg', async () => {
  await shareFile({ name: 'Knee scan.jpg', mime: 'image/jpeg', bytes: new Uint8Array(1) });
  const [url, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect([url.split('/').at(-1), options?.mimeType]).toEqual(['Knee%20scan.jpg', undefined]);
});
