import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { OutgoingFile } from '@/core/storage';
import { temporaryCopy } from '../files';

const SHEET_CLOSES_MS = 200;

async function shareUrl(url: string, { name, mime }: OutgoingFile): Promise<void> {
  if (Platform.OS === 'android') return shareAsync(url, { dialogTitle: name, mimeType: mime });
  // If Share was chosen in a sheet that is still closing, iOS would close the share sheet in its place.
  await new Promise((resolve) => setTimeout(resolve, SHEET_CLOSES_MS));
  // The library adds the type's usual ending to a name without it, which would give "scan.jpg.jpeg".
  return shareAsync(url, { dialogTitle: name, mimeType: name.endsWith('.jpg') ? undefined : mime });
}

/** Opens the share sheet; in a browser, downloads. It resolves alike whether or not the person goes through with it. */
export async function shareFile(file: OutgoingFile): Promise<void> {
  await shareUrl((await temporaryCopy(file)).url, file);
}

/** Shows a file in the system's viewer, or offers it to other apps when there is none. */
export async function openFile(file: OutgoingFile): Promise<void> {
  const { url } = await temporaryCopy(file);
  const copy = new File(url);
  const options = { mimeType: file.mime };
  await ((await copy.canPreview(options))
    ? copy.preview({ ...options, title: file.name })
    : shareUrl(url, file));
}
