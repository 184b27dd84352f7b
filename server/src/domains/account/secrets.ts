import { randomBytes, randomInt } from 'node:crypto';
import { sha256 } from '../../core/digest';

/** Crockford's base32, which leaves out the letters that are misread as digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
// 32 characters of 5 bits. Keys and tokens are too long to guess, so a fast hash is enough.
const GROUPS = 8;
const GROUP_LENGTH = 4;

export function newAccountKey(): string {
  const group = (): string =>
    Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return Array.from({ length: GROUPS }, group).join('-');
}

/** The same for a key however it was copied out: any case, spacing or dashes, O for 0, I for 1. */
export function hashAccountKey(key: string): string {
  const plain = key.toUpperCase().replace(/[\s\p{Pd}\p{Cf}]/gu, '');
  return sha256(plain.replace(/O/g, '0').replace(/[IL]/g, '1'));
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}
