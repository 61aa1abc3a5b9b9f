import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import type { MerchantAlias, Rule } from '@/types/categories';
import { appendToGroup } from '@/utils/appendToGroup';
import { memoizeByValue } from '@/utils/memoize';
import { collapseWhitespace } from '@/utils/text';
import { splitWords } from './words';

interface IndexedRule {
  rule: Rule;
  wordKeys: string[];
  /** The matching rule with the highest priority wins. */
  priority: number;
}

/** Returns the `merchantPattern` of a rule for `merchant`. */
export function toMerchantPattern(merchant: string): string {
  return collapseWhitespace(merchant.trim()).toLowerCase();
}

/** Text that has only punctuation counts as one word, so that a rule can match it. */
function listWordKeys(text: string): string[] {
  const words = splitWords(text);
  return words.length > 0 ? words.map(({ key }) => key) : [toMerchantPattern(text)];
}

function indexRulesByFirstWord(rules: readonly Rule[]): Map<string, IndexedRule[]> {
  const rulesByFirstWord = new Map<string, IndexedRule[]>();
  sortBy(rules, ['merchantPattern.length', 'createdAt']).forEach((rule, priority) => {
    const wordKeys = listWordKeys(rule.merchantPattern);
    appendToGroup(rulesByFirstWord, wordKeys[0] ?? '', { rule, wordKeys, priority });
  });
  return rulesByFirstWord;
}

/**
 * A pattern matches whole words of a merchant, ignoring case, diacritics and punctuation. The
 * longest pattern wins, then the newest rule. A renamed merchant also matches the rules for its
 * original names in `merchantAliases`, unless a rule's pattern is its whole current name.
 */
export function createRuleMatcher(
  rules: readonly Rule[],
  merchantAliases: readonly MerchantAlias[] = [],
): (merchant: string) => Rule | undefined {
  const rulesByFirstWord = indexRulesByFirstWord(rules);
  const originalNamesByAlias = new Map<string, string[]>();
  for (const { merchant, alias } of merchantAliases) {
    appendToGroup(originalNamesByAlias, alias, merchant);
  }

  function listMatches(names: readonly string[]): IndexedRule[] {
    const matches: IndexedRule[] = [];
    for (const nameKeys of names.map(listWordKeys)) {
      nameKeys.forEach((firstKey, start) => {
        rulesByFirstWord.get(firstKey)?.forEach((candidate) => {
          if (candidate.wordKeys.every((key, offset) => key === nameKeys[start + offset])) {
            matches.push(candidate);
          }
        });
      });
    }
    return matches;
  }

  // `memoizeByValue` does not cache undefined, so null stands for no match.
  const findRule = memoizeByValue((merchant: string): Rule | null => {
    const matches = listMatches([merchant, ...(originalNamesByAlias.get(merchant) ?? [])]);
    if (matches.length === 0) {
      return null;
    }
    const exactPattern = toMerchantPattern(merchant);
    const exactMatches = matches.filter(({ rule }) => rule.merchantPattern === exactPattern);
    return maxBy(exactMatches.length > 0 ? exactMatches : matches, 'priority')?.rule ?? null;
  });
  return (merchant) => findRule(merchant) ?? undefined;
}
