import upperFirst from 'lodash/upperFirst';
import type { DateRange } from '@/types/primitives';
import { addDaysToDate } from '@/utils/dates';
import type { ComputedAnswer } from './computedAnswer';
import { getLatestMonthRange, type FactContext } from './factContext';
import { linkToSelection, type LabeledAmount } from './figures';
import { findMissingDataAnswer, findMissingPeriodAnswer } from './missingData';
import { calculateSelection, type Selection } from './selection';
import { groupSubjects } from './subjectFilter';
import { describeSubjects } from './wording';
import { countMonths, getPrecedingPeriod } from '../periods';
import { hasConcept, type Subject } from '../question/query';

interface Side extends LabeledAmount {
  selection: Selection;
  /** What sets this side apart: `in July 2026`, `at “Tesco”`. */
  phrase: string;
}

export interface Sides {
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

export function resolveSides(context: FactContext, selection: Selection): Sides {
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

export function findMissingSidesAnswer(
  context: FactContext,
  { primary, baseline }: Sides,
): ComputedAnswer | null {
  return findMissingSideAnswer(context, primary) ?? findMissingSideAnswer(context, baseline);
}
