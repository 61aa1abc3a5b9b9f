import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import { parseAmountText, resolveAmount } from '../../values/amountText';
import { findBalanceChain, toThousandths } from '../../balanceChain';
import type { CsvTable } from '../readCsvTable';
import { detectCellSeparator } from '../rows/decimalSeparator';
import { findExactIndicator, getWordingSign } from '../../values/wording';
import { getCell, joinRows, type CsvRow } from '../table/cells';
import { countDistinctValues, type CsvColumn } from '../table/describeColumns';
import { hasRole } from '../table/headerRoles';
import type { AmountMapping } from './namedAmountColumns';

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

export interface InferredAmountMapping {
  mapping: AmountMapping;
  /** True when other columns, or the opposite signs, are as plausible. */
  isAssumed: boolean;
}

/** Matches a character other than a digit: the `-` of `-12`. */
const NON_DIGIT_PATTERN = /\D/;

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
  return { index, numbers, isFormatted: values.some((value) => NON_DIGIT_PATTERN.test(value)) };
}

function isIdentifierColumn(column: CsvColumn): boolean {
  const isConstantInteger =
    column.values.length > 1 &&
    countDistinctValues(column) === 1 &&
    !NON_DIGIT_PATTERN.test(column.sampleValue);
  return (
    hasRole(column, 'account', 'cardNumber') ||
    column.values.some((value) => IDENTIFIER_PATTERN.test(value)) ||
    (isConstantInteger && column.index === 0)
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

/** Lists neighboring columns that never both hold an amount, and single columns. Best first. */
function listCandidates(columns: readonly NumberColumn[]): Candidate[] {
  const pairs = columns.flatMap((left, position) => {
    const right = columns[position + 1];
    const isExclusive =
      right && left.numbers.every((number, index) => !number || !right.numbers[index]);
    const hasOneSign = ({ numbers }: NumberColumn): boolean =>
      new Set(numbers.flatMap((number) => (number ? Math.sign(number) : []))).size === 1;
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

/** Decides which column of a pair is the debit: by the balance, the wording, then the row count. */
function orientPair(
  { mapping, amounts }: Candidate,
  balance: NumberColumn | undefined,
  sampleRows: readonly CsvRow[],
): InferredAmountMapping {
  const chain = balance && findBalanceChain(amounts, balance.numbers, false);
  const balanceLead = chain && (chain.balanceSign === 1 && !chain.isBeforeRow ? 1 : -1);
  const wordingLead = sum(
    sampleRows.map(
      (row, index) => getWordingSign(joinRows([row])) * Math.sign(amounts[index] ?? 0),
    ),
  );
  const outflowLead = -sum(amounts.map(Math.sign));
  const isSwapped = (balanceLead || wordingLead || outflowLead) < 0;
  return {
    mapping: isSwapped
      ? { debitIndex: mapping.creditIndex, creditIndex: mapping.debitIndex }
      : mapping,
    isAssumed: !balanceLead && wordingLead === 0,
  };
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
export function inferUnnamedAmountColumns({
  columns,
  sampleRows,
}: CsvTable): InferredAmountMapping | null {
  const numberColumns = columns
    .filter((column) => column.kind === 'number' && !isIdentifierColumn(column))
    .map((column) => readNumberColumn(column, sampleRows));
  const candidates = listCandidates(
    numberColumns.filter(({ index }) => columns[index]?.roleRanks.balance === undefined),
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
      ? orientPair(pairedCandidate, balance, sampleRows)
      : { mapping: candidate.mapping, isAssumed: false };
  return {
    mapping: { ...mapping, balanceIndex: balance?.index },
    isAssumed: isAssumed || (!balance && hasAlternative),
  };
}
