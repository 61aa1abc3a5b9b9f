import uniq from 'lodash/uniq';
import { CATEGORY_IDS } from '@/constants/categories';
import interestWords from '@/data/insights/interestWords.json';
import { hasPhrase } from '@/domain/cash-flow/descriptionPhrases';
import type { Account } from '@/types/accounts';
import type { Insight } from '@/types/insights';
import type { IsoDate } from '@/types/primitives';
import type { Transaction } from '@/types/transactions';
import { getMonthOfDate, listMonthsBetween, MONTHS_PER_YEAR } from '@/utils/dates';
import { groupByKey } from '@/utils/groupByKey';
import { Decimal, isNegativeAmount, sumAmounts, sumByAmount, ZERO } from '@/utils/money';
import { getRecord } from '@/utils/records';
import { calculateBalance } from '../calculateBalance';
import { createTransactionsLink, getTrailingRange, type InsightContext } from '../insightContext';

/** Charges in each of this many latest months are projected to a year. */
const PROJECTION_MONTH_COUNT = 3;

function isInterestCharge(row: Transaction): boolean {
  return interestWords.some((phrase) => hasPhrase(row, phrase));
}

function sumCost(rows: readonly Transaction[]): Decimal {
  return sumByAmount(rows).negated();
}

function getSubject(account: Account, charges: readonly Transaction[]): string {
  const isCard = account.type === 'credit_card';
  if (charges.every(isInterestCharge)) {
    return isCard ? 'Card interest' : 'Interest';
  }
  if (charges.some(isInterestCharge)) {
    return 'Fees and interest';
  }
  return isCard ? 'Card fees' : 'Bank fees';
}

function estimateYearlyCost({ range }: InsightContext, rows: readonly Transaction[]): Decimal {
  const { start } = getTrailingRange(range.end, PROJECTION_MONTH_COUNT);
  const recentRows = rows.filter(({ date }) => date >= start);
  const recentMonths = uniq(recentRows.map(({ date }) => getMonthOfDate(date)));
  const projectedCost = sumCost(recentRows).times(MONTHS_PER_YEAR / PROJECTION_MONTH_COUNT);
  return recentMonths.length >= PROJECTION_MONTH_COUNT
    ? Decimal.max(projectedCost, sumCost(rows))
    : sumCost(rows);
}

/** Compares the savings held on `date` with the amount owed. Empty without known savings. */
function describeSavings(
  { snapshot, formatAmount, toHomeAmount }: InsightContext,
  account: Account,
  date: IsoDate,
  hasInterest: boolean,
): string {
  const getHomeBalance = ({ id, currency }: Account): Decimal =>
    toHomeAmount(calculateBalance(snapshot, id, date) ?? ZERO, currency);
  const savings = sumAmounts(
    snapshot.accounts.filter(({ type }) => type === 'savings').map(getHomeBalance),
  );
  if (account.type === 'savings' || savings.lessThanOrEqualTo(0)) {
    return '';
  }
  const debt = getHomeBalance(account).negated();
  if (debt.lessThanOrEqualTo(0)) {
    return hasInterest ? ` You had ${formatAmount(savings)} in savings at the time.` : '';
  }
  const extent = savings.greaterThanOrEqualTo(debt) ? 'covered' : 'covered only part of';
  return ` Your ${formatAmount(savings)} of savings would have ${extent} the ${formatAmount(debt)} you owed.`;
}

export function detectFeesAndInterest(context: InsightContext): Insight[] {
  const { snapshot, spendRows, formatAmount, formatDay, toHomeAmount } = context;
  const feeRows = spendRows.filter(({ categoryId }) => categoryId === CATEGORY_IDS.fees);
  return [...groupByKey(feeRows, ({ accountId }) => accountId)].flatMap(
    ([accountId, rows]): Insight[] => {
      const account = getRecord(snapshot.accounts, accountId);
      const charges = rows.filter(({ amount }) => isNegativeAmount(amount));
      const latest = charges.at(-1);
      const cost = sumCost(rows);
      if (!latest || cost.lessThanOrEqualTo(0)) {
        return [];
      }
      const yearlyCost = toHomeAmount(estimateYearlyCost(context, rows), account.currency);
      const subject = getSubject(account, charges);
      const months = listMonthsBetween(getMonthOfDate(rows[0].date), getMonthOfDate(latest.date));
      const period =
        months.length > 1
          ? `Over ${months.length} months on ${account.name}.`
          : `Last charged on ${formatDay(latest.date)}, on ${account.name}.`;
      const latestInterest = charges.filter(isInterestCharge).at(-1);
      const comparisonDate = (latestInterest ?? latest).date;
      return [
        {
          id: `fees_and_interest:${accountId}:${getMonthOfDate(latest.date)}`,
          kind: 'fees_and_interest',
          merchant: null,
          amountAtStake: yearlyCost,
          title: `${subject} cost you ${formatAmount(cost, account.currency)}`,
          message:
            period +
            describeSavings(context, account, comparisonDate, latestInterest !== undefined),
          link: createTransactionsLink(
            subject,
            rows.map(({ id }) => id),
          ),
          leak: { label: subject.toLowerCase(), yearlyCost },
        },
      ];
    },
  );
}
