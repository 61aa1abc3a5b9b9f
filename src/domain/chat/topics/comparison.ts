import upperFirst from 'lodash/upperFirst';
import type { DateRange } from '@/types/primitives';
import { addDaysToDate } from '@/utils/dates';
import { formatPercent } from '@/utils/formatMoney';
import { listSelectionCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import { getLatestMonthRange, type FactContext } from '../facts/factContext';
import { buildChart, linkToSelection, toFigure, type LabelledAmount } from '../facts/figures';
import { findMissingDataAnswer, findMissingPeriodAnswer } from '../facts/missingData';
import { resolveSelection } from '../facts/resolveSelection';
import { calculateSelection, type Selection } from '../facts/selection';
import { groupSubjects } from '../facts/subjectFilter';
import { describeSubjects, MEASURE_WORDING } from '../facts/wording';
import { countMonths, getPrecedingPeriod } from '../periods';
import { hasConcept, type Subject } from '../question/query';

interface Side extends LabelledAmount {
  selection: Selection;
  /** What sets this side apart: `in July 2026`, `at “Tesco”`. */
  phrase: string;
}

interface Sides {
  primary: Side;
  baseline: Side;
  /** What both sides share, with a leading space. */
  sharedPhrase: string;
}

function createSide(
  context: FactContext,
  selection: Selection,
  label: string,
  phrase: string,
): Side {
  const { amount } = calculateSelection(context, selection);
  return { selection, label, phrase, amount, link: linkToSelection(context, selection) };
}

/** Returns the period in question and its baseline. */
function resolvePeriods(context: FactContext): [DateRange, DateRange] {
  const { query, today, dataRange } = context;
  const latestMonth = getLatestMonthRange(context);
  const [first = latestMonth, second] = query.periods;
  if (second) {
    return hasConcept(query, 'than') || first.start > second.start
      ? [first, second]
      : [second, first];
  }
  if (query.isPeriodBaseline && first.end < dataRange.end) {
    const isEarlierMonth = countMonths(first) === 1 && first.end < latestMonth.start;
    return [
      isEarlierMonth ? latestMonth : { start: addDaysToDate(first.end, 1), end: today },
      first,
    ];
  }
  return [first, getPrecedingPeriod(first)];
}

function resolveSides(context: FactContext, selection: Selection): Sides {
  const alternatives: Subject[] =
    groupSubjects(selection.subjects).find((group) => group.length > 1) ?? [];
  const [first, second] = alternatives;
  if (first && second && context.query.periods.length < 2) {
    const shared = {
      ...selection,
      subjects: selection.subjects.filter((subject) => !alternatives.includes(subject)),
    };
    const createSubjectSide = (subject: Subject): Side =>
      createSide(
        context,
        { ...shared, subjects: [subject, ...shared.subjects] },
        upperFirst(subject.name),
        describeSubjects({ ...selection, subjects: [subject], excludedSubjects: [] }).trim(),
      );
    const sharedPhrase = `${describeSubjects(shared)} ${context.describeRange(selection.range).phrase}`;
    return { primary: createSubjectSide(first), baseline: createSubjectSide(second), sharedPhrase };
  }
  const createPeriodSide = (range: DateRange): Side => {
    const { name, phrase } = context.describeRange(range);
    return createSide(context, { ...selection, range }, name, phrase);
  };
  const [primaryRange, baselineRange] = resolvePeriods(context);
  return {
    primary: createPeriodSide(primaryRange),
    baseline: createPeriodSide(baselineRange),
    sharedPhrase: describeSubjects(selection),
  };
}

/** A side may be zero, but its period needs a statement and its subject must occur somewhere. */
function findMissingSideAnswer(
  context: FactContext,
  { selection, amount }: Side,
): ComputedAnswer | null {
  if (!amount.isZero()) {
    return null;
  }
  return (
    findMissingPeriodAnswer(context, selection.range) ??
    findMissingDataAnswer(context, { ...selection, range: context.dataRange })
  );
}

/** Compares two periods, or two subjects in one period. */
export function buildComparisonAnswer(context: FactContext): ComputedAnswer {
  const { formatAmount } = context;
  const selection = resolveSelection(context);
  const { primary, baseline, sharedPhrase } = resolveSides(context, selection);
  const missingAnswer =
    findMissingSideAnswer(context, primary) ?? findMissingSideAnswer(context, baseline);
  if (missingAnswer) {
    return missingAnswer;
  }
  const { verb } = MEASURE_WORDING[selection.measure];
  const difference = primary.amount.minus(baseline.amount);
  const direction = difference.greaterThan(0)
    ? ({ word: 'more', verdict: 'up' } as const)
    : ({ word: 'less', verdict: 'down' } as const);
  const differenceText = difference.isZero()
    ? 'the same'
    : `${formatAmount(difference.abs())} ${direction.word}`;
  const sidesText = `${primary.phrase} ${difference.isZero() ? 'as' : 'than'} ${baseline.phrase}`;
  const hasRatio = baseline.amount.greaterThan(0) && !difference.isZero();
  const ratioText = hasRatio
    ? `, a difference of ${formatPercent(difference.abs().dividedBy(baseline.amount))}`
    : '';
  return {
    headline: {
      title: `You ${verb} ${differenceText}`,
      detail: sidesText + (sharedPhrase && `,${sharedPhrase}`),
      tone: 'primary',
    },
    sentences: [
      `You ${verb} ${formatAmount(primary.amount)} ${primary.phrase}${sharedPhrase}, against ${formatAmount(baseline.amount)} ${baseline.phrase}.`,
      `That is ${differenceText} ${sidesText}${ratioText}.`,
    ],
    verdict: difference.isZero() ? undefined : direction.verdict,
    chart: buildChart(context, 'ranking', [primary, baseline]),
    figures: [
      toFigure(context, primary),
      toFigure(context, baseline),
      { label: 'Difference', value: formatAmount(difference.abs()), isTotal: true },
    ],
    caveats: listSelectionCaveats(context, primary.selection, baseline.selection),
  };
}
