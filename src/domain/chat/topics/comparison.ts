import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import { formatPercent } from '@/utils/formatMoney';
import { ZERO, type Decimal } from '@/utils/money';
import { listSelectionCaveats } from '../facts/caveats';
import { findMissingSidesAnswer, resolveSides, type Sides } from '../facts/comparisonSides';
import type { ComputedAnswer } from '../facts/computedAnswer';
import type { FactContext } from '../facts/factContext';
import { buildChart, toFigure } from '../facts/figures';
import { resolveSelection } from '../facts/resolveSelection';
import { calculateSelection } from '../facts/selection';
import { describeAmount, MEASURE_WORDING } from '../facts/wording';
import { toCategorySubject } from '../question/findCategories';
import { hasConcept, isPurpose, type Subject } from '../question/query';
import { quoteText } from '../text/quoting';

type Direction = 'up' | 'down';

function getDirection(difference: Decimal): Direction {
  return difference.greaterThan(0) ? 'up' : 'down';
}

/** Returns `£5.00 more`, `£5.00 less` or `the same`. */
function describeDifference({ formatAmount }: FactContext, difference: Decimal): string {
  const word = difference.greaterThan(0) ? 'more' : 'less';
  return difference.isZero() ? 'the same' : `${formatAmount(difference.abs())} ${word}`;
}

/** Finds the category that moved most in `direction`, when the sides span every category. */
function findLargestChange(
  context: FactContext,
  { primary, baseline }: Sides,
  direction: Direction,
): { subject: Subject; difference: Decimal } | undefined {
  if (primary.selection.measure !== 'spend' || primary.selection.subjects.some(isPurpose)) {
    return undefined;
  }
  const primarySpend = calculateSelection(context, primary.selection).spendByCategory;
  const baselineSpend = calculateSelection(context, baseline.selection).spendByCategory;
  const changes = context.snapshot.categories
    .map((category) => ({
      subject: toCategorySubject([category]),
      difference: (primarySpend.get(category.id) ?? ZERO).minus(
        baselineSpend.get(category.id) ?? ZERO,
      ),
    }))
    .filter(({ difference }) => !difference.isZero() && getDirection(difference) === direction);
  return maxBy(changes, ({ difference }) => difference.abs().toNumber());
}

/** Narrows to the category in `which category went up`, and leads with the answer to `A or B?`. */
function resolveRequestedSides(context: FactContext): Sides {
  const { query } = context;
  const selection = resolveSelection(context);
  const sides = resolveSides(context, selection);
  const direction = hasConcept(query, 'decrease', 'smallest') ? 'down' : 'up';
  const change = hasConcept(query, 'category') && findLargestChange(context, sides, direction);
  if (change) {
    return resolveSides(context, {
      ...selection,
      subjects: [change.subject, ...selection.subjects],
    });
  }
  const { primary, baseline } = sides;
  const isChoice =
    hasConcept(query, 'choice') &&
    !hasConcept(query, 'than') &&
    (query.periods.length > 1 || query.subjects.length > 1);
  const baselineMatchesDirection =
    getDirection(baseline.amount.minus(primary.amount)) === direction;
  return isChoice && baselineMatchesDirection
    ? { ...sides, primary: baseline, baseline: primary }
    : sides;
}

/** Compares two periods, or two subjects in one period. */
export function buildComparisonAnswer(context: FactContext): ComputedAnswer {
  const { formatAmount } = context;
  const sides = resolveRequestedSides(context);
  const missingAnswer = findMissingSidesAnswer(context, sides);
  if (missingAnswer) {
    return missingAnswer;
  }
  const { primary, baseline, sharedPhrase } = sides;
  const difference = primary.amount.minus(baseline.amount);
  const differenceText = describeDifference(context, difference);
  const sidesText = `${primary.phrase} ${difference.isZero() ? 'as' : 'than'} ${baseline.phrase}`;
  const verdict = difference.isZero() ? undefined : getDirection(difference);
  const change = verdict && findLargestChange(context, sides, verdict);
  return {
    headline: {
      title: `You ${MEASURE_WORDING[primary.selection.measure].verb} ${differenceText}`,
      detail: sidesText + (sharedPhrase && `,${sharedPhrase}`),
      tone: 'primary',
    },
    sentences: compact([
      `${describeAmount(context, primary.selection, primary.amount)}, against ${formatAmount(baseline.amount)} ${baseline.phrase}.`,
      change &&
        `The main difference was ${describeDifference(context, change.difference)} on ${quoteText(change.subject.name)}.`,
      verdict &&
        baseline.amount.greaterThan(0) &&
        `That is ${formatPercent(difference.abs().dividedBy(baseline.amount))} ${verdict === 'up' ? 'more' : 'less'}.`,
      `That is ${differenceText} ${sidesText}.`,
    ]),
    verdict,
    chart: buildChart(context, 'ranking', [primary, baseline]),
    figures: [
      toFigure(context, primary),
      toFigure(context, baseline),
      { label: 'Difference', value: formatAmount(difference.abs()), isTotal: true },
    ],
    caveats: listSelectionCaveats(context, primary.selection, baseline.selection),
  };
}
