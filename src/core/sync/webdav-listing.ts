import { SaxesParser } from 'saxes';
import { SyncFailure, type ListedFile } from './transport';

export const LISTING_REQUEST =
  '<?xml version="1.0" encoding="utf-8"?>' +
  '<propfind xmlns="DAV:"><prop><resourcetype/><getcontentlength/></prop></propfind>';

/** The files, without the folders, in the answer to a PROPFIND. */
export function parseListing(xml: string): ListedFile[] {
  const files: ListedFile[] = [];
  let properties = new Map<string, string>();
  let text = '';

  const parser = new SaxesParser({ xmlns: true });
  parser.on('opentag', () => (text = ''));
  parser.on('text', (part) => (text += part));
  parser.on('closetag', ({ uri, local }) => {
    if (uri !== 'DAV:') return;
    if (local !== 'response') {
      properties.set(local, text.trim());
      return;
    }
    const name = properties.get('href')?.split('/').at(-1);
    const length = properties.get('getcontentlength');
    if (name && !properties.has('collection')) {
      files.push({ name: decodeURIComponent(name), bytes: length ? Number(length) : null });
    }
    properties = new Map();
  });

  try {
    parser.write(xml).close();
  } catch (cause) {
    throw new SyncFailure('server-error', { detail: 'unreadable folder listing', cause });
  }
  return files;
}
