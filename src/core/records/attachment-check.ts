import { filetypeinfo } from 'magic-bytes.js';
import { sizeInWords, type PickedFile } from '../storage';
import { Refusal } from '../wording';
import type { AttachmentType } from './model';

const ATTACHMENT_LIMIT_BYTES = 20 * 1024 * 1024;

const TYPE_BY_SIGNATURE: Record<string, AttachmentType> = {
  'image/jpeg': 'image/jpeg',
  'image/png': 'image/png',
  'image/heif': 'image/heic',
  'application/pdf': 'application/pdf',
};
const SIGNATURE_BYTES = 100;

/** The file's content and true type, or a refusal with the reason. */
export async function readAttachable(file: PickedFile): Promise<{ bytes: Uint8Array; mime: AttachmentType }> {
  if (file.size > ATTACHMENT_LIMIT_BYTES) {
    throw new Refusal(
      `“${file.name}” is ${sizeInWords(file.size)}, and the limit is ${sizeInWords(ATTACHMENT_LIMIT_BYTES)}.`,
    );
  }
  if (file.size === 0) throw new Refusal(`“${file.name}” is empty.`);
  const bytes = await file.bytes();
  const guesses = filetypeinfo([...bytes.subarray(0, SIGNATURE_BYTES)]);
  const mime = guesses.map((guess) => TYPE_BY_SIGNATURE[guess.mime ?? '']).find(Boolean);
  if (!mime) throw new Refusal(`“${file.name}” is not a JPEG, PNG, HEIC or PDF file.`);
  return { bytes, mime };
}
