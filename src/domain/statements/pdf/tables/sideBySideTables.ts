import { getCenter } from '../geometry';
import type { Column, Table } from '../types';
import { isAmountRole, isDateRole } from './columnLabels';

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

function findBoundary(leftGroup?: readonly Column[], rightGroup?: readonly Column[]): number {
  const gapLeft = leftGroup?.at(-1)?.right;
  const gapRight = rightGroup?.[0]?.left ?? Infinity;
  return gapLeft === undefined
    ? -Infinity
    : Math.max((gapLeft + gapRight) / 2, gapRight - MAX_CELL_OVERHANG_POINTS);
}

/** Splits a table that prints several rows on each line, such as a list of cheques. */
export function splitSideBySideTable(table: Table): Table[] {
  const groups = groupRepeatedColumns(table.columns);
  if (groups.length < 2 || !groups.every(isCompleteGroup)) {
    return [table];
  }
  // Pairs of a date and an amount, under no heading that says otherwise, are daily balances.
  if (
    groups.every((group) => group.length === 2) &&
    (table.section?.kind ?? 'neutral') === 'neutral'
  ) {
    return [];
  }
  return groups.map((columns, index) => {
    const left = findBoundary(groups[index - 1], columns);
    const right = findBoundary(columns, groups[index + 1]);
    const lines = table.lines.map((line) => ({
      ...line,
      tokens: line.tokens.filter((token) => getCenter(token) >= left && getCenter(token) < right),
    }));
    return {
      columns,
      section: table.section,
      lines: lines.filter(({ tokens }) => tokens.length > 0),
    };
  });
}
