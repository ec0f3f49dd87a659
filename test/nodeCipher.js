import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** AES-GCM in native code, with the same output size and about the same cost as on a phone. */
export const nodeCipher = {
  generateKey: () => randomBytes(32).toString('hex'),
  encrypt(key, plaintext) {
    const iv = randomBytes(IV_LENGTH);
    const cipher = createCipheriv('aes-256-gcm', Buffer.from(key, 'hex'), iv);
    const parts = [iv, cipher.update(plaintext, 'utf8'), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(parts).toString('base64');
  },
  decrypt(key, sealedText) {
    const bytes = Buffer.from(sealedText, 'base64');
    const iv = bytes.subarray(0, IV_LENGTH);
    const decipher = createDecipheriv('aes-256-gcm', Buffer.from(key, 'hex'), iv);
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
    const ciphertext = bytes.subarray(IV_LENGTH, -TAG_LENGTH);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString('utf8');
  },
};
