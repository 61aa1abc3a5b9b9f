import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
} from 'expo-crypto';
import type { Cipher } from '@/types/cipher';

export const deviceCipher: Cipher = {
  generateKey: async () => (await AESEncryptionKey.generate(AESKeySize.AES128)).bytes(),
  encrypt: async (plaintext, key) =>
    (await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key))).combined(),
  decrypt: async (sealedData, key) =>
    aesDecryptAsync(AESSealedData.fromCombined(sealedData), await AESEncryptionKey.import(key)),
};
