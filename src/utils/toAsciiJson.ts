/** Matches each UTF-16 code unit outside ASCII: `é`. */
const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;

/**
 * Serialises `value` with `\u` escapes. The result's length equals its size in bytes, and a
 * truncated copy is still valid UTF-8, which iOS requires to read a file as text.
 */
export function toAsciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    NON_ASCII_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
