import type { PrintedDate } from '../../values/dateText';
import { clusterSpans, findLargestOverlap, type Cluster } from '../geometry';
import type { Column, ColumnRole, Line, Table, Token } from '../types';
import { isDateRole } from './columnLabels';

interface DateColumns {
  /** The tokens that give rows their dates. */
  datesByToken: ReadonlyMap<Token, PrintedDate | null>;
  /** The tokens of every date column, which belong to no description. */
  allTokens: ReadonlySet<Token>;
}

/** The `month` of a date in a column that prints only the day. */
export const UNKNOWN_MONTH = 0;

/** An unlabelled column needs this share of the dates that the fullest column has. */
const MIN_FILL_RATIO = 0.6;

/** Matches a day of the month: `7`, `07`, `31`. */
const DAY_PATTERN = /^(?:0?[1-9]|[12]\d|3[01])$/;

function createDayDate({ text }: Token): PrintedDate {
  return { text, year: null, month: UNKNOWN_MONTH, day: Number(text), isOrderDependent: false };
}

/** Whether the line starts with a period: `01/03/2026 to 31/03/2026`. */
function startsWithRange({ tokens: [start, connector, end] }: Line): boolean {
  return Boolean(
    start?.date && end?.date && !connector?.startsCell && !end.startsCell && end.endsCell,
  );
}

/** A date can follow a reference or another date with only a space between them. */
function listLeadingDates(line: Line, dateLabels: readonly Column[]): Token[] {
  const { tokens } = line;
  const followsReference = (token: Token): boolean =>
    token === tokens[1] &&
    (dateLabels.length === 0 || findLargestOverlap(dateLabels, token) !== undefined);
  if (startsWithRange(line) && tokens.every(({ amount }) => !amount)) {
    return [];
  }
  return tokens.filter(
    (token, index) =>
      token.date && (token.startsCell || tokens[index - 1]?.date || followsReference(token)),
  );
}

/** Prefers the transaction date to the value or posting date, and else the leftmost column. */
export function findDateColumns({ columns, lines }: Table): DateColumns {
  const dateLabels = columns.filter(({ role }) => isDateRole(role));
  const getRole = (cluster: Cluster<Token>): ColumnRole | null =>
    findLargestOverlap(dateLabels, cluster)?.role ?? null;
  const dateTokens = lines.flatMap((line) => listLeadingDates(line, dateLabels));
  const dayTokens = lines.flatMap(({ tokens }) =>
    tokens
      .slice(0, 1)
      .filter((token) => DAY_PATTERN.test(token.text) && findLargestOverlap(dateLabels, token)),
  );
  const clusters = clusterSpans(dayTokens.length > dateTokens.length * 2 ? dayTokens : dateTokens);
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
    datesByToken: new Map(
      primaryCluster?.items.map((token) => [token, token.date ?? createDayDate(token)]),
    ),
    allTokens: new Set(dateClusters.flatMap(({ items }) => items)),
  };
}
