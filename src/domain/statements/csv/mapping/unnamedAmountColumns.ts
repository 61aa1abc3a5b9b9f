import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import { toThousandths } from '../../balanceChain';
import { parseAmountText, resolveAmount } from '../../values/amountText';
import { findExactIndicator } from '../../values/wording';
import type { CsvTable } from '../readCsvTable';
import { detectCellSeparator } from '../rows/decimalSeparator';
import { getCell, type CsvRow } from '../table/cells';
import { countDistinctValues, type CsvColumn } from '../table/describeColumns';
import { hasRole } from '../table/headerRoles';
import type { AmountMapping, InferredAmountMapping } from './namedAmountColumns';
import { inferPairOrder } from './pairOrder';

interface NumberColumn {
  index: number;
  /** In thousandths, for each sample row. Null for an empty cell. */
  numbers: (number | null)[];
  /** Whether a value has a sign, a separator or a currency, which an identifier does not. */
  isFormatted: boolean;
}

interface Candidate {
  mapping: AmountMapping;
  sourceColumns: NumberColumn[];
  amounts: number[];
}

/** Matches a character other than a digit: the `-` of `-12`. */
const NUMBER_FORMATTING_PATTERN = /\D/;

/** Matches an integer that is zero-padded or too long for an amount: `000123`, `4514010000000000`. */
const IDENTIFIER_PATTERN = /^(?:0\d+|\d{10,})$/;

function readNumberColumn(
  { index, values }: CsvColumn,
  sampleRows: readonly CsvRow[],
): NumberColumn {
  const separator = detectCellSeparator(values) ?? '.';
  const numbers = sampleRows.map((row) => {
    const printedAmount = parseAmountText(getCell(row, index));
    const amount = printedAmount && resolveAmount(printedAmount, separator);
    return amount === null ? null : toThousandths(amount);
  });
  return {
    index,
    numbers,
    isFormatted: values.some((value) => NUMBER_FORMATTING_PATTERN.test(value)),
  };
}

function isIdentifierColumn(column: CsvColumn): boolean {
  const isConstantInteger =
    column.values.length > 1 &&
    countDistinctValues(column) === 1 &&
    !NUMBER_FORMATTING_PATTERN.test(column.sampleValue);
  return (
    hasRole(column, 'account', 'cardNumber') ||
    column.values.some((value) => IDENTIFIER_PATTERN.test(value)) ||
    (isConstantInteger && column.index === 0)
  );
}

/** Of two columns with the same balance header, the first can be a mislabeled amount. */
function isNamedBalance(columns: readonly CsvColumn[], index: number): boolean {
  const [column, ...laterColumns] = columns.slice(index);
  return (
    column !== undefined &&
    hasRole(column, 'balance') &&
    !laterColumns.some(({ header }) => header === column.header)
  );
}

function createPair(debit: NumberColumn, credit: NumberColumn): Candidate {
  return {
    mapping: { debitIndex: debit.index, creditIndex: credit.index },
    sourceColumns: [debit, credit],
    amounts: debit.numbers.map(
      (number, index) => Math.abs(credit.numbers[index] ?? 0) - Math.abs(number ?? 0),
    ),
  };
}

function countNonZero(numbers: readonly (number | null)[]): number {
  return numbers.filter(Boolean).length;
}

function hasOneSign({ numbers }: NumberColumn): boolean {
  return new Set(compact(numbers).map(Math.sign)).size === 1;
}

/** Lists neighboring columns that never both hold an amount, and single columns. Best first. */
function listCandidates(columns: readonly NumberColumn[]): Candidate[] {
  const pairs = columns.flatMap((left, leftIndex) => {
    const right = columns[leftIndex + 1];
    const isExclusive =
      right && left.numbers.every((number, index) => !number || !right.numbers[index]);
    return isExclusive && [left, right].every(hasOneSign) ? [createPair(left, right)] : [];
  });
  const singles = columns.map((column) => ({
    mapping: { amountIndex: column.index },
    sourceColumns: [column],
    amounts: column.numbers.map((number) => number ?? 0),
  }));
  return sortBy<Candidate>(
    [...pairs, ...singles].filter(({ amounts }) => countNonZero(amounts) * 2 >= amounts.length),
    ({ sourceColumns }) => !sourceColumns.some(({ isFormatted }) => isFormatted),
    ({ amounts }) => !amounts.some((amount) => amount < 0),
  );
}

