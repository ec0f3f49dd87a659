import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

// The 12-byte IV is exactly 16 characters of base64.
const IV_BASE64_LENGTH = 16;

/** Creates AES-256-GCM over strings. A key is hexadecimal, and a sealed text base64. */
export function createCipherAdapter() {
  const importedKeys = new Map();

  async function importKey(hexKey) {
    if (!importedKeys.has(hexKey)) {
      importedKeys.set(hexKey, await AESEncryptionKey.import(hexKey, 'hex'));
    }
    return importedKeys.get(hexKey);
  }

  async function generateKey() {
    return (await AESEncryptionKey.generate()).encoded('hex');
  }

  async function encrypt(hexKey, plaintext) {
    // A string would be read as base64.
    const bytes = new TextEncoder().encode(plaintext);
    const sealedData = await aesEncryptAsync(bytes, await importKey(hexKey));
    return sealedData.combined('base64');
  }

  async function decrypt(hexKey, sealedText) {
    // On Android `fromCombined` takes no base64, but `fromParts` does.
    const sealedData = AESSealedData.fromParts(
      sealedText.slice(0, IV_BASE64_LENGTH),
      sealedText.slice(IV_BASE64_LENGTH),
    );
    return new TextDecoder().decode(await aesDecryptAsync(sealedData, await importKey(hexKey)));
  }

  return { generateKey, encrypt, decrypt };
}
