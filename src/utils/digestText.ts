const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const SPACE_CODE = 0x20;
const NO_BREAK_SPACE_CODE = 0xa0;
const RADIX = 36;

/**
 * Returns the 32-bit FNV-1a digest of `text`, ignoring letter case and whitespace. Digests are
 * stored, so a change needs a migration.
 */
export function digestText(text: string): string {
  const { imul } = Math;
  const lowerCaseText = text.toLowerCase();
  let digest = FNV_OFFSET_BASIS;
  for (let index = 0; index < lowerCaseText.length; index += 1) {
    const code = lowerCaseText.charCodeAt(index);
    if (code > SPACE_CODE && code !== NO_BREAK_SPACE_CODE) {
      digest = imul(digest ^ code, FNV_PRIME);
    }
  }
  return (digest >>> 0).toString(RADIX);
}
