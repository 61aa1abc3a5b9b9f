import maxBy from 'lodash/maxBy';
import { findBrand, hasBrandWithPrefix } from './brands';
import { isInScope, type MerchantMatch } from './matchScope';
import type { KnownMerchant } from './merchantEntries';
import { findTruncatedMerchant } from './merchantIndex';
import { getKeyLength } from './phraseIndex';
import { findWordingFrom, type ScannedDescription } from './scanDescription';
import { joinKeys, type WordRange } from './words';

/** The first match wins, by its longest spelling, unless it is a platform: `GOOGLE *DUOLINGO`. */
function findListedMatch(scan: ScannedDescription, name: WordRange): MerchantMatch | undefined {
  const matches = scan.merchants.filter((match) => isInScope(scan, match, name));
  const first =
    matches.find(({ start, end }) => findWordingFrom(scan, start, ['platform'])?.end !== end) ??
    matches[0];
  return maxBy(
    matches.filter(({ start }) => start === first?.start),
    getKeyLength,
  );
}

/** Finds the longest brand that starts `name`. */
function findBrandMatch(scan: ScannedDescription, name: WordRange): MerchantMatch | undefined {
  let longestMatch: MerchantMatch | undefined;
  for (const { key, start, end } of scan.phrases.filter((phrase) => phrase.start === name.start)) {
    // Each key extends the previous one, so no later phrase can match either.
    if (!hasBrandWithPrefix(key)) {
      break;
    }
    const brand = findBrand(key, scan.regionCode);
    const match = brand && { key, start, end, value: brand };
    if (match && isInScope(scan, match, name)) {
      longestMatch = match;
    }
  }
  return longestMatch;
}

/** A brand in the listed merchant's category is one of its shop formats: `Carrefour Bio`. */
function isBrandPreferred(brand: MerchantMatch, listed: MerchantMatch): boolean {
  if (brand.value.categoryId === listed.value.categoryId) {
    return false;
  }
  const isSamePhrase = brand.start === listed.start && brand.end === listed.end;
  return isSamePhrase
    ? brand.value.isLocal && !listed.value.isLocal
    : brand.start < listed.start || brand.end > listed.end;
}

/** `name` is the range of words that would be the merchant's name if it were unknown. */
export function findKnownMerchant(
  scan: ScannedDescription,
  name: WordRange,
): KnownMerchant | undefined {
  const listed = findListedMatch(scan, name);
  const brand = findBrandMatch(scan, name);
  if (brand && (!listed || isBrandPreferred(brand, listed))) {
    return brand.value;
  }
  return listed?.value ?? findTruncatedMerchant(joinKeys(scan.words, name), scan.regionCode);
}
