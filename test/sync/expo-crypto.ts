import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { nodeCipher } from './node-cipher';

const { encrypt, decrypt } = nodeCipher();

class AESEncryptionKey {
  bytes = new Uint8Array();
  static async import(bytes: Uint8Array) {
    return Object.assign(new AESEncryptionKey(), { bytes });
  }
}

class AESSealedData {
  bytes = new Uint8Array();
  static fromCombined(bytes: Uint8Array) {
    return Object.assign(new AESSealedData(), { bytes });
  }
  async combined() {
    return this.bytes;
  }
}

/** The parts of expo-crypto that the app uses, done by Node. The library's own test double encrypts nothing. */
export const expoCrypto = {
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID,
  getRandomValues: randomFillSync,
  digest: async (algorithm: string, bytes: Uint8Array) =>
    new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
  aesEncryptAsync: async (bytes: Uint8Array<ArrayBuffer>, key: AESEncryptionKey) =>
    AESSealedData.fromCombined(await encrypt(key.bytes, bytes)),
  aesDecryptAsync: (sealed: AESSealedData, key: AESEncryptionKey) => decrypt(key.bytes, sealed.bytes),
};
