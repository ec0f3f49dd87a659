import { AES, Hex, Utf8, WordArray } from 'crypto-es';

const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 16;

/** Stands in for the native AES-GCM with AES-CBC in JavaScript. */
export const simulatedCipher = {
  generateKey: () => WordArray.random(KEY_BYTE_COUNT).toString(),
  encrypt(key, plaintext) {
    const iv = WordArray.random(IV_BYTE_COUNT);
    return `${iv}:${AES.encrypt(plaintext, Hex.parse(key), { iv })}`;
  },
  decrypt(key, sealedText) {
    const [iv, ciphertext] = sealedText.split(':');
    return AES.decrypt(ciphertext, Hex.parse(key), { iv: Hex.parse(iv) }).toString(Utf8);
  },
};

export const simulatedRandom = {
  createId: () => crypto.randomUUID(),
  getBytes: async (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
};
