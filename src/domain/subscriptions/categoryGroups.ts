import { CATEGORY_IDS } from '@/constants/categories';

const BILL_CATEGORY_IDS: ReadonlySet<string> = new Set([
  CATEGORY_IDS.housing,
  CATEGORY_IDS.bills,
  CATEGORY_IDS.insurance,
  CATEGORY_IDS.taxes,
  CATEGORY_IDS.debtRepayments,
]);

export function isBillCategory(categoryId: string): boolean {
  return BILL_CATEGORY_IDS.has(categoryId);
}

/** Merchants in these categories sell subscriptions alongside one-off purchases. */
export function isDigitalCategory(categoryId: string): boolean {
  return categoryId === CATEGORY_IDS.entertainment || categoryId === CATEGORY_IDS.software;
}

/** Fees, interest and cash withdrawals are spend, but they are not payments to a merchant. */
export function isMerchantCategory(categoryId: string): boolean {
  return categoryId !== CATEGORY_IDS.fees && categoryId !== CATEGORY_IDS.cash;
}
