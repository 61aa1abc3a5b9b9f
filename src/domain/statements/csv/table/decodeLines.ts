import { TextDecoder } from '@kayahr/text-encoding';
import { detect } from 'chardet';
import type { Checkpoint } from '@/types/primitives';
import { StatementImportError } from '../../StatementImportError';

/** Detection takes 23 ms per KB on Hermes, so it reads a sample. */
const SAMPLE_SIZE_BYTES = 4096;
const CHUNK_SIZE_BYTES = 32_768;
const MAX_ASCII_BYTE = 0x7f;

/** One character in nine of compressed or encrypted data is a control character. */
const MAX_CONTROL_CHARACTER_RATIO = 0.05;
const TEXT_SAMPLE_LENGTH = 1024;

/** Returns 0 for ASCII text. A plain loop avoids the cost of a callback for each byte. */
function findFirstNonAsciiOffset(bytes: Uint8Array): number {
  const { length } = bytes;
  for (let offset = 0; offset < length; offset += 1) {
    if ((bytes[offset] ?? 0) > MAX_ASCII_BYTE) {
      return offset;
    }
  }
  return 0;
}

function sampleAroundFirstNonAsciiByte(bytes: Uint8Array): Uint8Array {
  const offset = findFirstNonAsciiOffset(bytes);
  // An even start keeps UTF-16 code units aligned.
  const start = Math.max(0, offset - (offset % 2) - SAMPLE_SIZE_BYTES / 2);
  return bytes.subarray(start, start + SAMPLE_SIZE_BYTES);
}

function createDecoder(sample: Uint8Array): TextDecoder {
  try {
    return new TextDecoder(detect(sample) ?? undefined);
  } catch (error) {
    throw new StatementImportError('corrupt-file', { cause: error });
  }
}

/** Refuses a workbook, or another binary file, that is named `.csv`. */
function assertPlainText(text: string): void {
  const characters = text.slice(0, TEXT_SAMPLE_LENGTH).split('');
  const controlCharacters = characters.filter(
    (character) => character < ' ' && !'\t\n\r'.includes(character),
  );
  if (controlCharacters.length > characters.length * MAX_CONTROL_CHARACTER_RATIO) {
    throw new StatementImportError('corrupt-file');
  }
}

/** Returns the non-empty lines of `bytes`, whatever their line endings. */
export async function decodeLines(bytes: Uint8Array, checkpoint: Checkpoint): Promise<string[]> {
  const sample = sampleAroundFirstNonAsciiByte(bytes);
  await checkpoint(0);
  const decoder = createDecoder(sample);
  const lines: string[] = [];
  for (let start = 0; start < bytes.length; start += CHUNK_SIZE_BYTES) {
    await checkpoint(0);
    const end = start + CHUNK_SIZE_BYTES;
    const text = decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
    if (start === 0) {
      assertPlainText(text);
    }
    const chunkLines = text.split('\r').join('\n').split('\n');
    chunkLines[0] = `${lines.pop() ?? ''}${chunkLines[0]}`;
    // The last line is kept even when empty, because the next chunk continues it.
    const lastIndex = chunkLines.length - 1;
    lines.push(...chunkLines.filter((line, index) => line !== '' || index === lastIndex));
  }
  return lines.at(-1) === '' ? lines.slice(0, -1) : lines;
}
