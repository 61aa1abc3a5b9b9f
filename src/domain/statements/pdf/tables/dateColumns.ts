import { clusterSpans, findLargestOverlap, type Cluster } from '../geometry';
import type { ColumnRole, Line, Table, Token } from '../types';
import { isDateRole } from './columnLabels';

export interface DateColumns {
  /** The tokens that give rows their dates. */
  primaryTokens: ReadonlySet<Token>;
  /** The tokens of every date column, which belong to no description. */
  allTokens: ReadonlySet<Token>;
}

/** An unlabelled column needs this share of the dates that the fullest column has. */
const MIN_FILL_RATIO = 0.6;

/** A date can follow a serial number or another date with only a space between them. */
function listLeadingDates({ tokens }: Line): Token[] {
  return tokens.filter(
    ({ date, startsCell }, index) =>
      date &&
      (startsCell || tokens[index - 1]?.date || (index === 1 && Number(tokens[0]?.text) > 0)),
  );
}

/** Prefers the transaction date to the value or posting date, and else the leftmost column. */
export function findDateColumns({ columns, lines }: Table): DateColumns {
  const getRole = (cluster: Cluster<Token>): ColumnRole | null =>
    findLargestOverlap(
      columns.filter(({ role }) => isDateRole(role)),
      cluster,
    )?.role ?? null;
  const clusters = clusterSpans(lines.flatMap(listLeadingDates));
  const maxCount = clusters.reduce((count, { items }) => Math.max(count, items.length), 0);
  const isFull = ({ items }: Cluster<Token>): boolean => items.length >= maxCount * MIN_FILL_RATIO;
  const labelledClusters = clusters.filter(getRole);
  const primaryCluster =
    labelledClusters.find(
      (cluster, index) => getRole(cluster) === 'date' && (index === 0 || isFull(cluster)),
    ) ??
    labelledClusters[0] ??
    clusters.find(isFull);
  const dateClusters = clusters.filter((cluster) => getRole(cluster) || isFull(cluster));
  return {
    primaryTokens: new Set(primaryCluster?.items),
    allTokens: new Set(dateClusters.flatMap(({ items }) => items)),
  };
}
