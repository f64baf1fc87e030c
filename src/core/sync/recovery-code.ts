import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';

/** Crockford's base 32, which has no letter that can be taken for a digit. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 26 characters of 5 bits: 130 random bits. */
const RANDOM_LENGTH = 26;
/** Tells a slip of the thumb from another folder's code. */
const CHECK_LENGTH = 2;
const LENGTH = RANDOM_LENGTH + CHECK_LENGTH;

function charactersOf(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
}

function withCheck(random: string): string {
  return random + charactersOf(sha256(utf8ToBytes(random)).subarray(0, CHECK_LENGTH));
}

export function newRecoveryCode(randomBytes: (count: number) => Uint8Array): string {
  return withCheck(charactersOf(randomBytes(RANDOM_LENGTH)));
}

/** The seven groups of four in which a code is shown. */
export function recoveryCodeGroups(code: string): string[] {
  return code.match(/.{4}/g) ?? [];
}

/** Takes a code as people copy it: in any case, spaced or dashed, with O for 0 and I or L for 1. */
export const RecoveryCodeSchema = v.pipe(
  v.string(),
  v.transform((typed) =>
    typed
      .toUpperCase()
      .replace(/[\s\u2010-\u2015-]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  ),
  v.nonEmpty('Enter the recovery code.'),
  v.length(LENGTH, ({ received }) => `A recovery code has ${LENGTH} characters. This has ${received}.`),
  v.check(
    (code) => code === withCheck(code.slice(0, RANDOM_LENGTH)),
    'This code has a typing mistake. Check each group.',
  ),
);
