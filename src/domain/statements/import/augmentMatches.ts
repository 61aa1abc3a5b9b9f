import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { groupByKey } from '@/utils/groupByKey';
import { CROSS_FORMAT_WINDOW_DAYS, type MatchCandidate } from './matchCandidate';

export type MatchNode = Pick<MatchCandidate, 'epochDay' | 'isCovered'>;

interface Matching<Row, Candidate> {
  matches: Map<Row, Candidate>;
  inverse: Map<Candidate, Row>;
}

/** `row` needs a candidate, because `previous.step.row` takes `previous.candidate` from it. */
interface PathStep<Row, Candidate> {
  row: Row;
  previous?: PathEdge<Row, Candidate>;
}

interface PathEdge<Row, Candidate> {
  step: PathStep<Row, Candidate>;
  candidate: Candidate;
}

function listWindowDays({ epochDay }: MatchNode): number[] {
  return range(epochDay - CROSS_FORMAT_WINDOW_DAYS, epochDay + CROSS_FORMAT_WINDOW_DAYS + 1);
}

/**
 * Adds to `matches` each row whose candidates are all taken, where other rows can move to a free
 * candidate and so make one available. The row or the free candidate must be covered. This is the
 * augmenting path search of bipartite matching.
 */
export function augmentMatches<Row extends MatchNode, Candidate extends MatchNode>(
  { matches, inverse }: Matching<Row, Candidate>,
  rows: readonly Row[],
  candidates: readonly Candidate[],
): void {
  const candidatesByDay = groupByKey(candidates, ({ epochDay }) => epochDay);
  // A day that led to no free candidate stays visited until a match changes.
  const visitedDays = new Set<number>();

  /** A breadth-first search. Returns the path's last edge, whose candidate is free. */
  function findPath(firstRow: Row): PathEdge<Row, Candidate> | undefined {
    const queue: PathStep<Row, Candidate>[] = [{ row: firstRow }];
    for (const step of queue) {
      const days = listWindowDays(step.row).filter((day) => !visitedDays.has(day));
      days.forEach((day) => visitedDays.add(day));
      for (const candidate of days.flatMap((day) => candidatesByDay.get(day) ?? [])) {
        const row = inverse.get(candidate);
        if (row) {
          queue.push({ row, previous: { step, candidate } });
        } else if (firstRow.isCovered || candidate.isCovered) {
          return { step, candidate };
        }
      }
    }
    return undefined;
  }

  const unmatchedRows = rows.filter((row) => !matches.has(row));
  for (const row of sortBy(unmatchedRows, ({ isCovered }) => !isCovered)) {
    for (let edge = findPath(row); edge; edge = edge.step.previous) {
      matches.set(edge.step.row, edge.candidate);
      inverse.set(edge.candidate, edge.step.row);
      visitedDays.clear();
    }
  }
}

export function invertMatches<Row, Candidate>(matches: Map<Row, Candidate>): Map<Candidate, Row> {
  return new Map([...matches].map(([row, candidate]) => [candidate, row]));
}
