import uniq from 'lodash/uniq';
import { listUncoveredAccounts } from '@/domain/cash-flow/coverage';
import { getHomeRate } from '@/domain/currency/convertToHome';
import type { CurrencyCode } from '@/types/primitives';
import { formatDate, formatMonth } from '@/utils/formatDate';
import { getMonthOfDate } from '@/utils/dates';
import { formatList } from '@/utils/text';
import { intersectRanges } from '../periods';
import { listAccountIds } from '../question/query';
import type { FactContext } from './factContext';
import { calculateSelection, type Selection } from './selection';

export function hasEveryRate({ snapshot }: FactContext): boolean {
  return snapshot.accounts.every(({ currency }) => getHomeRate(snapshot, currency) !== null);
}

export function listRateCaveats(missingCurrencies: readonly CurrencyCode[]): string[] {
  return missingCurrencies.length > 0
    ? [`Amounts in ${formatList(missingCurrencies)} are left out until you add an exchange rate.`]
    : [];
}

function listCoverageCaveats(
  { snapshot, dataRange, today }: FactContext,
  { range, subjects }: Selection,
): string[] {
  const accountIds = listAccountIds(subjects);
  const uncoveredNames = listUncoveredAccounts(snapshot, intersectRanges(range, dataRange) ?? range)
    .filter(({ id }) => accountIds.length === 0 || accountIds.includes(id))
    .map(({ name }) => name);
  return [
    range.start < dataRange.start &&
      `Your statements start in ${formatMonth(getMonthOfDate(dataRange.start), 'longMonthYear')}.`,
    range.end > dataRange.end &&
      dataRange.end < today &&
      `Your statements end on ${formatDate(dataRange.end, 'dayMonthYear')}.`,
    uncoveredNames.length > 0 &&
      `Statements for ${formatList(uncoveredNames)} miss part of this period.`,
  ].filter((caveat) => caveat !== false);
}

/** Says which days, currencies and words of the question the `selections` leave out. */
export function listSelectionCaveats(context: FactContext, ...selections: Selection[]): string[] {
  const { query } = context;
  const missingCurrencies = hasEveryRate(context)
    ? []
    : selections.flatMap((selection) => calculateSelection(context, selection).missingCurrencies);
  return uniq([
    ...query.ignoredWords.map(
      (words) => `I didn't recognise ‘${words}’, so this answer ignores it.`,
    ),
    ...selections.flatMap((selection) => listCoverageCaveats(context, selection)),
    ...listRateCaveats(uniq(missingCurrencies)),
  ]);
}
