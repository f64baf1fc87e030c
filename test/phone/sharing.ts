import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PATIENCE } from './app';

/** The file that the share sheet was given, once it has opened this many times and closed again. */
export async function sharedFile(times: number) {
  await waitFor(() => {
    expect(shareAsync).toHaveBeenCalledTimes(times);
    expect(screen.queryByRole('button', { busy: true })).toBeNull();
  }, PATIENCE);
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  return { name: decodeURIComponent(uri).split('/').at(-1), options, text: await new File(uri).text() };
}
