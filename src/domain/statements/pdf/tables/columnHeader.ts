import dropRightWhile from 'lodash/dropRightWhile';
import takeWhile from 'lodash/takeWhile';
import { findLargestOverlap, joinTexts, measurePitch, mergeSpans, splitCells } from '../geometry';
import type { Column, Line, TextSpan, Token } from '../types';
import { isAmountRole, isDateRole, measureKnownWordRatio, splitLabels } from './columnLabels';
import { nameColumns } from './nameColumns';
import { readSectionHeading } from './sectionHeading';
import { readUnknownHeader } from './unknownHeader';

interface ColumnHeader {
  columns: Column[];
  lineCount: number;
}

const MAX_HEADER_LINE_COUNT = 5;
const MAX_HEADER_PITCH_EM = 1.7;
const MAX_HEADER_WORD_COUNT = 40;
const MAX_LABEL_WORD_COUNT = 8;
const MIN_KNOWN_RATIO = 0.5;

/** A lone cell is a header line only when it is clearly not a description. */
const MIN_LONE_CELL_KNOWN_RATIO = 0.75;

/** Lines this close are cells of one table row that are centred vertically. */
const MAX_STAGGER_PITCH_EM = 0.8;

/** Leaves out a footnote: `* Gap in sequence`. */
function listLabelCells(tokens: readonly Token[]): Token[][] {
  return splitCells(tokens).filter((cell) => cell.length <= 2 || !joinTexts(cell).startsWith('*'));
}

/** Returns null unless `line` can be all or part of a column header. */
function readLabels(line: Line): TextSpan[] | null {
  // A summary box can sit to the right of the header.
  const tokens = takeWhile(line.tokens, ({ date, amount }) => !date && !amount);
  if (tokens.length === 0 || tokens.length > MAX_HEADER_WORD_COUNT) {
    return null;
  }
  const hasValues = tokens.length < line.tokens.length;
  const cells = listLabelCells(tokens);
  if (cells.length === 1) {
    const isKnown = !hasValues && measureKnownWordRatio(line.text) >= MIN_LONE_CELL_KNOWN_RATIO;
    return isKnown ? splitLabels(tokens) : null;
  }
  const knownCells = cells.filter(
    (cell) => measureKnownWordRatio(joinTexts(cell)) >= MIN_KNOWN_RATIO,
  );
  const minKnownCount = Math.max(hasValues ? 3 : 1, Math.min(3, cells.length * MIN_KNOWN_RATIO));
  // The cell before a value is that value's caption.
  const labelCells = hasValues ? cells.slice(0, -1) : cells;
  return knownCells.length >= minKnownCount
    ? labelCells
        .flatMap(splitLabels)
        .filter(({ text }) => text.split(' ').length <= MAX_LABEL_WORD_COUNT)
    : null;
}

/** Joins each label to the one above it: `Money` over `out`. */
function stackLabels(labelLines: readonly TextSpan[][]): TextSpan[] {
  let stacks: TextSpan[] = [];
  for (const labels of labelLines) {
    const extendedStacks = labels.map((label) => {
      const upperStack = findLargestOverlap(stacks, label);
      stacks = stacks.filter((stack) => stack !== upperStack);
      return upperStack ? mergeSpans([upperStack, label]) : label;
    });
    stacks.push(...extendedStacks);
  }
  return stacks.sort((first, second) => first.left - second.left);
}

/** Unknown text after the last amount column of a complete header is the title of a sidebar. */
function removeSidebarLabels(columns: Column[]): Column[] {
  const knownColumns = dropRightWhile(columns, ({ role }) => role === null);
  const isComplete =
    columns.some(({ role }) => role === 'description') &&
    isAmountRole(knownColumns.at(-1)?.role ?? null);
  return isComplete ? knownColumns : columns;
}

/** A payment slip also has labels of amounts, but neither a row's date nor its description. */
function isTableHeader(columns: readonly Column[]): boolean {
  const roles = new Set(columns.flatMap(({ role }) => role ?? []));
  if ([...roles].some(isDateRole)) {
    return [...roles].some(isAmountRole);
  }
  roles.delete('ignored');
  const hasBothSides = roles.has('debit') && roles.has('credit');
  return roles.size >= 3 && (hasBothSides || (roles.has('amount') && roles.has('description')));
}

/** Tells the heading `Deposits` from the first half of the label `Deposits/Additions`. */
function isSectionHeading(line: Line, labels: readonly TextSpan[], headerLine: Line): boolean {
  const cellCount = listLabelCells(line.tokens).length;
  const isStaggered = Math.abs(line.y - headerLine.y) <= headerLine.height * MAX_STAGGER_PITCH_EM;
  const startsAtLeftEdge = (line.tokens[0]?.left ?? 0) < (headerLine.tokens[0]?.right ?? 0);
  return (
    !isStaggered &&
    (cellCount === 1 || (cellCount === 2 && startsAtLeftEdge)) &&
    readSectionHeading(line) !== null &&
    !isTableHeader(nameColumns(labels))
  );
}

/** Reads the column header that starts at `lines[start]`, whose labels may wrap. */
export function readColumnHeader(lines: readonly Line[], start: number): ColumnHeader | null {
  const labelLines: TextSpan[][] = [];
  for (let index = start; index < start + MAX_HEADER_LINE_COUNT; index += 1) {
    const line = lines[index];
    const labels = line && readLabels(line);
    if (!line || !labels) {
      break;
    }
    const previousLine = index > start ? lines[index - 1] : undefined;
    const isDetached = previousLine && measurePitch(previousLine, line) > MAX_HEADER_PITCH_EM;
    if (isDetached || isSectionHeading(line, labels, previousLine ?? lines[index + 1] ?? line)) {
      break;
    }
    labelLines.push(labels);
  }
  const columns =
    labelLines.length > 0 ? removeSidebarLabels(nameColumns(stackLabels(labelLines))) : null;
  if (columns && isTableHeader(columns)) {
    return { columns, lineCount: labelLines.length };
  }
  const unknownColumns = readUnknownHeader(lines, start);
  return unknownColumns && { columns: unknownColumns, lineCount: 1 };
}

/** Equal for headers with the same roles in the same order. Holds no text from the file. */
export function getColumnsKey(columns: readonly Column[]): string {
  return columns.map(({ role }) => role ?? 'other').join(',');
}
