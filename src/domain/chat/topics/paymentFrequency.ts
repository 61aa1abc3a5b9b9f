import round from 'lodash/round';
import sumBy from 'lodash/sumBy';
import { formatCount } from '@/utils/text';
import { findAveragedDays } from '../facts/averagedDays';
import { listSelectionCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import type { FactContext } from '../facts/factContext';
import { linkToSelection } from '../facts/figures';
import { buildNoRowsAnswer } from '../facts/missingData';
import { countPayments, type Selection } from '../facts/selection';
import { describeSubjects, getSelectionLabel } from '../facts/wording';
import { findFrequency } from '../question/frequency';

/** Answers `How many times a week do I go to Pret?`. */
export function buildPaymentFrequencyAnswer(
  context: FactContext,
  selection: Selection,
): ComputedAnswer {
  const frequency = findFrequency(context.query);
  const days = findAveragedDays(context, selection.range);
  if (!frequency || !days) {
    return buildNoRowsAnswer(context, selection);
  }
  const usedSelection = { ...selection, range: days.range };
  const paymentCount = sumBy(days.monthRanges, (range) =>
    countPayments(context, { ...selection, range }),
  );
  const average = round((paymentCount * frequency.dayCount) / days.count, 1);
  const averageText = `${average} ${average === 1 ? 'payment' : 'payments'} ${frequency.phrase}`;
  const countText = formatCount(paymentCount, 'payment');
  const { phrase } = context.describeRange(days.range);
  return {
    headline: {
      title: averageText + describeSubjects(selection),
      detail: `on average ${phrase}`,
      tone: 'primary',
    },
    sentences: [
      `You made ${countText}${describeSubjects(selection)} ${phrase}.`,
      `That is an average of ${averageText}.`,
    ],
    figures: [
      {
        label: getSelectionLabel(selection),
        value: countText,
        link: linkToSelection(context, usedSelection),
      },
      { label: 'Spread over', value: formatCount(days.count, 'day') },
      { label: 'Average', value: averageText, isTotal: true },
    ],
    caveats: listSelectionCaveats(context, usedSelection),
  };
}
