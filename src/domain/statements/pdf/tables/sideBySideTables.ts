import { getCenter } from '../geometry';
import type { Column, Line, Span, Table, Token } from '../types';
import { isAmountRole, isDateRole } from './columnLabels';
import { findRepeatedRows, splitsRow } from './repeatedRows';

/** The labels, or the tokens of one row, of each of the tables that stand side by side. */
type Groups = readonly (readonly Span[])[];

/** How far a cell can start to the left of its centred or right-aligned label. */
const MAX_CELL_OVERHANG_POINTS = 20;

function isCompleteGroup(columns: readonly Column[]): boolean {
  return (
    columns.some(({ role }) => isDateRole(role)) && columns.some(({ role }) => isAmountRole(role))
  );
}

function groupRepeatedColumns(columns: readonly Column[]): Column[][] {
  const groups: Column[][] = [];
  for (const column of columns) {
    const group = groups[groups.length - 1];
    if (group && !(column.text === columns[0]?.text && isCompleteGroup(group))) {
      group.push(column);
    } else {
      groups.push([column]);
    }
  }
  return groups;
}

function findBoundary(leftGroup?: readonly Span[], rightGroup?: readonly Span[]): number {
  const gapLeft = leftGroup?.at(-1)?.right;
  const gapRight = rightGroup?.[0]?.left ?? Infinity;
  return gapLeft === undefined
    ? -Infinity
    : Math.max((gapLeft + gapRight) / 2, gapRight - MAX_CELL_OVERHANG_POINTS);
}

function listGroupTokens({ tokens }: Line, groups: Groups, index: number): Token[] {
  const left = findBoundary(groups[index - 1], groups[index]);
  const right = findBoundary(groups[index], groups[index + 1]);
  return tokens.filter((token) => getCenter(token) >= left && getCenter(token) < right);
}

function hasOnlyPairs(groups: Groups): boolean {
  return groups.every(({ length }) => length === 2);
}

function createGroupTables(
  { section, lines }: Table,
  groups: Groups,
  headers: readonly Column[][],
): Table[] {
  // Pairs of a date and an amount, under no heading that says otherwise, are daily balances.
  const hasDirection = headers.length > 0 && (section?.kind ?? 'neutral') !== 'neutral';
  if (hasOnlyPairs(groups) && !hasDirection) {
    return [];
  }
  return groups.map((_, index) => ({
    columns: headers[index] ?? [],
    section,
    lines: lines
      .map((line) => ({ ...line, tokens: listGroupTokens(line, groups, index) }))
      .filter(({ tokens }) => tokens.length > 0),
  }));
}

/** Splits each line that holds several rows, and the lines around it that split at the same gaps. */
function splitByRows(table: Table): Table[] {
  const { lines } = table;
  const tables: Table[] = [];
  let unsplitStart = 0;
  lines.forEach((line, index) => {
    const groups = index >= unsplitStart && findRepeatedRows(line);
    if (!groups) {
      return;
    }
    const canSplit = (other: Line | undefined): boolean =>
      other?.pageIndex === line.pageIndex &&
      !splitsRow(groups.map((_, groupIndex) => listGroupTokens(other, groups, groupIndex))) &&
      hasOnlyPairs(findRepeatedRows(other) ?? groups) === hasOnlyPairs(groups);
    let [start, end] = [index, index + 1];
    while (start > unsplitStart && canSplit(lines[start - 1])) {
      start -= 1;
    }
    while (canSplit(lines[end])) {
      end += 1;
    }
    tables.push(
      { ...table, lines: lines.slice(unsplitStart, start) },
      ...createGroupTables({ ...table, lines: lines.slice(start, end) }, groups, []),
    );
    unsplitStart = end;
  });
  return [...tables, { ...table, lines: lines.slice(unsplitStart) }];
}

/** Splits a table that prints several rows on each line, such as a list of cheques. */
export function splitSideBySideTable(table: Table): Table[] {
  const headers = groupRepeatedColumns(table.columns);
  if (headers.length > 1 && headers.every(isCompleteGroup)) {
    return createGroupTables(table, headers, headers);
  }
  return splitByRows(table).filter(({ lines }) => lines.length > 0);
}
