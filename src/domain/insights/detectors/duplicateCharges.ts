import uniq from 'lodash/uniq';
import { CATEGORY_IDS } from '@/constants/categories';
import { isMerchantCategory } from '@/domain/subscriptions/categoryGroups';
import type { Insight } from '@/types/insights';
import type { Transaction } from '@/types/transactions';
import { countDaysBetween } from '@/utils/dates';
import { groupByKey } from '@/utils/groupByKey';
import { getAbsoluteAmount, isNegativeAmount } from '@/utils/money';
import { formatList } from '@/utils/text';
import { createTransactionsLink, type InsightContext } from '../insightContext';
import { isRefunded } from '../isRefunded';

const DUPLICATE_WINDOW_DAYS = 2;

function isImportedCharge({ amount, categoryId, statementIds }: Transaction): boolean {
  return (
    isNegativeAmount(amount) &&
    statementIds.length > 0 &&
    isMerchantCategory(categoryId) &&
    categoryId !== CATEGORY_IDS.debtRepayments
  );
}

/**
 * Returns the duplicates among a merchant's `equalCharges`. An amount that the user also pays on
 * other occasions, such as a fare, is a usual price, unless those are a subscription's charges.
 */
function listDuplicates(
  { recurringIds }: InsightContext,
  equalCharges: readonly Transaction[],
): Transaction[] {
  const oneOffCharges = equalCharges.filter(({ id }) => !recurringIds.has(id));
  const [first] = oneOffCharges;
  if (!first) {
    return [];
  }
  const isInWindow = ({ date, currency }: Transaction): boolean =>
    currency === first.currency &&
    Math.abs(countDaysBetween(first.date, date)) <= DUPLICATE_WINDOW_DAYS;
  return oneOffCharges.every(isInWindow) ? equalCharges.filter(isInWindow) : [];
}

function describeDuplicates(
  context: InsightContext,
  first: Transaction,
  repeats: readonly Transaction[],
): Insight {
  const { merchant, date, currency } = first;
  const charges = [first, ...repeats];
  const amount = getAbsoluteAmount(first.amount);
  const dates = uniq(charges.map((charge) => context.formatDay(charge.date)));
  const accountNames = uniq(
    charges.map((charge) => context.getAccountName(charge.accountId)),
  ).sort();
  const frequency = repeats.length === 1 ? 'twice' : `${charges.length} times`;
  return {
    id: `duplicate_charge:${date}:${amount}:${currency}`,
    kind: 'duplicate_charge',
    merchant,
    amountAtStake: context.toHomeAmount(amount, currency).times(repeats.length),
    title: `${merchant} charged ${context.formatAmount(amount, currency)} ${frequency}`,
    message: `On ${formatList(dates)}, from ${formatList(accountNames)}. If that was one purchase, ask for a refund.`,
    link: createTransactionsLink(
      merchant,
      charges.map(({ id }) => id),
    ),
  };
}

export function detectDuplicateCharges(context: InsightContext): Insight[] {
  return [...context.spendRowsByMerchant.values()]
    .filter((merchantRows) => merchantRows.length > 1)
    .flatMap((merchantRows) =>
      [...groupByKey(merchantRows.filter(isImportedCharge), ({ amount }) => amount).values()]
        .filter((equalCharges) => equalCharges.length > 1)
        .flatMap((equalCharges) => {
          const [first, ...repeats] = listDuplicates(context, equalCharges);
          const isFinding =
            first &&
            repeats.length > 0 &&
            context.getHomeMagnitude(first) > context.medianPurchaseMagnitude &&
            !isRefunded(first, merchantRows);
          return isFinding ? [describeDuplicates(context, first, repeats)] : [];
        }),
    );
}
