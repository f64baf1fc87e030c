import type { OutgoingFile } from '@/core/storage';
import { temporaryCopy } from '../files';

const SHOWN_BY_BROWSERS = ['application/pdf', 'image/jpeg', 'image/png'];
/** Time for the download or the new tab to read the copy. */
const RELEASE_AFTER_MS = 120_000;

async function follow(file: OutgoingFile, link: Partial<HTMLAnchorElement>): Promise<void> {
  const { url, release } = await temporaryCopy(file);
  Object.assign(document.createElement('a'), link, { href: url }).click();
  setTimeout(release, RELEASE_AFTER_MS);
}

export function shareFile(file: OutgoingFile): Promise<void> {
  return follow(file, { download: file.name });
}

export function openFile(file: OutgoingFile): Promise<void> {
  return SHOWN_BY_BROWSERS.includes(file.mime) ? follow(file, { target: '_blank' }) : shareFile(file);
}
