import maxBy from 'lodash/maxBy';
import { CATEGORY_IDS } from '@/constants/categories';
import type { WordingRole } from '@/types/categorization';
import { isReference } from './fields';
import { findKnownMerchant } from './findKnownMerchant';
import { findNameEnd } from './findNameEnd';
import { findNameStart } from './findNameStart';
import { formatName } from './formatName';
import { getKeyLength } from './phraseIndex';
import { scanDescription, type ScannedDescription } from './scanDescription';

const UNKNOWN_MERCHANT = 'Unknown';

/** Matches a name that is empty or has only digits: `00000`. */
const NUMBER_PATTERN = /^\d*$/;

/** What a description says, whatever the amount's sign and the account. */
export interface DescriptionAnalysis {
  /** Never empty. */
  merchant: string;
  /** False when `merchant` is only boilerplate or a payment processor. */
  hasCounterparty: boolean;
  merchantCategoryId: string | undefined;
  keywordCategoryId: string | undefined;
  weakKeywordCategoryId: string | undefined;
  roles: readonly WordingRole[];
}

function findKeywordCategory(
  { keywords }: ScannedDescription,
  nameStart: number,
  isWeak: boolean,
): string | undefined {
  const matches = keywords.filter(({ end, value }) => end > nameStart && value.isWeak === isWeak);
  return maxBy(matches, getKeyLength)?.value.categoryId;
}

/** Without a counterparty, the name is the processor, or else the boilerplate itself. */
function findFallbackStart({ words, merchants }: ScannedDescription): number {
  const firstTextIndex = words.findIndex((word) => !isReference(word));
  return merchants[0]?.start ?? Math.max(firstTextIndex, 0);
}

/** `description` is a result of `maskNumbers`. */
export function analyzeDescription(description: string, regionCode: string): DescriptionAnalysis {
  const scan = scanDescription(description, regionCode);
  const counterpartyStart = findNameStart(scan);
  const start = counterpartyStart ?? findFallbackStart(scan);
  const name = { start, end: findNameEnd(scan, start) };
  const knownMerchant = findKnownMerchant(scan, name);
  const merchant = knownMerchant?.name ?? formatName(scan, name);
  const hasCategory = knownMerchant?.categoryId !== CATEGORY_IDS.uncategorized;
  return {
    merchant: NUMBER_PATTERN.test(merchant) ? UNKNOWN_MERCHANT : merchant,
    hasCounterparty: counterpartyStart !== null,
    merchantCategoryId: hasCategory ? knownMerchant?.categoryId : undefined,
    keywordCategoryId: findKeywordCategory(scan, start, false),
    weakKeywordCategoryId: findKeywordCategory(scan, start, true),
    roles: scan.wording.flatMap(({ value }) => value),
  };
}

/** The payee names the merchant, and the description adds the payment's purpose. */
export function mergeAnalyses(
  payee: DescriptionAnalysis,
  description: DescriptionAnalysis,
): DescriptionAnalysis {
  return {
    merchant: payee.hasCounterparty ? payee.merchant : description.merchant,
    hasCounterparty: payee.hasCounterparty || description.hasCounterparty,
    merchantCategoryId: payee.merchantCategoryId ?? description.merchantCategoryId,
    keywordCategoryId: payee.keywordCategoryId ?? description.keywordCategoryId,
    weakKeywordCategoryId: payee.weakKeywordCategoryId ?? description.weakKeywordCategoryId,
    roles: payee.roles.concat(description.roles),
  };
}
