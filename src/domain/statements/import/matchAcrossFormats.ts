import intersection from 'lodash/intersection';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { groupByKey } from '@/utils/groupByKey';
import { augmentMatches, invertMatches } from './augmentMatches';
import { CROSS_FORMAT_WINDOW_DAYS, type MatchCandidate } from './matchCandidate';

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

function listUnmatched<Row>(rows: readonly Row[], matchedRows: Iterable<Row>): Row[] {
  const matchedRowSet = new Set(matchedRows);
  return rows.filter((row) => !matchedRowSet.has(row));
}

/**
 * Each row takes the oldest candidate, not the nearest, so a run of daily charges that post a day
 * late pairs in full.
 */
function addOldestMatches<Row extends MatchCandidate, Stored extends MatchCandidate>(
  matches: Map<Row, Stored>,
  fileRows: readonly Row[],
  storedRows: readonly Stored[],
  getKey: GetKey,
): void {
  const rows = fileRows.filter((row) => !matches.has(row));
  if (rows.length === 0) {
    return;
  }
  const candidates = sortBy(listUnmatched(storedRows, matches.values()), 'epochDay');
  const stacks = groupByKey(candidates.reverse(), getKey);
  for (const row of sortBy(rows, 'epochDay')) {
    const match = popOldestInWindow(stacks.get(getKey(row)) ?? [], row.epochDay);
    if (match) {
      matches.set(row, match);
    }
  }
}

/**
 * A charge that posts just after a period starts can take the next charge's match, which leaves a
 * row on each side. Moving the pairs between the two matches both.
 */
function addAugmentedMatches<Row extends MatchCandidate, Stored extends MatchCandidate>(
  matches: Map<Row, Stored>,
  fileRows: readonly Row[],
  storedRows: readonly Stored[],
  getKey: GetKey,
): void {
  const keys = intersection(
    fileRows.filter((row) => !matches.has(row)).map(getKey),
    listUnmatched(storedRows, matches.values()).map(getKey),
  );
  if (keys.length === 0) {
    return;
  }
  const fileGroups = groupByKey(fileRows, getKey);
  const storedGroups = groupByKey(storedRows, getKey);
  const inverse = invertMatches(matches);
  for (const key of keys) {
    augmentMatches({ matches, inverse }, fileGroups.get(key) ?? [], storedGroups.get(key) ?? []);
  }
}

/**
 * Pairs rows of equal amount within `CROSS_FORMAT_WINDOW_DAYS`, one to one. A pair needs one
 * covered row, and pairs of two covered rows go first.
 */
export function matchAcrossFormats<Row extends MatchCandidate, Stored extends MatchCandidate>(
  fileRows: readonly Row[],
  storedRows: readonly Stored[],
): Map<Row, Stored> {
  const matches = new Map<Row, Stored>();
  const [coveredRows, uncoveredRows] = partition(fileRows, 'isCovered');
  const [coveredStoredRows, uncoveredStoredRows] = partition(storedRows, 'isCovered');
  for (const getKey of KEY_GETTERS) {
    addOldestMatches(matches, coveredRows, coveredStoredRows, getKey);
    addAugmentedMatches(matches, coveredRows, coveredStoredRows, getKey);
  }
  for (const getKey of KEY_GETTERS) {
    addOldestMatches(matches, coveredRows, uncoveredStoredRows, getKey);
    addOldestMatches(matches, uncoveredRows, coveredStoredRows, getKey);
    addAugmentedMatches(matches, fileRows, storedRows, getKey);
  }
  return matches;
}
