import { BUILT_IN_CATEGORIES, CATEGORY_IDS } from '@/constants/categories';
import subjectWords from '@/data/chat/subjects.json';
import type { Category } from '@/types/categories';
import { memoizeByIdentity } from '@/utils/memoize';
import { findRecord } from '@/utils/records';
import { formatList } from '@/utils/text';
import { createStemIndex, matchPhraseAt } from '../text/stemIndex';
import { listStems, scanTokens, tokenize, type Token } from '../text/tokenize';
import { splitIntoStems } from '../text/words';
import type { LedgerMerchantIndex } from './merchantIndex';
import type { Subject, SubjectMatch } from './query';

type MerchantGroup = (typeof subjectWords.merchantGroups)[number];

type PhraseTarget =
  { kind: 'name' | 'synonym'; category: Category } | { kind: 'group'; group: MerchantGroup };

const SYNONYMS_BY_CATEGORY_ID = new Map(Object.entries(subjectWords.categories));

/** In a question, these built-in names usually mean a topic: `spare cash`, `my salary`. */
const AMBIGUOUS_NAME_IDS: readonly string[] = [
  CATEGORY_IDS.cash,
  CATEGORY_IDS.salary,
  CATEGORY_IDS.transfers,
];

function listNamePhrases({ id, name }: Category): string[] {
  const isAmbiguous =
    AMBIGUOUS_NAME_IDS.includes(id) && findRecord(BUILT_IN_CATEGORIES, id)?.name === name;
  const phrase = listStems(tokenize(name)).join(' ');
  return isAmbiguous || phrase === '' ? [] : [phrase];
}

const getPhraseIndex = memoizeByIdentity((categories: readonly Category[]) =>
  createStemIndex<PhraseTarget>([
    ...categories.map(
      (category) => [{ kind: 'name', category }, listNamePhrases(category)] as const,
    ),
    ...categories.map(
      (category) =>
        [{ kind: 'synonym', category }, SYNONYMS_BY_CATEGORY_ID.get(category.id) ?? []] as const,
    ),
    ...subjectWords.merchantGroups.map(
      (group) => [{ kind: 'group', group }, group.phrases] as const,
    ),
  ]),
);

export function toCategorySubject(categories: readonly Category[]): Subject {
  return {
    kind: 'category',
    name: formatList(categories.map(({ name }) => name)),
    categoryIds: categories.map(({ id }) => id),
  };
}

function listGroupMerchants(
  { keywords, categoryIds }: MerchantGroup,
  index: LedgerMerchantIndex,
): string[] {
  const paddedKeywords = keywords.map((keyword) => ` ${splitIntoStems(keyword).join(' ')} `);
  const eligibleCategoryIds = new Set([...categoryIds, CATEGORY_IDS.uncategorized]);
  return index.merchants
    .filter(({ latestTransaction }) => eligibleCategoryIds.has(latestTransaction.categoryId))
    .filter(({ stems, latestTransaction }) => {
      const paddedText = ` ${stems.concat(splitIntoStems(latestTransaction.description)).join(' ')} `;
      return paddedKeywords.some((keyword) => paddedText.includes(keyword));
    })
    .map(({ name }) => name);
}

/** Of the groups that share a phrase, as fuel and energy share `gas`, the first with merchants wins. */
function resolveGroups(
  groups: readonly MerchantGroup[],
  categories: readonly Category[],
  index: LedgerMerchantIndex,
): Subject {
  for (const group of groups) {
    const merchants = listGroupMerchants(group, index);
    if (merchants.length > 0) {
      return { kind: 'group', name: group.label, merchants };
    }
  }
  const fallbackCategories = categories.filter(({ id }) =>
    groups.some((group) => group.fallsBackToCategory && group.categoryIds.includes(id)),
  );
  return fallbackCategories.length > 0
    ? toCategorySubject(fallbackCategories)
    : { kind: 'group', name: groups.map(({ label }) => label).join(' or '), merchants: [] };
}

/** Finds categories by name or synonym, and merchant groups. A name wins over the other two. */
export function findCategories(
  tokens: readonly Token[],
  categories: readonly Category[],
  merchantIndex: LedgerMerchantIndex,
): SubjectMatch[] {
  const stems = listStems(tokens);
  return scanTokens(tokens, (start) => {
    const match = matchPhraseAt(getPhraseIndex(categories), stems, start);
    if (!match) {
      return null;
    }
    const { length, values } = match;
    const named = values.flatMap((target) => (target.kind === 'name' ? target.category : []));
    const implied = values.flatMap((target) => (target.kind === 'synonym' ? target.category : []));
    const groups = values.flatMap((target) => (target.kind === 'group' ? target.group : []));
    const matchedCategories = named.length > 0 ? named : implied;
    const subject =
      matchedCategories.length > 0
        ? toCategorySubject(matchedCategories)
        : resolveGroups(groups, categories, merchantIndex);
    return { start, length, subject };
  });
}
