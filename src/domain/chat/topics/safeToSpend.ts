import compact from 'lodash/compact';
import type { SafeToSpend } from '@/domain/cash-flow/safeToSpend';
import type { Figure, Headline } from '@/types/chat';
import { formatList } from '@/utils/text';
import { listRateCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import type { FactContext } from '../facts/factContext';
import { linkToSelection } from '../facts/figures';
import { selectAll } from '../facts/selection';
import { hasConcept } from '../question/query';

/** Returns `until payday on 25 Dec`. */
export function describeCycleEnd(
  { formatDay }: FactContext,
  { cycleSource, cycle, nextPayday }: SafeToSpend,
): string {
  return cycleSource === 'calendar'
    ? `until ${formatDay(cycle.end)}`
    : `until payday on ${formatDay(nextPayday)}`;
}

export function describeSafeAmount(context: FactContext, safeToSpend: SafeToSpend): string {
  const { formatAmount } = context;
  const { amount, upcomingTotal, buffer } = safeToSpend;
  const reserves = formatList(
    compact([
      !upcomingTotal.isZero() && `${formatAmount(upcomingTotal)} that is still due`,
      !buffer.isZero() && `your ${formatAmount(buffer)} buffer`,
    ]),
  );
  const position = amount.lessThan(0)
    ? `You are already ${formatAmount(amount.abs())} short`
    : `You have ${formatAmount(amount)} safe to spend`;
  return `${position} ${describeCycleEnd(context, safeToSpend)}${reserves && `, after setting aside ${reserves}`}.`;
}

export function listSafeToSpendFigures(context: FactContext, safeToSpend: SafeToSpend): Figure[] {
  const { formatAmount } = context;
  const { income, spend, upcomingTotal, buffer, amount, cycle } = safeToSpend;
  const link = { screen: 'safe-to-spend' } as const;
  return [
    {
      label: 'Income this pay cycle',
      value: formatAmount(income),
      link: linkToSelection(context, selectAll('income', cycle)),
    },
    {
      label: 'Spent so far',
      value: formatAmount(spend.negated()),
      link: linkToSelection(context, selectAll('spend', cycle)),
    },
    { label: 'Due before payday', value: formatAmount(upcomingTotal.negated()), link },
    { label: 'Your buffer', value: formatAmount(buffer.negated()), link },
    { label: 'Safe to spend', value: formatAmount(amount), isTotal: true, link },
  ];
}

export function listSafeToSpendCaveats(
  { formatDay }: FactContext,
  { laggingAccounts, missingCurrencies }: SafeToSpend,
): string[] {
  return [
    ...laggingAccounts.map(
      ({ name, endDate }) => `Statements for ${name} end on ${formatDay(endDate)}.`,
    ),
    ...listRateCaveats(missingCurrencies),
  ];
}

/** Gives the last known figure and no verdict, because a pay cycle has begun that no statement shows. */
export function buildOutOfDateAnswer(
  context: FactContext,
  safeToSpend: SafeToSpend,
): ComputedAnswer {
  const amountText = context.formatAmount(safeToSpend.amount);
  const dateText = context.formatDay(safeToSpend.asOfDate);
  return {
    headline: {
      title: 'I need a newer statement',
      detail: `safe to spend was ${amountText} on ${dateText}`,
      tone: 'warning',
    },
    sentences: [
      `Your statements end on ${dateText}, and a new pay cycle has begun since.`,
      'Import a newer one to see where you stand today.',
    ],
    figures: listSafeToSpendFigures(context, safeToSpend),
    action: 'import',
    skipsModel: true,
  };
}

function buildHeadline(context: FactContext, safeToSpend: SafeToSpend): Headline {
  const { formatAmount, query } = context;
  const { amount, dailyAmount } = safeToSpend;
  const cycleEndText = describeCycleEnd(context, safeToSpend);
  if (amount.lessThan(0)) {
    return {
      title: 'Nothing is safe to spend',
      detail: `you are ${formatAmount(amount.abs())} short ${cycleEndText}`,
      tone: 'error',
    };
  }
  const detail = hasConcept(query, 'perDay')
    ? `or ${formatAmount(dailyAmount)} a day ${cycleEndText}`
    : cycleEndText;
  return { title: `${formatAmount(amount)} is safe to spend`, detail, tone: 'success' };
}

export function buildSafeToSpendAnswer(
  context: FactContext,
  safeToSpend: SafeToSpend,
): ComputedAnswer {
  const { formatAmount, query } = context;
  const { dailyAmount, income, spend } = safeToSpend;
  const lacksPrice = hasConcept(query, 'afford') && !hasConcept(query, 'howMuch');
  return {
    headline: buildHeadline(context, safeToSpend),
    sentences: compact([
      describeSafeAmount(context, safeToSpend),
      !dailyAmount.isZero() && `That works out at ${formatAmount(dailyAmount)} a day.`,
      `In this pay cycle you have received ${formatAmount(income)} and spent ${formatAmount(spend)}.`,
    ]),
    figures: listSafeToSpendFigures(context, safeToSpend),
    caveats: compact([
      lacksPrice && 'Tell me the price for a yes or no.',
      ...listSafeToSpendCaveats(context, safeToSpend),
    ]),
  };
}
