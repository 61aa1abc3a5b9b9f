import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { CATEGORY_IDS } from '@/constants/categories';
import { calculateMonthlyTotals } from '@/domain/cash-flow/totals';
import type { Insight } from '@/types/insights';
import type { IsoMonth } from '@/types/primitives';
import { getMonthOfDate } from '@/utils/dates';
import { formatPercent } from '@/utils/formatMoney';
import { Decimal, sumAmounts, ZERO } from '@/utils/money';
import { getRecord } from '@/utils/records';
import type { InsightContext } from '../insightContext';

interface CategoryIncrease {
  categoryId: string;
  month: IsoMonth;
  spend: Decimal;
  averageSpend: Decimal;
  rowCount: number;
}

const BASELINE_MONTH_COUNT = 3;
const MIN_INCREASE_RATIO = '0.3';
const MIN_SHARE_OF_MONTHLY_SPEND = '0.02';

/**
 * Returns the part of a category's increase that is only a matter of dates. A monthly charge near
 * a month boundary can fall twice in one month and not at all in another.
 */
function calculateTimingEffect(
  { snapshot, toHomeAmount }: InsightContext,
  categoryId: string,
  month: IsoMonth,
  baselineMonths: readonly IsoMonth[],
): Decimal {
  const ongoingSeries = snapshot.subscriptions.filter(
    (item) =>
      item.categoryId === categoryId &&
      item.cadence === 'monthly' &&
      baselineMonths.every((other) => getMonthOfDate(item.firstDate) <= other),
  );
  return sumAmounts(
    ongoingSeries.map(({ merchant, transactionIds, typicalAmount, currency }) => {
      const countCharges = (chargeMonth: IsoMonth): number =>
        (snapshot.transactionsByMonth[chargeMonth] ?? []).filter(
          (row) => row.merchant === merchant && transactionIds.includes(row.id),
        ).length;
      const extraCount =
        countCharges(month) * BASELINE_MONTH_COUNT - sumBy(baselineMonths, countCharges);
      return toHomeAmount(typicalAmount, currency)
        .times(Math.max(0, extraCount))
        .dividedBy(BASELINE_MONTH_COUNT);
    }),
  );
}

function listIncreases(context: InsightContext, month: IsoMonth): CategoryIncrease[] {
  const { snapshot, completeMonths, spendRows } = context;
  const baselineMonths = completeMonths
    .filter((other) => other < month)
    .slice(-BASELINE_MONTH_COUNT);
  if (baselineMonths.length < BASELINE_MONTH_COUNT) {
    return [];
  }
  const baselines = baselineMonths.map((other) => calculateMonthlyTotals(snapshot, other));
  const totals = calculateMonthlyTotals(snapshot, month);
  const monthRows = spendRows.filter(({ date }) => date.startsWith(month));

  return [...totals.spendByCategory].flatMap(([categoryId, spend]) => {
    const baselineSpend = sumAmounts(
      baselines.map((item) => item.spendByCategory.get(categoryId) ?? ZERO),
    );
    const averageSpend = Decimal.max(baselineSpend.dividedBy(BASELINE_MONTH_COUNT), ZERO);
    const timingEffect = calculateTimingEffect(context, categoryId, month, baselineMonths);
    const increase = spend.minus(averageSpend).minus(timingEffect);
    const rowCount = monthRows.filter((row) => row.categoryId === categoryId).length;
    const isFinding =
      categoryId !== CATEGORY_IDS.uncategorized &&
      increase.greaterThan(0) &&
      increase.greaterThanOrEqualTo(averageSpend.times(MIN_INCREASE_RATIO)) &&
      increase.greaterThanOrEqualTo(totals.spend.times(MIN_SHARE_OF_MONTHLY_SPEND));
    return isFinding ? [{ categoryId, month, spend, averageSpend, rowCount }] : [];
  });
}

function describeIncrease(
  { snapshot, formatAmount, formatMonthName }: InsightContext,
  { categoryId, month, spend, averageSpend, rowCount }: CategoryIncrease,
): Insight {
  const { name } = getRecord(snapshot.categories, categoryId);
  const increase = spend.minus(averageSpend);
  const comparison = averageSpend.isZero()
    ? `after nothing in the ${BASELINE_MONTH_COUNT} months before`
    : `${formatPercent(increase.dividedBy(averageSpend))} above your usual ${formatAmount(averageSpend)}`;
  return {
    id: `category_increase:${categoryId}:${month}`,
    kind: 'category_increase',
    merchant: null,
    amountAtStake: increase,
    title: `${name} went up by ${formatAmount(increase)}`,
    message: `You spent ${formatAmount(spend)} in ${formatMonthName(month)}, ${comparison}.`,
    link: {
      type: 'transactions',
      title: name,
      filter: { categoryId, month, flow: 'spend' },
      count: rowCount,
    },
  };
}

/** Tests the latest complete month, and a later incomplete one, which can only rise further. */
export function detectCategoryIncreases(context: InsightContext): Insight[] {
  const { range, completeMonths } = context;
  const months = uniq([getMonthOfDate(range.end), ...completeMonths.slice(-1)]).filter(
    (month) => month > getMonthOfDate(range.start),
  );
  const increases = months.flatMap((month) => listIncreases(context, month));
  return uniqBy(increases, 'categoryId').map((increase) => describeIncrease(context, increase));
}
