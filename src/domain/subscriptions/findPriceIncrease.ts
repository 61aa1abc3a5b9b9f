import dropRightWhile from 'lodash/dropRightWhile';
import { CATEGORY_IDS } from '@/constants/categories';
import type { PriceIncrease } from '@/types/subscriptions';
import { getAbsoluteAmount } from '@/utils/money';
import {
  getLastCharge,
  hasFixedPrice,
  haveEqualAmounts,
  haveSimilarAmounts,
  isMonthlyBill,
  type Series,
} from './charges';

/**
 * Returns the latest price change of `series` when it is an increase. Exchange rate movements, a
 * prorated first charge and a bill that varies with usage are not price changes.
 */
export function findPriceIncrease(series: Series): PriceIncrease | null {
  const { charges, cadence } = series;
  const last = getLastCharge(series);
  const isFixedPrice = hasFixedPrice(series);
  const isSamePrice = isFixedPrice ? haveEqualAmounts : haveSimilarAmounts;

  const earlierCharges = dropRightWhile(charges, (charge) => isSamePrice(last, charge));
  const lastAtOldPrice = earlierCharges.at(-1);
  const firstAtNewPrice = charges[earlierCharges.length];
  if (!lastAtOldPrice || !firstAtNewPrice || lastAtOldPrice.magnitude > last.magnitude) {
    return null;
  }

  const precedingCharge = earlierCharges.at(-2);
  const wasOldPriceRepeated = precedingCharge && isSamePrice(precedingCharge, lastAtOldPrice);
  const isGradualDrift = isSamePrice(lastAtOldPrice, firstAtNewPrice);
  const isVariableBill = isMonthlyBill(series) && (!isFixedPrice || firstAtNewPrice === last);
  const isRepayment = last.transaction.categoryId === CATEGORY_IDS.debtRepayments;
  if (
    (!wasOldPriceRepeated && cadence !== 'yearly') ||
    isGradualDrift ||
    isVariableBill ||
    isRepayment
  ) {
    return null;
  }
  return {
    date: firstAtNewPrice.transaction.date,
    previousAmount: getAbsoluteAmount(lastAtOldPrice.transaction.amount),
  };
}
