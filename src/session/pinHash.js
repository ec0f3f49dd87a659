import { Hex, PBKDF2 } from 'crypto-es';

// PBKDF2 runs synchronously in an interpreter. The keychain and the limit on tries are what
// protect a 4-digit PIN; no iteration count could.
const ITERATION_COUNT = 2000;
const SALT_BYTE_COUNT = 16;
const HASH_WORD_COUNT = 8;

function deriveHash(pin, salt, iterations) {
  return PBKDF2(pin, Hex.parse(salt), { keySize: HASH_WORD_COUNT, iterations }).toString();
}

export async function createPinHash(pin, random) {
  const bytes = await random.getBytes(SALT_BYTE_COUNT);
  const salt = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return { hash: deriveHash(pin, salt, ITERATION_COUNT), salt, iterationCount: ITERATION_COUNT };
}

export function isMatchingPin(pin, { hash, salt, iterationCount }) {
  return deriveHash(pin, salt, iterationCount) === hash;
}
