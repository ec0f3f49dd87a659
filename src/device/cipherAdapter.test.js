import { createCipherAdapter } from './cipherAdapter';

// Follows the native modules: a string is base64, and `combined` is IV, ciphertext and tag.
jest.mock('expo-crypto', () => {
  const { Buffer } = require('node:buffer');
  const { randomBytes, webcrypto } = require('node:crypto');
  const toBytes = (input) => Buffer.from(input, typeof input === 'string' ? 'base64' : undefined);
  return {
    AESEncryptionKey: {
      generate: async () => ({ encoded: async (encoding) => randomBytes(32).toString(encoding) }),
      import: (text, encoding) =>
        webcrypto.subtle.importKey('raw', Buffer.from(text, encoding), 'AES-GCM', false, [
          'encrypt',
          'decrypt',
        ]),
    },
    AESSealedData: {
      fromParts: (iv, ciphertext) => ({ iv: toBytes(iv), ciphertext: toBytes(ciphertext) }),
    },
    async aesEncryptAsync(plaintext, key) {
      const iv = randomBytes(12);
      const sealed = await webcrypto.subtle.encrypt(
        { name: 'AES-GCM', iv },
        key,
        toBytes(plaintext),
      );
      const combined = Buffer.concat([iv, Buffer.from(sealed)]);
      return { combined: async (encoding) => combined.toString(encoding) };
    },
    aesDecryptAsync: async ({ iv, ciphertext }, key) =>
      new Uint8Array(await webcrypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, ciphertext)),
  };
});

const cipher = createCipherAdapter();

test.each(['{}', '{"address":"Straße 5, 東京 🚌"}'])('%s survives encryption', async (text) => {
  const key = await cipher.generateKey();

  expect(await cipher.decrypt(key, await cipher.encrypt(key, text))).toBe(text);
});

test('another key cannot decrypt', async () => {
  const sealedText = await cipher.encrypt(await cipher.generateKey(), 'text');

  await expect(cipher.decrypt(await cipher.generateKey(), sealedText)).rejects.toBeDefined();
});
