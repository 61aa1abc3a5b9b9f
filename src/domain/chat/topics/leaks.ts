import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';
import { findInsights } from '@/domain/insights/findInsights';
import { summarizeLeaks } from '@/domain/insights/summarizeLeaks';
import type { Figure } from '@/types/chat';
import type { Insight, InsightKind } from '@/types/insights';
import { formatList } from '@/utils/text';
import type { ComputedAnswer } from '../facts/computedAnswer';
import type { FactContext } from '../facts/factContext';
import { buildChart, DEFAULT_LIST_LENGTH } from '../facts/figures';
import { buildNotice } from '../facts/missingData';
import { quoteText } from '../text/quoting';

const INSIGHTS_LINK = { screen: 'insights' } as const;

function quoteMerchant(text: string, { merchant }: Insight): string {
  return merchant ? text.split(merchant).join(quoteText(merchant)) : text;
}

/** Returns the insight's title as a fact sentence. */
export function describeInsight(insight: Insight): string {
  return `${quoteMerchant(insight.title, insight)}.`;
}

export function toInsightFigure(
  { formatAmount }: FactContext,
  { kind, title, leak, amountAtStake, link }: Insight,
): Figure {
  const yearlyCost = leak?.yearlyCost ?? (kind === 'price_increase' ? amountAtStake : null);
  return {
    label: title,
    value: yearlyCost ? `${formatAmount(yearlyCost)} a year` : formatAmount(amountAtStake),
    link:
      link.type === 'transactions'
        ? { screen: 'transactions', filter: link.filter }
        : INSIGHTS_LINK,
  };
}

export function buildLeaksAnswer(context: FactContext): ComputedAnswer {
  const { snapshot, today, formatAmount } = context;
  const { yearlyTotal, labels } = summarizeLeaks(snapshot, today);
  const findings = findInsights(snapshot, today).filter(({ kind }) => kind !== 'statement_gap');
  const insights = sortBy(findings, ({ leak }) => -(leak?.yearlyCost.toNumber() ?? 0)).slice(
    0,
    DEFAULT_LIST_LENGTH,
  );
  const [first] = insights;
  const figures = insights.map((insight) => toInsightFigure(context, insight));
  if (yearlyTotal.isZero()) {
    return first
      ? {
          headline: {
            title: first.title,
            detail: 'the main thing that stands out',
            tone: 'primary',
          },
          sentences: insights.map(describeInsight),
          figures,
        }
      : buildNotice(
          'No leaks found',
          'in your statements',
          'I looked for double subscriptions, price rises, fees and small purchases that add up.',
        );
  }
  const totalText = formatAmount(yearlyTotal);
  const items = insights.flatMap(({ leak, merchant }) =>
    leak ? { label: merchant ?? upperFirst(leak.label), amount: leak.yearlyCost } : [],
  );
  return {
    headline: { title: `${totalText} a year`, detail: 'in possible leaks', tone: 'warning' },
    sentences: [
      `You could save up to ${totalText} a year on ${formatList(labels)}.`,
      ...insights.map(describeInsight),
    ],
    chart: buildChart(context, 'ranking', items),
    figures: [
      ...figures,
      { label: 'Possible leaks a year', value: totalText, isTotal: true, link: INSIGHTS_LINK },
    ],
  };
}

function buildFindingsAnswer(
  context: FactContext,
  kinds: readonly InsightKind[],
  noun: string,
): ComputedAnswer {
  const insights = findInsights(context.snapshot, context.today)
    .filter(({ kind }) => kinds.includes(kind))
    .slice(0, DEFAULT_LIST_LENGTH);
  const [first] = insights;
  if (!first) {
    return buildNotice(
      `No ${noun} found`,
      'in your recent statements',
      'Any that you dismissed are still listed in Insights.',
    );
  }
  return {
    headline: {
      title: first.title,
      detail: first.alert?.summary ?? 'in your recent statements',
      tone: 'warning',
    },
    sentences: insights.map(
      (insight) => `${describeInsight(insight)} ${quoteMerchant(insight.message, insight)}`,
    ),
    figures: insights.map((insight) => toInsightFigure(context, insight)),
  };
}

export function buildDuplicatesAnswer(context: FactContext): ComputedAnswer {
  return buildFindingsAnswer(
    context,
    ['duplicate_subscription', 'duplicate_charge'],
    'double payments',
  );
}

export function buildPriceIncreasesAnswer(context: FactContext): ComputedAnswer {
  return buildFindingsAnswer(context, ['price_increase'], 'price rises');
}
