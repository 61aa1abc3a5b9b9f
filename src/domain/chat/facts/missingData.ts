import uniq from 'lodash/uniq';
import { getHomeRate } from '@/domain/currency/convertToHome';
import { getAccountCoverage } from '@/domain/cash-flow/coverage';
import { listTransactionsInRange } from '@/domain/transactions/partitions';
import type { CurrencyCode, DateRange } from '@/types/primitives';
import { formatCount, formatList } from '@/utils/text';
import { intersectRanges } from '../periods';
import { hasEveryRate, listSelectionCaveats } from './caveats';
import type { ComputedAnswer } from './computedAnswer';
import type { FactContext } from './factContext';
import { linkToRows } from './figures';
import {
  createMeasurePredicate,
  isNarrowed,
  listSelectedRows,
  listSubjectRows,
  type Selection,
} from './selection';
import { describeSubjects, MEASURE_WORDING } from './wording';

/** An answer with no figure, which is shown as written. */
export function buildNotice(title: string, detail: string, message: string): ComputedAnswer {
  return {
    headline: { title, detail, tone: 'neutral' },
    sentences: [message],
    figures: [],
    skipsModel: true,
  };
}

export function buildMissingRateAnswer(currencies: readonly CurrencyCode[]): ComputedAnswer {
  const currencyList = formatList(currencies);
  return {
    ...buildNotice(
      'No exchange rate',
      `for ${currencyList}`,
      `Add a rate for ${currencyList} in Exchange rates, then ask me again.`,
    ),
    figures: currencies.map((currency) => ({
      label: `${currency} rate`,
      value: 'Not set',
      link: { screen: 'exchange-rates' },
    })),
  };
}

function hasDataInRange({ snapshot }: FactContext, range: DateRange): boolean {
  return (
    snapshot.accounts.some(({ id }) =>
      getAccountCoverage(snapshot, id).some((covered) => intersectRanges(covered, range)),
    ) || listTransactionsInRange(snapshot.transactionsByMonth, range).length > 0
  );
}

/** Returns null when a statement or a transaction falls in `range`. */
export function findMissingPeriodAnswer(
  context: FactContext,
  range: DateRange,
): ComputedAnswer | null {
  if (hasDataInRange(context, range)) {
    return null;
  }
  const { describeRange, dataRange } = context;
  const message = `Your statements cover ${describeRange(dataRange).name}. Import one for the dates you want, then ask me again.`;
  return {
    ...buildNotice('No statements', `for ${describeRange(range).name}`, message),
    action: 'import',
  };
}

/** Says that `selection` has no rows, and why where the reason is known. */
export function buildNoRowsAnswer(context: FactContext, selection: Selection): ComputedAnswer {
  const { phrase } = context.describeRange(selection.range);
  const { noun } = MEASURE_WORDING[selection.measure];
  const title = `No ${noun}${describeSubjects(selection)}`;
  const uncountedRows = listSubjectRows(context, selection);
  if (uncountedRows.length > 0) {
    const matchText = formatCount(uncountedRows.length, 'matching transaction');
    return {
      ...buildNotice(
        title,
        phrase,
        `I found ${matchText}, but none counts as ${noun}. Transfers and excluded transactions never do.`,
      ),
      figures: [
        {
          label: 'Matching transactions',
          value: String(uncountedRows.length),
          link: linkToRows(uncountedRows),
        },
      ],
    };
  }
  const { dataRange } = context;
  const wholeSelection =
    selection.range === dataRange ? selection : { ...selection, range: dataRange };
  const latestRow = listSelectedRows(context, wholeSelection).at(-1);
  const unknownSubject = selection.subjects.find(({ kind }) => kind === 'text');
  if (unknownSubject && !latestRow) {
    const message =
      'No merchant, category or note matches that. Try the name as it appears in Transactions.';
    return buildNotice(`Nothing found for ‘${unknownSubject.name}’`, phrase, message);
  }
  const message = latestRow
    ? `Nothing matches in that period. The latest match was on ${context.formatDay(latestRow.date)}.`
    : 'Nothing in your statements matches that.';
  return {
    ...buildNotice(title, phrase, message),
    caveats: listSelectionCaveats(context, selection),
  };
}

/** Says that a ranking of `itemCount` items is too short for the rank in the question. */
export function buildMissingRankAnswer(
  context: FactContext,
  selection: Selection,
  itemCount: number,
): ComputedAnswer {
  return itemCount === 0
    ? buildNoRowsAnswer(context, selection)
    : buildNotice(
        `Only ${formatCount(itemCount, 'match', 'matches')}`,
        context.describeRange(selection.range).phrase,
        'The list is not that long. Try a longer period.',
      );
}

/** Returns null when `selection` has rows that can be added up. */
export function findMissingDataAnswer(
  context: FactContext,
  selection: Selection,
): ComputedAnswer | null {
  const missingPeriodAnswer = findMissingPeriodAnswer(context, selection.range);
  const { snapshot } = context;
  if (missingPeriodAnswer || (!isNarrowed(selection) && hasEveryRate(context))) {
    return missingPeriodAnswer;
  }
  const rows = listSubjectRows(context, selection);
  const isCounted = createMeasurePredicate(context, selection.measure);
  if (rows.some((row) => isCounted(row) && getHomeRate(snapshot, row.currency))) {
    return null;
  }
  const currencies = uniq(rows.filter(isCounted).map(({ currency }) => currency));
  return currencies.length > 0
    ? buildMissingRateAnswer(currencies)
    : buildNoRowsAnswer(context, selection);
}
