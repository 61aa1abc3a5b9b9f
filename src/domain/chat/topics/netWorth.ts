import compact from 'lodash/compact';
import { calculateNetWorth } from '@/domain/net-worth/calculateNetWorth';
import { calculateNetWorthChange } from '@/domain/net-worth/calculateNetWorthChange';
import { calculateNetWorthHistory } from '@/domain/net-worth/calculateNetWorthHistory';
import { addDaysToDate, addMonthsToDate, getMonthOfDate } from '@/utils/dates';
import type { Decimal } from '@/utils/money';
import { listRateCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import type { FactContext } from '../facts/factContext';
import { buildMissingRateAnswer, buildNotice } from '../facts/missingData';
import { buildMonthChart } from '../facts/monthlySeries';
import { hasConcept } from '../question/query';
import { quoteText } from '../text/quoting';

const DEFAULT_CHANGE_MONTH_COUNT = 6;
const NET_WORTH_LINK = { screen: 'net-worth' } as const;

function getChangeVerdict(change: Decimal | undefined): 'up' | 'down' | undefined {
  if (!change || change.isZero()) {
    return undefined;
  }
  return change.greaterThan(0) ? 'up' : 'down';
}

function describeChange({ formatAmount }: FactContext, change: Decimal): string {
  return change.isZero()
    ? 'unchanged'
    : `${getChangeVerdict(change)} by ${formatAmount(change.abs())}`;
}

export function buildNetWorthAnswer(context: FactContext): ComputedAnswer {
  const { snapshot, today, query, formatAmount, formatDay } = context;
  const { assets, debts, missingCurrencies } = calculateNetWorth(snapshot);
  const range = query.periods[0] ?? {
    start: addDaysToDate(addMonthsToDate(today, -DEFAULT_CHANGE_MONTH_COUNT), 1),
    end: today,
  };
  const changeRange = query.isPeriodBaseline
    ? { start: addDaysToDate(range.end, 1), end: today }
    : range;
  const history = calculateNetWorthHistory(snapshot, today).filter(
    ({ month }) => month <= getMonthOfDate(changeRange.end),
  );
  const latest = history.at(-1);
  if (!latest) {
    const notice = buildNotice(
      'No net worth recorded',
      changeRange.end < today ? `by ${formatDay(changeRange.end)}` : 'so far',
      'Add your accounts, property, pensions and debts in Net Worth, and I can track the total.',
    );
    return missingCurrencies.length > 0
      ? buildMissingRateAnswer(missingCurrencies)
      : { ...notice, action: 'add-net-worth' };
  }
  const isCurrent = latest.date >= today;
  const totalText = formatAmount(latest.total);
  const change = calculateNetWorthChange(snapshot, changeRange);
  const changeText =
    change && `${describeChange(context, change.amount)} since ${formatDay(change.sinceDate)}`;
  const largestMove = change?.itemChanges[0];
  const asksDirection = hasConcept(query, 'trend', 'change', 'than');
  return {
    headline:
      change && asksDirection
        ? {
            title: `Net worth is ${describeChange(context, change.amount)}`,
            detail: `since ${formatDay(change.sinceDate)}, at ${totalText}`,
            tone: change.amount.lessThan(0) ? 'warning' : 'success',
          }
        : {
            title: `${totalText} net worth`,
            detail: `on ${formatDay(latest.date)}`,
            tone: 'primary',
          },
    sentences: compact([
      `Your net worth ${isCurrent ? 'is' : `on ${formatDay(latest.date)} was`} ${totalText}${changeText ? `, ${changeText}` : ''}.`,
      asksDirection && !change && 'There is no earlier value to show its direction yet.',
      asksDirection &&
        largestMove &&
        `The largest move came from ${quoteText(largestMove.item.name)}, which ${largestMove.amount.lessThan(0) ? 'took off' : 'added'} ${formatAmount(largestMove.amount.abs())}.`,
      isCurrent && `You own ${formatAmount(assets)} and owe ${formatAmount(debts)}.`,
    ]),
    verdict: getChangeVerdict(change?.amount),
    chart: buildMonthChart(
      context,
      history
        .slice(-DEFAULT_CHANGE_MONTH_COUNT)
        .map(({ month, total }) => ({ month, amount: total })),
    ),
    figures: compact([
      isCurrent && { label: 'What you own', value: formatAmount(assets), link: NET_WORTH_LINK },
      isCurrent && {
        label: 'What you owe',
        value: formatAmount(debts.negated()),
        link: NET_WORTH_LINK,
      },
      { label: 'Net worth', value: totalText, isTotal: true, link: NET_WORTH_LINK },
      change && {
        label: `Change since ${formatDay(change.sinceDate)}`,
        value: formatAmount(change.amount),
        link: NET_WORTH_LINK,
      },
    ]),
    caveats: compact([
      ...listRateCaveats(missingCurrencies),
      change && change.addedItems.length > 0 && 'Adding an item does not count as growth.',
    ]),
  };
}
