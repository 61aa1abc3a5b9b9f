import { CATEGORY_IDS } from '@/constants/categories';
import type { AccountType } from '@/types/accounts';
import type { DescriptionAnalysis } from './analyzeDescription';

/** Money from a landlord, a school or a charity is more often rent or pay than a refund. */
const RARELY_REFUNDED_CATEGORY_IDS: readonly string[] = [
  CATEGORY_IDS.housing,
  CATEGORY_IDS.education,
  CATEGORY_IDS.gifts,
];

/** The categories of banks, lenders and brokers. */
const FINANCIAL_CATEGORY_IDS: readonly string[] = [
  CATEGORY_IDS.debtRepayments,
  CATEGORY_IDS.transfers,
];

export function isDebtAccount(accountType: AccountType): boolean {
  return accountType === 'credit_card' || accountType === 'loan';
}

/** Returns the category of the goods or services that the description names. */
function getPurchaseCategory(analysis: DescriptionAnalysis): string | undefined {
  const categoryId = analysis.merchantCategoryId ?? analysis.keywordCategoryId;
  return categoryId && !FINANCIAL_CATEGORY_IDS.includes(categoryId) ? categoryId : undefined;
}

function getListedCategory(analysis: DescriptionAnalysis): string | undefined {
  return (
    analysis.merchantCategoryId ?? analysis.keywordCategoryId ?? analysis.weakKeywordCategoryId
  );
}

function isOwnTransfer(analysis: DescriptionAnalysis): boolean {
  const { roles } = analysis;
  const namesOwnAccount = roles.includes('transfer') && roles.includes('ownAccount');
  return (roles.includes('ownTransfer') || namesOwnAccount) && !getPurchaseCategory(analysis);
}

export function chooseOutflowCategory(analysis: DescriptionAnalysis): string | undefined {
  const { roles } = analysis;
  const isPurchase = getPurchaseCategory(analysis) !== undefined;
  if (roles.includes('bankFee')) {
    return CATEGORY_IDS.fees;
  }
  if (!isPurchase && (roles.includes('fee') || roles.includes('interest'))) {
    return CATEGORY_IDS.fees;
  }
  if (roles.includes('cash')) {
    return CATEGORY_IDS.cash;
  }
  if (!isPurchase && roles.includes('cardRepayment')) {
    return CATEGORY_IDS.debtRepayments;
  }
  const categoryId = getListedCategory(analysis);
  return categoryId !== CATEGORY_IDS.debtRepayments && isOwnTransfer(analysis)
    ? CATEGORY_IDS.transfers
    : categoryId;
}

function isRepaymentReceived(analysis: DescriptionAnalysis, accountType: AccountType): boolean {
  const { roles } = analysis;
  if (roles.includes('refund') || getPurchaseCategory(analysis)) {
    return false;
  }
  const hasPaymentWording = roles.includes('payment') || roles.includes('transfer');
  return roles.includes('cardRepayment') || (isDebtAccount(accountType) && hasPaymentWording);
}

/** Whether an inflow is a refund even if it comes from a business that could be an employer. */
export function isEvidentRefund({ roles }: DescriptionAnalysis, accountType: AccountType): boolean {
  return accountType === 'credit_card' || roles.includes('refund');
}

function chooseRefundCategory(
  analysis: DescriptionAnalysis,
  accountType: AccountType,
): string | undefined {
  const categoryId = chooseOutflowCategory(analysis);
  if (categoryId === CATEGORY_IDS.taxes) {
    // Tax offices also pay benefits, and most refunded tax was never a transaction.
    return CATEGORY_IDS.otherIncome;
  }
  if (categoryId === CATEGORY_IDS.transfers || isEvidentRefund(analysis, accountType)) {
    return categoryId;
  }
  const isFromKnownSeller =
    categoryId !== undefined &&
    categoryId === analysis.merchantCategoryId &&
    !RARELY_REFUNDED_CATEGORY_IDS.includes(categoryId);
  return isFromKnownSeller && !analysis.roles.includes('bankCredit') ? categoryId : undefined;
}

export function chooseInflowCategory(
  analysis: DescriptionAnalysis,
  accountType: AccountType,
): string | undefined {
  const { roles } = analysis;
  if (roles.includes('salary')) {
    return CATEGORY_IDS.salary;
  }
  if (roles.includes('interest')) {
    return isDebtAccount(accountType) ? CATEGORY_IDS.fees : CATEGORY_IDS.otherIncome;
  }
  if (roles.includes('income')) {
    return CATEGORY_IDS.otherIncome;
  }
  return isRepaymentReceived(analysis, accountType)
    ? CATEGORY_IDS.transfers
    : chooseRefundCategory(analysis, accountType);
}
