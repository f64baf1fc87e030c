import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Bytes } from './transport';

/** What sync needs of the platform's cryptography. */
export interface Cipher {
  randomBytes(count: number): Uint8Array;
  /** In lower-case hex. */
  sha256(bytes: Bytes): Promise<string>;
  /** AES-GCM, giving a fresh 12-byte nonce, the ciphertext and a 16-byte tag. */
  encrypt(key: Uint8Array, bytes: Bytes): Promise<Bytes>;
  /** Rejects when the key is wrong or a byte has changed. */
  decrypt(key: Uint8Array, sealed: Bytes): Promise<Bytes>;
}

/** How content is stored in a sync folder. */
export interface Seal {
  /** Tells one recovery code from another without giving either away. Null when nothing is encrypted. */
  keyCheck: string | null;
  /** How much longer than its content a stored file is. */
  addedBytes: number;
  close(content: Bytes): Promise<Bytes>;
  open(stored: Bytes): Promise<Bytes>;
  /** What stands for an attachment's hash, which would let the server recognise a known document. */
  alias(hash: string): string;
}

export const NO_SEAL: Seal = {
  keyCheck: null,
  addedBytes: 0,
  close: async (content) => content,
  open: async (stored) => stored,
  alias: (hash) => hash,
};

const NONCE_AND_TAG_BYTES = 12 + 16;
const SALT = utf8ToBytes('injury-recovery-tracker sync 1');

/** The code is random and too long to guess, so it needs no slow password hash. */
export function encryptingSeal(cipher: Cipher, recoveryCode: string): Seal & { keyCheck: string } {
  const derive = (purpose: string, bytes: number): Uint8Array =>
    hkdf(sha256, utf8ToBytes(recoveryCode), SALT, utf8ToBytes(purpose), bytes);
  const contentKey = derive('content', 32);
  const nameKey = derive('names', 32);
  return {
    keyCheck: bytesToHex(derive('check', 16)),
    addedBytes: NONCE_AND_TAG_BYTES,
    close: (content) => cipher.encrypt(contentKey, content),
    open: (stored) => cipher.decrypt(contentKey, stored),
    alias: (hash) => bytesToHex(hmac(sha256, nameKey, utf8ToBytes(hash))),
  };
}

export function randomId(cipher: Cipher): string {
  return bytesToHex(cipher.randomBytes(16));
}
