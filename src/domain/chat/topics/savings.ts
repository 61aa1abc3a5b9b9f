import compact from 'lodash/compact';
import { calculateSavingsRate } from '@/domain/cash-flow/totals';
import type { Headline } from '@/types/chat';
import { formatPercent } from '@/utils/formatMoney';
import type { Decimal } from '@/utils/money';
import { listSelectionCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import type { FactContext } from '../facts/factContext';
import { linkToSelection } from '../facts/figures';
import { calculateSelection, type Selection } from '../facts/selection';
import { hasConcept } from '../question/query';

function buildHeadline(
  { query, formatAmount }: FactContext,
  amount: Decimal,
  rate: Decimal | null,
  phrase: string,
): Headline {
  if (amount.lessThan(0)) {
    return { title: `${formatAmount(amount.abs())} overspent`, detail: phrase, tone: 'warning' };
  }
  return rate && hasConcept(query, 'rate')
    ? {
        title: `${formatPercent(rate)} of your income saved`,
        detail: `${formatAmount(amount)} ${phrase}`,
        tone: 'success',
      }
    : { title: `${formatAmount(amount)} saved`, detail: phrase, tone: 'success' };
}

export function buildSavingsAnswer(context: FactContext, selection: Selection): ComputedAnswer {
  const { formatAmount } = context;
  const { amount, income, spend } = calculateSelection(context, selection);
  const rate = calculateSavingsRate({ income, spend });
  const { phrase } = context.describeRange(selection.range);
  const rateText = rate ? `, a savings rate of ${formatPercent(rate)}` : '';
  return {
    headline: buildHeadline(context, amount, rate, phrase),
    sentences: [
      `You received ${formatAmount(income)} and spent ${formatAmount(spend)} ${phrase}.`,
      amount.lessThan(0)
        ? `So you overspent by ${formatAmount(amount.abs())}.`
        : `So you saved ${formatAmount(amount)}${rateText}.`,
    ],
    figures: compact([
      {
        label: 'Income',
        value: formatAmount(income),
        link: linkToSelection(context, { ...selection, measure: 'income' }),
      },
      {
        label: 'Spending',
        value: formatAmount(spend.negated()),
        link: linkToSelection(context, { ...selection, measure: 'spend' }),
      },
      { label: 'Saved', value: formatAmount(amount), isTotal: true },
      rate && { label: 'Savings rate', value: formatPercent(rate) },
    ]),
    caveats: listSelectionCaveats(context, selection),
  };
}
