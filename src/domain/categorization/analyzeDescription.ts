import maxBy from 'lodash/maxBy';
import { CATEGORY_IDS } from '@/constants/categories';
import type { WordingRole } from '@/types/categorization';
import { isFieldStart, isNumeric, isReference } from './fields';
import { findKnownMerchant } from './findKnownMerchant';
import { findNameEnd } from './findNameEnd';
import { findNameStart } from './findNameStart';
import { formatName } from './formatName';
import type { KnownMerchant } from './merchantEntries';
import { getKeyLength } from './phraseIndex';
import { findWordingFrom, scanDescription, type ScannedDescription } from './scanDescription';
import type { Word, WordRange } from './words';

const UNKNOWN_MERCHANT = 'Unknown';

/** Matches a bank's reference to the user's own account: `Transfer to xx1234`, `TFR-TO 12345`. */
const OWN_ACCOUNT_NUMBER_PATTERN =
  /^(?:online )?transfer (?:to|from) (?:account )?[x*.]{2,16}\d|\btfr-(?:to|fr) \d/i;

/** What a description says, whatever the amount's sign and the account. */
export interface DescriptionAnalysis {
  /** Never empty. */
  merchant: string;
  /** False when `merchant` is only boilerplate or a payment processor. */
  hasCounterparty: boolean;
  /** True for a known merchant whose name is not also an ordinary word. */
  isDistinctiveMerchant: boolean;
  merchantCategoryId: string | undefined;
  keywordCategoryId: string | undefined;
  weakKeywordCategoryId: string | undefined;
  roles: readonly WordingRole[];
}

/** The longest keyword wins, and a keyword in the name wins over those outside it. */
function findKeywordCategory(
  { keywords }: ScannedDescription,
  name: WordRange,
  isWeak: boolean,
): string | undefined {
  const matches = keywords.filter(({ value }) => value.isWeak === isWeak);
  const nameMatches = matches.filter(({ start, end }) => end > name.start && start < name.end);
  return maxBy(nameMatches.length > 0 ? nameMatches : matches, getKeyLength)?.value.categoryId;
}

function findMerchantCategory(
  scan: ScannedDescription,
  name: WordRange,
  { categoryId }: KnownMerchant,
): string | undefined {
  const department = scan.keywords.find(
    ({ start }) =>
      start > name.start && start <= name.end && findWordingFrom(scan, start, ['department']),
  );
  if (department) {
    return department.value.categoryId;
  }
  return categoryId === CATEGORY_IDS.uncategorized ? undefined : categoryId;
}

/** Without a counterparty, the name is the processor, or else the first field of boilerplate. */
function findFallbackName(scan: ScannedDescription): WordRange {
  const { words, merchants } = scan;
  const isDateOrReference = (word: Word, index: number): boolean =>
    isReference(word) || findWordingFrom(scan, index, ['month']) !== undefined;
  const firstTextIndex = words.findIndex((word, index) => !isDateOrReference(word, index));
  const start = merchants.find(({ value }) => value.isLocal)?.start ?? Math.max(firstTextIndex, 0);
  const end = words.findIndex(
    (word, index) =>
      index > start && (isDateOrReference(word, index) || isFieldStart(words, index)),
  );
  return { start, end: end === -1 ? words.length : end };
}

function listRoles({ wording }: ScannedDescription, description: string): WordingRole[] {
  const roles: WordingRole[] = [];
  wording.forEach(({ value }) => roles.push(...value));
  const namesOwnAccount =
    roles.includes('transfer') && OWN_ACCOUNT_NUMBER_PATTERN.test(description);
  return namesOwnAccount ? [...roles, 'ownTransfer'] : roles;
}

/** `description` is a result of `maskNumbers`. */
export function analyzeDescription(description: string, regionCode: string): DescriptionAnalysis {
  const scan = scanDescription(description, regionCode);
  const start = findNameStart(scan);
  const name = start === null ? findFallbackName(scan) : { start, end: findNameEnd(scan, start) };
  const knownMerchant = findKnownMerchant(scan, name);
  const merchant = knownMerchant?.name ?? formatName(scan, name);
  return {
    merchant: merchant === '' || isNumeric(merchant) ? UNKNOWN_MERCHANT : merchant,
    hasCounterparty: start !== null,
    isDistinctiveMerchant: knownMerchant !== undefined && knownMerchant.scope !== 'whole',
    merchantCategoryId: knownMerchant && findMerchantCategory(scan, name, knownMerchant),
    keywordCategoryId: findKeywordCategory(scan, name, false),
    weakKeywordCategoryId: findKeywordCategory(scan, name, true),
    roles: listRoles(scan, description),
  };
}

/** The payee names the merchant, and the description adds the payment's purpose. */
export function mergeAnalyses(
  payee: DescriptionAnalysis,
  description: DescriptionAnalysis,
): DescriptionAnalysis {
  const { merchant } = description.hasCounterparty && !payee.hasCounterparty ? description : payee;
  const categoryAnalysis =
    (payee.merchantCategoryId ?? payee.keywordCategoryId) ? payee : description;
  return {
    merchant,
    hasCounterparty: payee.hasCounterparty || description.hasCounterparty,
    // A brand in a friend's memo does not make the friend that brand.
    isDistinctiveMerchant:
      categoryAnalysis.isDistinctiveMerchant && categoryAnalysis.merchant === merchant,
    merchantCategoryId: categoryAnalysis.merchantCategoryId,
    keywordCategoryId: categoryAnalysis.keywordCategoryId,
    weakKeywordCategoryId: payee.weakKeywordCategoryId ?? description.weakKeywordCategoryId,
    roles: payee.roles.concat(description.roles),
  };
}

/** Adds the wording of a statement's transaction type column, which never names the merchant. */
export function addTypeWording(
  analysis: DescriptionAnalysis,
  typeAnalysis: DescriptionAnalysis,
): DescriptionAnalysis {
  // A pot's name, such as `Tesco` or `Wages`, says nothing about a transfer to it.
  if (typeAnalysis.roles.includes('ownTransfer')) {
    return { ...typeAnalysis, merchant: analysis.merchant };
  }
  // Object spread is several times slower on Hermes, and this runs for every row.
  return {
    merchant: analysis.merchant,
    hasCounterparty: analysis.hasCounterparty,
    isDistinctiveMerchant: analysis.isDistinctiveMerchant,
    merchantCategoryId: analysis.merchantCategoryId,
    keywordCategoryId: analysis.keywordCategoryId,
    weakKeywordCategoryId: analysis.weakKeywordCategoryId,
    roles: analysis.roles.concat(typeAnalysis.roles),
  };
}
