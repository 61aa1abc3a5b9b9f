import { CATEGORY_IDS } from '@/constants/categories';
import type { AccountType } from '@/types/accounts';
import type { CategoryAssignment } from '@/types/categories';
import type { DecimalString } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { memoizeByValue } from '@/utils/memoize';
import { isNegativeAmount } from '@/utils/money';
import { findRecord } from '@/utils/records';
import {
  addTypeWording,
  analyzeDescription,
  type DescriptionAnalysis,
  mergeAnalyses,
} from './analyzeDescription';
import {
  chooseInflowCategory,
  chooseOutflowCategory,
  isDebtAccount,
  isEvidentRefund,
} from './chooseCategory';
import { WORLDWIDE } from './merchantEntries';
import { createRuleMatcher } from './rules';
import { maskNumbers } from './scanDescription';

const CASH_MERCHANT = 'Cash withdrawal';
const CARD_REPAYMENT_MERCHANT = 'Card repayment';

type CategorizerTables = Pick<
  Snapshot,
  'categories' | 'rules' | 'merchantAliases' | 'modelCategories'
>;

interface CategorizerRow {
  description: string;
  amount: DecimalString;
  /** The counterparty, where the statement has a separate column for it. */
  payee?: string | null;
  /** The statement's transaction type, such as `Pot transfer`. */
  typeLabel?: string;
}

interface Categorization extends CategoryAssignment {
  merchant: string;
  ruleId: string | null;
}

type Categorizer = (row: CategorizerRow, accountType: AccountType) => Categorization;

function createRowAnalyzer(regionCode: string): (row: CategorizerRow) => DescriptionAnalysis {
  const analyzeText = memoizeByValue((text: string) => analyzeDescription(text, regionCode));
  // Payees and types repeat exactly, so their cache also saves the masking.
  const analyzeCell = memoizeByValue((cell: string) => analyzeText(maskNumbers(cell)));
  return ({ description, payee, typeLabel }) => {
    const descriptionAnalysis = analyzeText(maskNumbers(description));
    const analysis = payee
      ? mergeAnalyses(analyzeCell(payee), descriptionAnalysis)
      : descriptionAnalysis;
    return typeLabel ? addTypeWording(analysis, analyzeCell(typeLabel)) : analysis;
  };
}

/** A cash machine's address and a card issuer's thanks do not name a counterparty. */
function chooseName(analysis: DescriptionAnalysis, categoryId?: string): string {
  const { merchant, roles, hasCounterparty } = analysis;
  if (categoryId === CATEGORY_IDS.cash && roles.includes('cash')) {
    return CASH_MERCHANT;
  }
  const isUnnamedRepayment =
    roles.includes('cardRepayment') && (categoryId === CATEGORY_IDS.transfers || !hasCounterparty);
  return isUnnamedRepayment ? CARD_REPAYMENT_MERCHANT : merchant;
}

/**
 * Tries the user's rules, the bundled keywords and the model's stored replies, in that order. The
 * returned function caches descriptions, so keep it no longer than one import or edit.
 */
export function createCategorizer(
  { categories, rules, merchantAliases, modelCategories }: CategorizerTables,
  regionCode: string | null,
): Categorizer {
  const analyzeRow = createRowAnalyzer(regionCode ?? WORLDWIDE);
  const findRule = createRuleMatcher(
    rules.filter(({ categoryId }) => isExistingCategory(categoryId)),
    merchantAliases,
  );
  const aliases = new Map(merchantAliases.map(({ merchant, alias }) => [merchant, alias]));
  const modelCategoryIds = new Map(
    modelCategories.map(({ merchant, categoryId }) => [merchant, categoryId]),
  );

  function isExistingCategory(categoryId: string | null | undefined): categoryId is string {
    return typeof categoryId === 'string' && findRecord(categories, categoryId) !== undefined;
  }

  return (row, accountType) => {
    const analysis = analyzeRow(row);
    const isOutflow = isNegativeAmount(row.amount);
    const keywordCategoryId = isOutflow
      ? chooseOutflowCategory(analysis)
      : chooseInflowCategory(analysis, accountType);
    const originalName = chooseName(analysis, keywordCategoryId);
    const merchant = aliases.get(originalName) ?? originalName;

    const rule = findRule(merchant);
    if (rule) {
      return { merchant, categoryId: rule.categoryId, categorySource: 'rule', ruleId: rule.id };
    }
    if (isExistingCategory(keywordCategoryId)) {
      return { merchant, categoryId: keywordCategoryId, categorySource: 'keyword', ruleId: null };
    }
    const modelCategoryId = modelCategoryIds.get(merchant) ?? modelCategoryIds.get(originalName);
    const isSpend = isOutflow || isEvidentRefund(analysis, accountType);
    if (isSpend && isExistingCategory(modelCategoryId)) {
      return { merchant, categoryId: modelCategoryId, categorySource: 'model', ruleId: null };
    }
    const isIncome = !isOutflow && !isDebtAccount(accountType);
    const categoryId = isIncome ? CATEGORY_IDS.otherIncome : CATEGORY_IDS.uncategorized;
    return { merchant, categoryId, categorySource: 'default', ruleId: null };
  };
}
