import { hkdfSync, randomBytes } from 'node:crypto';
import * as fc from 'fast-check';
import * as v from 'valibot';
import { nodeCipher } from '@test/sync/node-cipher';
import { newRecoveryCode, recoveryCodeGroups, RecoveryCodeSchema } from './recovery-code';
import { encryptingSeal } from './seal';

const codeFrom = (bytes: Uint8Array) => newRecoveryCode(() => bytes);
const CODE = codeFrom(Uint8Array.from({ length: 26 }, (_, index) => index));

test('a code is read back however it was copied', () => {
  const copies = (code: string) => [
    recoveryCodeGroups(code).join('-'),
    recoveryCodeGroups(code).join(' – ').toLowerCase(),
    ` ${code.replace(/0/g, 'O').replace(/1/g, 'l')}\n`,
  ];
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 26, maxLength: 26 }).map(codeFrom), (code) => {
      for (const copy of copies(code)) expect(v.parse(RecoveryCodeSchema, copy)).toBe(code);
    }),
    { seed: 1 },
  );
});

test('a code carries 130 random bits: 32 values at each of 26 places', () => {
  const codes = Array.from({ length: 256 }, (_, byte) => codeFrom(new Uint8Array(26).fill(byte)));
  for (let place = 0; place < 26; place++) expect(new Set(codes.map((code) => code[place])).size).toBe(32);
});

test('a short code and a mistyped one each say what is wrong', () => {
  expect(() => v.parse(RecoveryCodeSchema, CODE.slice(4))).toThrow('has 28 characters. This has 24.');
  expect(() => v.parse(RecoveryCodeSchema, `Z${CODE.slice(1)}`)).toThrow('typing mistake');
});

describe('the seal made from a code', () => {
  const seal = encryptingSeal(nodeCipher(), CODE);
  const other = encryptingSeal(nodeCipher(), newRecoveryCode(randomBytes));
  const content = new TextEncoder().encode('Left knee, sharp on stairs');

  test('uses the documented keys', async () => {
    const derive = (purpose: string, bytes: number) =>
      Buffer.from(hkdfSync('sha256', CODE, 'injury-recovery-tracker sync 1', purpose, bytes));
    expect(seal.keyCheck).toBe(derive('check', 16).toString('hex'));
    const stored = await seal.close(content);
    expect(stored).toHaveLength(content.length + seal.addedBytes);
    expect([...(await nodeCipher().decrypt(derive('content', 32), stored))]).toEqual([...content]);
  });

  test('shares nothing with another code’s', async () => {
    await expect(other.open(await seal.close(content))).rejects.toThrow();
    expect(other.keyCheck).not.toBe(seal.keyCheck);
    expect(other.alias('hash')).not.toBe(seal.alias('hash'));
  });
});
