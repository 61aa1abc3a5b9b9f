import type { KnownMerchant } from './merchantEntries';
import type { PhraseMatch } from './phraseIndex';
import { findWordingFrom, type ScannedDescription } from './scanDescription';
import { splitWords, type WordRange } from './words';

const MAX_INITIALS_LENGTH = 2;

export type MerchantMatch = PhraseMatch<KnownMerchant>;

/** Whether the name is evidently somebody else's, and later words are a memo or an address. */
function isNameConclusive({ keywords, wording }: ScannedDescription, name: WordRange): boolean {
  return (
    keywords.some(
      ({ start, end, value }) => start > name.start && end <= name.end && !value.isWeak,
    ) || wording.some(({ end, value }) => end <= name.start && value.includes('transfer'))
  );
}

/** A merchant also starts a name when it follows its own trade: `HOTEL IBIS`. */
function startsName(
  { keywords }: ScannedDescription,
  match: MerchantMatch,
  name: WordRange,
): boolean {
  return (
    match.start === name.start ||
    keywords.some(
      ({ start, end, value }) =>
        start === name.start && end === match.start && value.categoryId === match.value.categoryId,
    )
  );
}

/** The next word tells `TOTAL PETROL` from `TOTAL FITNESS`. */
function allowsNextWord(
  scan: ScannedDescription,
  { end, value: merchant }: MerchantMatch,
): boolean {
  const nextKeyword = scan.keywords.filter(({ start }) => start === end).pop()?.value;
  if (nextKeyword?.categoryId === merchant.categoryId) {
    return true;
  }
  if (merchant.scope === 'whole') {
    return findWordingFrom(scan, end, ['outlet', 'city']) !== undefined;
  }
  return (
    !nextKeyword || nextKeyword.isWeak || findWordingFrom(scan, end, ['department']) !== undefined
  );
}

/** `CA DEPT` is not C&A, and `B P CUSTOMER` is not BP. */
function isSpelledDifferently({ key, start, end, value: merchant }: MerchantMatch): boolean {
  return key.length <= MAX_INITIALS_LENGTH && splitWords(merchant.spelling).length !== end - start;
}

/** Whether an ambiguous spelling is used as an ordinary word: `pret` in `ECHEANCE PRET`. */
function isPartOfKeyword({ keywords }: ScannedDescription, match: MerchantMatch): boolean {
  return keywords.some(
    ({ start, end, value }) =>
      start <= match.start &&
      end >= match.end &&
      value.categoryId !== match.value.categoryId &&
      (end - start > match.end - match.start || !match.value.isLocal),
  );
}

/** Whether the scope of the matched spelling allows its position relative to `name`. */
export function isInScope(
  scan: ScannedDescription,
  match: MerchantMatch,
  name: WordRange,
): boolean {
  const { start, end, value: merchant } = match;
  if (merchant.scope !== 'anywhere') {
    const isWholeName = end >= name.end;
    return (
      startsName(scan, match, name) &&
      !isPartOfKeyword(scan, match) &&
      (isWholeName || (allowsNextWord(scan, match) && !isSpelledDifferently(match)))
    );
  }
  if (start <= name.start) {
    return end > name.start;
  }
  if (start < name.end) {
    return allowsNextWord(scan, match);
  }
  const isPaymentAddress = scan.words[end]?.separator === '@';
  return isPaymentAddress || !isNameConclusive(scan, name);
}
