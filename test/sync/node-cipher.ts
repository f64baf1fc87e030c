import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import type { Cipher } from '@/core/sync/seal';

/** Node's AES-GCM in the layout that the platforms use. A seeded `random` makes a run repeatable. */
export function nodeCipher(random: (count: number) => Uint8Array = randomBytes): Cipher {
  return {
    randomBytes: random,
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    async encrypt(key, bytes) {
      const nonce = random(12);
      const aes = createCipheriv('aes-256-gcm', key, nonce);
      return new Uint8Array(Buffer.concat([nonce, aes.update(bytes), aes.final(), aes.getAuthTag()]));
    },
    async decrypt(key, sealed) {
      const aes = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12), { authTagLength: 16 });
      aes.setAuthTag(sealed.subarray(-16));
      return new Uint8Array(Buffer.concat([aes.update(sealed.subarray(12, -16)), aes.final()]));
    },
  };
}
