import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { OutgoingFile } from '@/core/storage';
import { temporaryCopy } from '../files';

const APPLE_TYPES: Record<string, string> = {
  'application/pdf': 'com.adobe.pdf',
  'application/json': 'public.json',
  'application/zip': 'public.zip-archive',
  'image/heic': 'public.heic',
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
  'text/csv': 'public.comma-separated-values-text',
  'text/calendar': 'com.apple.ical.ics',
};

function shareUrl(url: string, { name, mime }: OutgoingFile): Promise<void> {
  return shareAsync(url, { mimeType: mime, UTI: APPLE_TYPES[mime], dialogTitle: name });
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
