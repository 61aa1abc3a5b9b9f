import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type { DecimalString } from '@/types/primitives';
import { groupByKey } from '@/utils/groupByKey';

export const CROSS_FORMAT_WINDOW_DAYS = 3;

export interface MatchCandidate {
  epochDay: number;
  amount: DecimalString;
  merchant: string;
  /** True when a statement of the other format covers the row's date. */
  isCovered: boolean;
}

type GetKey = (candidate: MatchCandidate) => string;

/** Rows of one merchant pair first, so two equal charges on one day do not swap their edits. */
const KEY_GETTERS: GetKey[] = [
  ({ amount, merchant }) => `${amount} ${merchant}`,
  ({ amount }) => amount,
];

/** `stack` has its oldest candidate on top. Those too old for `epochDay` are discarded. */
function popOldestInWindow<Candidate extends MatchCandidate>(
  stack: Candidate[],
  epochDay: number,
): Candidate | undefined {
  for (let oldest = stack.at(-1); oldest; oldest = stack.at(-1)) {
    if (oldest.epochDay > epochDay + CROSS_FORMAT_WINDOW_DAYS) {
      return undefined;
    }
    stack.pop();
    if (oldest.epochDay >= epochDay - CROSS_FORMAT_WINDOW_DAYS) {
      return oldest;
    }
  }
  return undefined;
}

/**
 * Pairs rows of equal amount within `CROSS_FORMAT_WINDOW_DAYS`, one to one. Each row takes the
 * oldest candidate, not the nearest, so a run of daily charges that post a day late pairs in full.
 * A pair needs one covered row, and pairs of two covered rows go first.
 */
export function matchAcrossFormats<Row extends MatchCandidate, Stored extends MatchCandidate>(
  fileRows: readonly Row[],
  storedRows: readonly Stored[],
): Map<Row, Stored> {
  const matches = new Map<Row, Stored>();
  const matchedStoredRows = new Set<Stored>();

  function pairRows(rows: readonly Row[], candidates: readonly Stored[], getKey: GetKey): void {
    const unmatchedCandidates = candidates.filter((candidate) => !matchedStoredRows.has(candidate));
    const stacks = groupByKey(sortBy(unmatchedCandidates, 'epochDay').reverse(), getKey);
    for (const row of rows.filter((candidate) => !matches.has(candidate))) {
      const match = popOldestInWindow(stacks.get(getKey(row)) ?? [], row.epochDay);
      if (match) {
        matches.set(row, match);
        matchedStoredRows.add(match);
      }
    }
  }

  const [coveredRows, uncoveredRows] = partition(sortBy(fileRows, 'epochDay'), 'isCovered');
  const [coveredStoredRows, uncoveredStoredRows] = partition(storedRows, 'isCovered');
  for (const getKey of KEY_GETTERS) {
    pairRows(coveredRows, coveredStoredRows, getKey);
    pairRows(coveredRows, uncoveredStoredRows, getKey);
    pairRows(uncoveredRows, coveredStoredRows, getKey);
  }
  return matches;
}
