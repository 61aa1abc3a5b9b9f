import { findWordingFrom, type ScannedDescription } from './scanDescription';
import type { WordRange } from './words';

const MAX_NAME_LENGTH = 60;

/** Matches a lower-case word without a vowel, other than a title or `st`: `kfc`. */
const ACRONYM_PATTERN = /^(?!(?:st|mr|mrs|ms|dr|mc)$)[b-df-hj-np-tv-xz]{1,5}$/;

/** Matches a word's first letter, with the next one after an elision: `o'n` in `o'neill`. */
const INITIAL_PATTERN = /^(?:[odl]['’])?./;

/** Matches a separator that belongs to a name: `-`, ` & `, `. `. */
const NAME_SEPARATOR_PATTERN = /^(?:-|\. ?| ?[&+] ?)$/;

function formatWord(scan: ScannedDescription, index: number, isFirstWord: boolean): string {
  const text = scan.words[index]?.text.toLowerCase() ?? '';
  if (!isFirstWord && findWordingFrom(scan, index, ['particle'])) {
    return text;
  }
  return ACRONYM_PATTERN.test(text) || findWordingFrom(scan, index, ['acronym'])
    ? text.toUpperCase()
    : text.replace(INITIAL_PATTERN, (initial) => initial.toUpperCase());
}

function formatSeparator(separator: string): string {
  return NAME_SEPARATOR_PATTERN.test(separator) ? separator : ' ';
}

/** Ignores the printed case, which differs between banks. */
export function formatName(scan: ScannedDescription, { start, end }: WordRange): string {
  return scan.words
    .slice(start, end)
    .map(({ separator }, offset) =>
      offset === 0
        ? formatWord(scan, start, true)
        : formatSeparator(separator) + formatWord(scan, start + offset, false),
    )
    .join('')
    .slice(0, MAX_NAME_LENGTH)
    .trim();
}
