import { sumByAmount } from '@/utils/money';
import { formatList } from '@/utils/text';
import { listSelectionCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import type { FactContext } from '../facts/factContext';
import { buildChart, linkToSelection, toFigure } from '../facts/figures';
import { findMissingDataAnswer, findMissingPeriodAnswer } from '../facts/missingData';
import { resolveSelection } from '../facts/resolveSelection';
import { calculateSelection } from '../facts/selection';
import { describeSubjects, formatAmountTitle, MEASURE_WORDING } from '../facts/wording';

/** Adds up periods that the question lists: `in March and May`. */
export function buildPeriodSumAnswer(context: FactContext): ComputedAnswer {
  const { query, dataRange, formatAmount, describeRange } = context;
  const selection = resolveSelection(context);
  const missingAnswer =
    query.periods.map((range) => findMissingPeriodAnswer(context, range)).find(Boolean) ??
    findMissingDataAnswer(context, { ...selection, range: dataRange });
  if (missingAnswer) {
    return missingAnswer;
  }
  const selections = query.periods.map((range) => ({ ...selection, range }));
  const items = selections.map((periodSelection) => ({
    label: describeRange(periodSelection.range).name,
    phrase: describeRange(periodSelection.range).phrase,
    amount: calculateSelection(context, periodSelection).amount,
    link: linkToSelection(context, periodSelection),
  }));
  const totalText = formatAmount(sumByAmount(items));
  const partsText = formatList(
    items.map(({ amount, phrase }) => `${formatAmount(amount)} ${phrase}`),
  );
  return {
    headline: {
      title: formatAmountTitle(totalText, selection),
      detail: `in ${formatList(items.map(({ label }) => label))}`,
      tone: 'primary',
    },
    sentences: [
      `You ${MEASURE_WORDING[selection.measure].verb} ${totalText}${describeSubjects(selection)} altogether.`,
      `That is ${partsText}.`,
    ],
    chart: buildChart(context, 'ranking', items),
    figures: [
      ...items.map((item) => toFigure(context, item)),
      { label: 'Total', value: totalText, isTotal: true },
    ],
    caveats: listSelectionCaveats(context, ...selections),
  };
}