/** Counts the rows whose balance differs from the previous one by the amount of either row. */
function countBalanceSteps({ amounts }: Candidate, { numbers }: NumberColumn): number {
  return numbers.filter((balance, index) => {
    const step = Math.abs((balance ?? NaN) - (numbers[index - 1] ?? NaN));
    return (
      step > 0 &&
      [amounts[index], amounts[index - 1]].some((amount = 0) => Math.abs(amount) === step)
    );
  }).length;
}

function mapPair(
  { mapping, amounts }: Candidate,
  balance: NumberColumn | undefined,
  table: CsvTable,
): InferredAmountMapping {
  const { isDebitFirst, isAssumed } = inferPairOrder(table, amounts, balance?.numbers ?? []);
  const swappedMapping = { debitIndex: mapping.creditIndex, creditIndex: mapping.debitIndex };
  return { mapping: isDebitFirst ? mapping : swappedMapping, isAssumed };
}

/** Reads an unsigned column beside an empty one as a pair of which only one side has rows. */
function pairWithEmptyNeighbor(candidate: Candidate, columns: readonly CsvColumn[]): Candidate {
  const [column, secondColumn] = candidate.sourceColumns;
  if (!column || secondColumn) {
    return candidate;
  }
  const neighbor = [columns[column.index + 1], columns[column.index - 1]].find(
    (other) => other?.kind === 'empty',
  );
  const hasOwnDirections =
    columns.some(({ sampleValue }) => findExactIndicator(sampleValue)) ||
    columns[column.index]?.values
      .map(parseAmountText)
      .some((amount) => amount?.sign ?? amount?.marker);
  return neighbor && !hasOwnDirections
    ? createPair(column, { index: neighbor.index, numbers: [], isFormatted: false })
    : candidate;
}

/** Finds the amount and balance columns from their values alone. */
export function inferUnnamedAmountColumns(table: CsvTable): InferredAmountMapping | null {
  const { columns, sampleRows } = table;
  const numberColumns = columns
    .filter((column) => column.kind === 'number' && !isIdentifierColumn(column))
    .map((column) => readNumberColumn(column, sampleRows));
  const candidates = listCandidates(
    numberColumns.filter(({ index }) => !isNamedBalance(columns, index)),
  );
  const combinations = candidates.flatMap((candidate) =>
    numberColumns
      .filter((column) => !candidate.sourceColumns.includes(column))
      .map((balance) => ({ candidate, balance, stepCount: countBalanceSteps(candidate, balance) }))
      .filter(
        ({ balance, stepCount }) =>
          stepCount > 0 && stepCount * 2 >= countNonZero(balance.numbers) - 1,
      ),
  );
  const { candidate = candidates[0], balance } = maxBy(combinations, 'stepCount') ?? {};
  if (!candidate) {
    return null;
  }
  const isFormatted = candidate.sourceColumns.some((column) => column.isFormatted);
  const hasAlternative = numberColumns.some(
    (column) => !candidate.sourceColumns.includes(column) && (column.isFormatted || !isFormatted),
  );
  const pairedCandidate = pairWithEmptyNeighbor(candidate, columns);
  const { mapping, isAssumed } =
    pairedCandidate.sourceColumns.length === 2
      ? mapPair(pairedCandidate, balance, table)
      : { mapping: candidate.mapping, isAssumed: false };
  return {
    mapping: { ...mapping, balanceIndex: balance?.index },
    isAssumed: isAssumed || (!balance && hasAlternative),
  };
}
