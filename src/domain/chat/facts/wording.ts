import upperFirst from 'lodash/upperFirst';
import type { Decimal } from '@/utils/money';
import { formatList } from '@/utils/text';
import { isPurpose, type Subject } from '../question/query';
import { quoteText } from '../text/quoting';
import type { FactContext } from './factContext';
import type { Measure, Selection } from './selection';
import { groupSubjects } from './subjectFilter';

export const MEASURE_WORDING: Record<Measure, { verb: string; noun: string }> = {
  spend: { verb: 'spent', noun: 'spending' },
  income: { verb: 'received', noun: 'income' },
  savings: { verb: 'saved', noun: 'saving' },
};

function getPreposition({ kind }: Subject, measure: Measure): string {
  if (measure === 'income' && kind !== 'weekday') {
    return kind === 'merchant' || kind === 'text' ? 'from' : 'in';
  }
  if (kind === 'account') {
    return 'from';
  }
  return kind === 'merchant' ? 'at' : 'on';
}

function formatNames(subjects: readonly Subject[]): string {
  return formatList(subjects.map(({ name }) => quoteText(name)));
}

/** Returns ` at “Tesco”` with its leading space, or an empty string for an unnarrowed selection. */
export function describeSubjects({ subjects, excludedSubjects, measure }: Selection): string {
  const phrases = groupSubjects(subjects).map(
    (group) => ` ${getPreposition(group[0], measure)} ${formatNames(group)}`,
  );
  return (
    phrases.join('') +
    (excludedSubjects.length > 0 ? ` excluding ${formatNames(excludedSubjects)}` : '')
  );
}

/** Names the selection in a "Based on" row: `Groceries`, or `Spending` when it has no subject. */
export function getSelectionLabel({ subjects, measure }: Selection): string {
  return upperFirst(subjects.map(({ name }) => name).join(', ') || MEASURE_WORDING[measure].noun);
}

/** Returns `£404.37 on “Groceries”` or `£1,978.32 spent a month`. */
export function formatAmountTitle(amountText: string, selection: Selection, unitText = ''): string {
  const verb = selection.subjects.some(isPurpose)
    ? ''
    : ` ${MEASURE_WORDING[selection.measure].verb}`;
  return amountText + verb + (unitText && ` ${unitText}`) + describeSubjects(selection);
}

/** Returns `You spent £404.37 on “Groceries” in October 2026`, with no full stop. */
export function describeAmount(
  context: FactContext,
  selection: Selection,
  amount: Decimal,
): string {
  const { verb } = MEASURE_WORDING[selection.measure];
  const { phrase } = context.describeRange(selection.range);
  return `You ${verb} ${context.formatAmount(amount)}${describeSubjects(selection)} ${phrase}`;
}
