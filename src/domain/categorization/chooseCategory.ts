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

function isPurchaseCategory(categoryId: string | undefined): boolean {
  return categoryId !== undefined && !FINANCIAL_CATEGORY_IDS.includes(categoryId);
}

/** Whether the description names goods, services or their seller. */
function hasPurchaseCategory({
  merchantCategoryId,
  keywordCategoryId,
}: DescriptionAnalysis): boolean {
  return isPurchaseCategory(merchantCategoryId ?? keywordCategoryId);
}

function getListedCategory(analysis: DescriptionAnalysis): string | undefined {
  return (
    analysis.merchantCategoryId ?? analysis.keywordCategoryId ?? analysis.weakKeywordCategoryId
  );
}

function isOwnTransfer({ roles, merchantCategoryId }: DescriptionAnalysis): boolean {
  const namesOwnAccount = roles.includes('transfer') && roles.includes('ownAccount');
  return (
    (roles.includes('ownTransfer') || namesOwnAccount) && !isPurchaseCategory(merchantCategoryId)
  );
}

/** A fee belongs to what it pays for, so `SCHOOL FEES` is not a bank charge. */
function isBankCharge(analysis: DescriptionAnalysis): boolean {
  const { roles } = analysis;
  return (
    roles.includes('bankFee') ||
    (roles.includes('interest') &&
      !roles.includes('loanPayment') &&
      !hasPurchaseCategory(analysis)) ||
    (roles.includes('fee') && !isPurchaseCategory(getListedCategory(analysis)))
  );
}

export function chooseOutflowCategory(analysis: DescriptionAnalysis): string | undefined {
  const { roles } = analysis;
  if (isBankCharge(analysis)) {
    return CATEGORY_IDS.fees;
  }
  if (roles.includes('cash')) {
    return CATEGORY_IDS.cash;
  }
  if (roles.includes('cardRepayment') && !hasPurchaseCategory(analysis)) {
    return CATEGORY_IDS.debtRepayments;
  }
  const categoryId = getListedCategory(analysis);
  const isRepayment = categoryId === CATEGORY_IDS.debtRepayments || roles.includes('loanPayment');
  // A transfer to the user's loan is spend, and so is one to a card until its row is imported.
  if (isRepayment && !roles.includes('ownAccount')) {
    return categoryId ?? CATEGORY_IDS.debtRepayments;
  }
  return isOwnTransfer(analysis) ? CATEGORY_IDS.transfers : categoryId;
}

function isRepaymentReceived(analysis: DescriptionAnalysis, accountType: AccountType): boolean {
  const { roles } = analysis;
  if (roles.includes('refund') || hasPurchaseCategory(analysis)) {
    return false;
  }
  // Card issuers print redeemed cashback as a payment.
  const hasPaymentWording =
    roles.includes('transfer') || (roles.includes('payment') && !roles.includes('income'));
  return roles.includes('cardRepayment') || (isDebtAccount(accountType) && hasPaymentWording);
}

/** Whether an inflow is a refund even if it comes from a business that could be an employer. */
export function isEvidentRefund({ roles }: DescriptionAnalysis, accountType: AccountType): boolean {
  // Cash deposits and payouts also arrive by debit card.
  const isDebitCardRefund =
    roles.includes('cardTransaction') && !roles.includes('cash') && !roles.includes('income');
  return accountType === 'credit_card' || roles.includes('refund') || isDebitCardRefund;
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
  const isBorrowing = analysis.keywordCategoryId === CATEGORY_IDS.debtRepayments;
  if (
    isBorrowing ||
    categoryId === CATEGORY_IDS.transfers ||
    isEvidentRefund(analysis, accountType)
  ) {
    return categoryId;
  }
  const isFromKnownSeller =
    analysis.isDistinctiveMerchant &&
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
  if (
    roles.includes('sourceAccount') ||
    (roles.includes('transfer') && isOwnTransfer(analysis)) ||
    isRepaymentReceived(analysis, accountType)
  ) {
    return CATEGORY_IDS.transfers;
  }
  const isShopRefund = hasPurchaseCategory(analysis) && isEvidentRefund(analysis, accountType);
  return roles.includes('income') && !isShopRefund
    ? CATEGORY_IDS.otherIncome
    : chooseRefundCategory(analysis, accountType);
}
