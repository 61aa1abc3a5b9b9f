import maxBy from 'lodash/maxBy';
import type { KnownMerchant } from './merchantIndex';
import { getKeyLength, type PhraseMatch } from './phraseIndex';
import { findWordingFrom, type ScannedDescription } from './scanDescription';
import type { WordRange } from './words';

function isInScope(
  scan: ScannedDescription,
  { start, end, value: merchant }: PhraseMatch<KnownMerchant>,
  name: WordRange,
): boolean {
  if (merchant.scope === 'anywhere') {
    return end > name.start;
  }
  if (start !== name.start) {
    return false;
  }
  if (end >= name.end) {
    return true;
  }
  // The next word tells `Total Petrol` from `Total Fitness`.
  const nextKeyword = scan.keywords.find((match) => match.start === end && !match.value.isWeak);
  if (nextKeyword) {
    return nextKeyword.value.categoryId === merchant.categoryId;
  }
  return merchant.scope === 'start' || findWordingFrom(scan, end, ['outlet', 'city']) !== undefined;
}

/** Finds the first listed merchant whose scope allows its position, by its longest spelling. */
export function findKnownMerchant(
  scan: ScannedDescription,
  name: WordRange,
): KnownMerchant | undefined {
  const matches = scan.merchants.filter((match) => isInScope(scan, match, name));
  const firstMatches = matches.filter(({ start }) => start === matches[0]?.start);
  return maxBy(firstMatches, getKeyLength)?.value;
}
