/**
 * A backup file has three parts:
 *
 * 1. The plain header: the magic bytes, the format version (uint16) and the payload size (uint32),
 *    both big-endian. It identifies a foreign, newer or truncated file without the key.
 * 2. The header again, encrypted. It authenticates the plain header, and separates a wrong key,
 *    which decrypts neither part, from damage to one part.
 * 3. The encrypted payload.
 */
import type { Cipher } from '@/types/cipher';
import { FORMAT_VERSION } from '../tables';
import { BackupError } from './BackupError';

const MAGIC_BYTES = Uint8Array.from('POCKETFOLD', (character) => character.charCodeAt(0));
const VERSION_OFFSET = 10;
const PAYLOAD_SIZE_OFFSET = 12;
const HEADER_SIZE_BYTES = 16;

/** The nonce and the tag that `Cipher.encrypt` adds. */
const CIPHER_OVERHEAD_BYTES = 28;

const PAYLOAD_OFFSET = 2 * HEADER_SIZE_BYTES + CIPHER_OVERHEAD_BYTES;

function hasPrefix(bytes: Uint8Array, prefix: Uint8Array): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

function createHeader(payloadSizeBytes: number): Uint8Array {
  const header = new Uint8Array(HEADER_SIZE_BYTES);
  const view = new DataView(header.buffer);
  header.set(MAGIC_BYTES);
  view.setUint16(VERSION_OFFSET, FORMAT_VERSION);
  view.setUint32(PAYLOAD_SIZE_OFFSET, payloadSizeBytes);
  return header;
}

export async function encryptBackupFile(
  cipher: Cipher,
  payload: Uint8Array,
  key: Uint8Array,
): Promise<Uint8Array> {
  const header = createHeader(payload.length);
  const sealedPayload = await cipher.encrypt(payload, key);
  const fileBytes = new Uint8Array(PAYLOAD_OFFSET + sealedPayload.length);
  fileBytes.set(header);
  fileBytes.set(await cipher.encrypt(header, key), HEADER_SIZE_BYTES);
  fileBytes.set(sealedPayload, PAYLOAD_OFFSET);
  return fileBytes;
}

/** Throws a `BackupError` for each problem that shows without the key. */
export function validateBackupHeader(fileBytes: Uint8Array): void {
  if (!hasPrefix(fileBytes, MAGIC_BYTES)) {
    throw new BackupError('not-a-backup', 'the magic bytes are missing');
  }
  if (fileBytes.length < HEADER_SIZE_BYTES) {
    throw new BackupError('damaged', 'the header is truncated');
  }
  const view = new DataView(fileBytes.buffer, fileBytes.byteOffset, HEADER_SIZE_BYTES);
  const version = view.getUint16(VERSION_OFFSET);
  if (version > FORMAT_VERSION) {
    throw new BackupError('newer-format', `version is ${version}, expected ${FORMAT_VERSION}`);
  }
  const expectedSize = PAYLOAD_OFFSET + view.getUint32(PAYLOAD_SIZE_OFFSET) + CIPHER_OVERHEAD_BYTES;
  if (fileBytes.length !== expectedSize) {
    throw new BackupError('damaged', `size is ${fileBytes.length}, expected ${expectedSize}`);
  }
}

/** Returns the payload of `fileBytes`, which `validateBackupHeader` has accepted. */
export async function decryptBackupFile(
  cipher: Cipher,
  fileBytes: Uint8Array,
  key: Uint8Array,
): Promise<Uint8Array> {
  const [header, payload] = await Promise.allSettled([
    cipher.decrypt(fileBytes.slice(HEADER_SIZE_BYTES, PAYLOAD_OFFSET), key),
    cipher.decrypt(fileBytes.slice(PAYLOAD_OFFSET), key),
  ]);
  if (header.status === 'rejected' && payload.status === 'rejected') {
    throw new BackupError('wrong-code', 'the key decrypts neither the header nor the payload');
  }
  if (header.status === 'rejected' || !hasPrefix(fileBytes, header.value)) {
    throw new BackupError('damaged', 'the header fails authentication');
  }
  if (payload.status === 'rejected') {
    throw new BackupError('damaged', 'the payload fails authentication');
  }
  return payload.value;
}
