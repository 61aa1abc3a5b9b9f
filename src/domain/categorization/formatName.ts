import { findWordingFrom, type ScannedDescription } from './scanDescription';
import type { WordRange } from './words';

const MAX_NAME_LENGTH = 60;

/** Matches a lower-case word without a vowel, other than a title or `st`: `kfc`. */
const ACRONYM_PATTERN = /^(?!(?:st|mr|mrs|ms|dr|mc)$)[b-df-hj-np-tv-xz]{1,5}$/;

/** Matches a word's first letter, with the next one after an elision: `o'n` in `o'neill`. */
const INITIAL_PATTERN = /^(?:[odl]['’])?./;

/** Matches a separator that belongs to a name: `-`, ` & `, `. `. */
const NAME_SEPARATOR_PATTERN = /^(?:-|\. ?| ?[&+] ?)$/;

function formatWord(text: string, isParticle: boolean): string {
  const lowerCaseText = text.toLowerCase();
  if (isParticle) {
    return lowerCaseText;
  }
  return ACRONYM_PATTERN.test(lowerCaseText)
    ? text.toUpperCase()
    : lowerCaseText.replace(INITIAL_PATTERN, (initial) => initial.toUpperCase());
}

/** Ignores the printed case, which differs between banks. */
export function formatName(scan: ScannedDescription, { start, end }: WordRange): string {
  return scan.words
    .slice(start, end)
    .map(({ text, separator }, offset) => {
      if (offset === 0) {
        return formatWord(text, false);
      }
      const isParticle = findWordingFrom(scan, start + offset, ['particle']) !== undefined;
      const nameSeparator = NAME_SEPARATOR_PATTERN.test(separator) ? separator : ' ';
      return nameSeparator + formatWord(text, isParticle);
    })
    .join('')
    .slice(0, MAX_NAME_LENGTH)
    .trim();
}
