import type { Cipher } from '@/types/cipher';

const ALGORITHM_NAME = 'AES-GCM';
const KEY_SIZE_BYTES = 16;
const NONCE_SIZE_BYTES = 12;

function importKey(key: Uint8Array): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', key.slice(), ALGORITHM_NAME, false, ['encrypt', 'decrypt']);
}

/** For Node, where expo-crypto has no native module. Reads and writes the same byte layout. */
export const webCryptoCipher: Cipher = {
  generateKey: async () => crypto.getRandomValues(new Uint8Array(KEY_SIZE_BYTES)),
  encrypt: async (plaintext, key) => {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_SIZE_BYTES));
    const ciphertext = await crypto.subtle.encrypt(
      { name: ALGORITHM_NAME, iv },
      await importKey(key),
      plaintext.slice(),
    );
    const sealedData = new Uint8Array(NONCE_SIZE_BYTES + ciphertext.byteLength);
    sealedData.set(iv);
    sealedData.set(new Uint8Array(ciphertext), NONCE_SIZE_BYTES);
    return sealedData;
  },
  decrypt: async (sealedData, key) => {
    const iv = sealedData.slice(0, NONCE_SIZE_BYTES);
    const ciphertext = sealedData.slice(NONCE_SIZE_BYTES);
    return new Uint8Array(
      await crypto.subtle.decrypt({ name: ALGORITHM_NAME, iv }, await importKey(key), ciphertext),
    );
  },
};
