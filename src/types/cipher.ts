/** AES-128-GCM. */
export interface Cipher {
  /** Returns 16 cryptographically random bytes. */
  generateKey(): Promise<Uint8Array>;
  /** Returns the 12-byte nonce, the ciphertext and the 16-byte tag, concatenated. */
  encrypt(plaintext: Uint8Array, key: Uint8Array): Promise<Uint8Array>;
  /** Rejects when `key` is wrong or `sealedData` was modified. */
  decrypt(sealedData: Uint8Array, key: Uint8Array): Promise<Uint8Array>;
}
