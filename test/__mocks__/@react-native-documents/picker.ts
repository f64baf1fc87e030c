// Cancelling rejects; a provider may give no name, type or size; a failed copy resolves with a status.
import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

let next: { name: string | null; bytes: Uint8Array; copyError?: string } | null = null;

/** What the person will choose in the next picker. With nothing, they cancel. */
export function chooseDocument(document: typeof next) {
  next = document;
}

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };
export const isErrorWithCode = (error) => typeof error?.code === 'string';

export async function pick() {
  if (!next)
    throw Object.assign(new Error('user canceled the document picker'), {
      code: errorCodes.OPERATION_CANCELED,
    });
  return [{ uri: 'content://provider/document/1', name: next.name, type: null, size: null }];
}

export async function keepLocalCopy({ files: [{ uri, fileName }] }) {
  const { bytes, copyError } = next;
  next = null;
  if (copyError) return [{ status: 'error', sourceUri: uri, copyError }];
  const copy = new File(Paths.cache, randomUUID(), fileName);
  copy.create({ intermediates: true });
  await copy.write(bytes);
  return [{ status: 'success', sourceUri: uri, localUri: copy.uri }];
}
