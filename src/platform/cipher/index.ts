import { bytesToHex } from '@noble/hashes/utils.js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';
import type { Cipher } from '@/core/sync/seal';
import type { Bytes } from '@/core/sync/transport';

/** CryptoKit on iOS, javax.crypto on Android and Web Crypto in a browser. */
export const cipher: Cipher = {
  // In development, the library's getRandomBytes can fall back to Math.random.
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),

  sha256: async (bytes) => bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))),

  async encrypt(key, bytes) {
    const sealed = await aesEncryptAsync(bytes, await AESEncryptionKey.import(key));
    return (await sealed.combined()) as Bytes;
  },

  async decrypt(key, sealed) {
    return (await aesDecryptAsync(
      AESSealedData.fromCombined(sealed),
      await AESEncryptionKey.import(key),
    )) as Bytes;
  },
};
