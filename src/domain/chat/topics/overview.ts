import compact from 'lodash/compact';
import { calculateSafeToSpend } from '@/domain/cash-flow/safeToSpend';
import { calculateNetWorth } from '@/domain/net-worth/calculateNetWorth';
import { summarizeSubscriptions } from '@/domain/subscriptions/summarizeSubscriptions';
import type { ComputedAnswer } from '../facts/computedAnswer';
import { getLatestMonthRange, type FactContext } from '../facts/factContext';
import { toFigure } from '../facts/figures';
import { findMissingPeriodAnswer } from '../facts/missingData';
import { listRankedItems } from '../facts/rankings';
import { getRequestedRange } from '../facts/resolveSelection';
import { selectAll } from '../facts/selection';
import { hasConcept } from '../question/query';
import { quoteText } from '../text/quoting';
import { describeSafeAmount } from './safeToSpend';
import { buildSavingsAnswer } from './savings';

/** Gives the model the main figures, for a general question or one that matches no topic. */
export function buildOverviewAnswer(context: FactContext): ComputedAnswer {
  const { snapshot, today, query, formatAmount } = context;
  const selection = selectAll(
    'savings',
    getRequestedRange(context) ?? getLatestMonthRange(context),
  );
  const savings = buildSavingsAnswer(
    { ...context, query: { ...query, ignoredWords: [] } },
    selection,
  );
  const [topCategory] = listRankedItems(context, { ...selection, measure: 'spend' }, 'category');
  const safeToSpend = calculateSafeToSpend(snapshot, today);
  const currentSafeToSpend = safeToSpend?.isOutOfDate ? null : safeToSpend;
  const { monthlyTotal } = summarizeSubscriptions(snapshot);
  const subscriptionsText = !monthlyTotal.isZero() && `${formatAmount(monthlyTotal)} a month`;
  const netWorthText =
    snapshot.assetItems.length > 0 && formatAmount(calculateNetWorth(snapshot).total);
  const periodName = context.describeRange(selection.range).name;
  return (
    findMissingPeriodAnswer(context, selection.range) ?? {
      headline: hasConcept(query, 'overview')
        ? savings.headline
        : {
            title: 'I have no exact figure for that',
            detail: `here is ${periodName} at a glance`,
            tone: 'neutral',
          },
      sentences: compact([
        ...savings.sentences,
        topCategory &&
          `You spent ${formatAmount(topCategory.amount)} on ${quoteText(topCategory.label)}.`,
        currentSafeToSpend && describeSafeAmount(context, currentSafeToSpend),
        subscriptionsText && `Your subscriptions cost ${subscriptionsText}.`,
        netWorthText && `Your net worth is ${netWorthText}.`,
      ]),
      figures: compact([
        ...savings.figures,
        topCategory && toFigure(context, topCategory),
        currentSafeToSpend && {
          label: 'Safe to spend',
          value: formatAmount(currentSafeToSpend.amount),
          link: { screen: 'safe-to-spend' },
        },
        subscriptionsText && {
          label: 'Subscriptions',
          value: subscriptionsText,
          link: { screen: 'subscriptions' },
        },
        netWorthText && { label: 'Net worth', value: netWorthText, link: { screen: 'net-worth' } },
      ]),
      caveats: savings.caveats,
    }
  );
}
