import chunk from 'lodash/chunk';

/** Crockford's Base32 alphabet, which omits I, L, O and U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

const HOMOGLYPHS = new Map([
  ['O', '0'],
  ['I', '1'],
  ['L', '1'],
  ['U', 'V'],
]);

const BITS_PER_BYTE = 8;
const BITS_PER_DIGIT = 5;
const KEY_SIZE_BYTES = 16;
const KEY_DIGIT_COUNT = 26;
const CODE_LENGTH = 28;
const GROUP_LENGTH = 4;

/** The largest prime below 32². It detects any one wrong digit and any swap of two neighbours. */
const CHECKSUM_MODULUS = 1021;

/** Matches what a person or a keyboard puts between groups: `7K2M – 9QXD`. */
const SEPARATOR_PATTERN = /[\s.,_\u2010-\u2015-]/g;

type ParsedRecoveryCode =
  { key: Uint8Array; error?: undefined } | { key?: undefined; error: string };

/** Splits the bits of `values` into groups of `targetWidth`, and pads the last with zeros. */
function regroupBits(
  values: readonly number[],
  sourceWidth: number,
  targetWidth: number,
): number[] {
  const bits = values.flatMap((value) => [...value.toString(2).padStart(sourceWidth, '0')]);
  return chunk(bits, targetWidth).map((group) =>
    parseInt(group.join('').padEnd(targetWidth, '0'), 2),
  );
}

function calculateRemainder(digits: readonly number[]): number {
  return digits.reduce((sum, digit) => (sum * ALPHABET.length + digit) % CHECKSUM_MODULUS, 0);
}

/** Encodes a 128-bit `key` and two check digits as seven groups of four characters. */
export function formatRecoveryCode(key: Uint8Array): string {
  const keyDigits = regroupBits([...key], BITS_PER_BYTE, BITS_PER_DIGIT);
  // The check digits make the whole code a multiple of the modulus.
  const checksum = CHECKSUM_MODULUS - calculateRemainder([...keyDigits, 0, 0]);
  const checkDigits = regroupBits([checksum], 2 * BITS_PER_DIGIT, BITS_PER_DIGIT);
  const characters = [...keyDigits, ...checkDigits].map((digit) => ALPHABET.charAt(digit));
  return chunk(characters, GROUP_LENGTH)
    .map((group) => group.join(''))
    .join(' ');
}

/** Ignores case and separators. Returns the key, or the message to show beside the field. */
export function parseRecoveryCode(text: string): ParsedRecoveryCode {
  const digits = [...text.toUpperCase().replace(SEPARATOR_PATTERN, '')].map((character) =>
    ALPHABET.indexOf(HOMOGLYPHS.get(character) ?? character),
  );
  if (digits.includes(-1)) {
    return { error: 'A recovery code has only letters and numbers.' };
  }
  if (digits.length !== CODE_LENGTH) {
    return { error: `A recovery code has ${CODE_LENGTH} characters. This has ${digits.length}.` };
  }
  if (calculateRemainder(digits) !== 0) {
    return { error: 'This code has a typo. Check each character.' };
  }
  const bytes = regroupBits(digits.slice(0, KEY_DIGIT_COUNT), BITS_PER_DIGIT, BITS_PER_BYTE);
  return { key: Uint8Array.from(bytes.slice(0, KEY_SIZE_BYTES)) };
}
