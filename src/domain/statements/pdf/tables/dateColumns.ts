import type { PrintedDate } from '../../values/dateText';
import { splitFoldedWords } from '../../values/words';
import { clusterSpans, findLargestOverlap, type Cluster } from '../geometry';
import type { Column, ColumnRole, Line, Table, Token } from '../types';
import { matchDateCaptions } from '../vocabulary';
import { listBareDates } from './bareDates';
import { isDateRole } from './columnLabels';

interface DateColumns {
  /** The tokens that give rows their dates. */
  datesByToken: ReadonlyMap<Token, PrintedDate | null>;
  /** The tokens of every date column, which belong to no description. */
  allTokens: ReadonlySet<Token>;
}

/** An unlabelled column needs this share of the dates that the densest column has. */
const MIN_FILL_RATIO = 0.6;

/** A column of bare dates can still have a full date on its opening and closing lines. */
const MAX_FULL_DATE_COUNT = 4;

/** Whether a period starts at `index`: `01/03/2026 to 31/03/2026`. */
function startsRange(tokens: readonly Token[], index: number): boolean {
  const end = tokens[index + 2];
  return Boolean(end?.date && !tokens[index + 1]?.startsCell && !end.startsCell && end.endsCell);
}

/** Whether `token` ends the caption of a date in a summary: `Payment due date`. */
function isDateCaption(token: Token | undefined): boolean {
  return (
    token !== undefined && !token.date && matchDateCaptions(splitFoldedWords(token.text)).length > 0
  );
}

/** A date can follow a reference or another date with only a space between them. */
function listLeadingDates(line: Line, dateLabels: readonly Column[]): Token[] {
  const { tokens } = line;
  const followsReference = (token: Token): boolean =>
    token === tokens[1] &&
    (dateLabels.length === 0 || findLargestOverlap(dateLabels, token) !== undefined);
  // A row of interest can start with the period that it covers.
  const isPeriod = (index: number): boolean =>
    startsRange(tokens, index) && tokens.slice(index).every(({ amount }) => !amount);
  return tokens.filter(
    (token, index) =>
      token.date &&
      (token.startsCell || tokens[index - 1]?.date || followsReference(token)) &&
      !isDateCaption(tokens[index - 1]) &&
      !isPeriod(index),
  );
}

/** Prefers the transaction date to the value or posting date, and else the leftmost column. */
export function findDateColumns(table: Table): DateColumns {
  const { columns, lines } = table;
  const dateLabels = columns.filter(({ role }) => isDateRole(role));
  const getRole = (cluster: Cluster<Token>): ColumnRole | null =>
    findLargestOverlap(dateLabels, cluster)?.role ?? null;
  const dateTokens = lines.flatMap((line) => listLeadingDates(line, dateLabels));
  const labeledCount = dateTokens.filter((token) => findLargestOverlap(dateLabels, token)).length;
  const bareDates =
    dateLabels.length > 0 && labeledCount <= MAX_FULL_DATE_COUNT
      ? listBareDates(table, dateLabels)
      : [];
  const usesBareDates = bareDates.length > dateTokens.length + labeledCount;
  const bareDatesByToken = new Map(
    bareDates.flatMap(({ tokens, date }) => tokens.slice(0, 1).map((token) => [token, date])),
  );
  const clusters = clusterSpans(usesBareDates ? [...bareDatesByToken.keys()] : dateTokens);
  const maxCount = clusters.reduce((count, { items }) => Math.max(count, items.length), 0);
  const isFull = ({ items }: Cluster<Token>): boolean => items.length >= maxCount * MIN_FILL_RATIO;
  const labeledClusters = clusters.filter(getRole);
  const primaryCluster =
    labeledClusters.find(
      (cluster, index) => getRole(cluster) === 'date' && (index === 0 || isFull(cluster)),
    ) ?? clusters.find((cluster) => getRole(cluster) ?? isFull(cluster));
  const dateClusters = clusters.filter((cluster) => getRole(cluster) || isFull(cluster));
  return {
    datesByToken: new Map(
      primaryCluster?.items.map((token) => [
        token,
        token.date ?? bareDatesByToken.get(token) ?? null,
      ]),
    ),
    allTokens: new Set(
      usesBareDates
        ? bareDates.flatMap(({ tokens }) => tokens)
        : dateClusters.flatMap(({ items }) => items),
    ),
  };
}
