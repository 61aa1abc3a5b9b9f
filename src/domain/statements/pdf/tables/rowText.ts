import type { Direction } from '../../values/amountText';
import { isCurrencyText } from '../../values/currencyText';
import { findExactIndicator, findStatus } from '../../values/wording';
import { joinTexts, measureOverlap } from '../geometry';
import type { ColumnRole, Section, Token } from '../types';
import type { AssessedRow } from './rowConfidence';
import { MAX_SYMBOL_LENGTH, type TextCell } from './textCells';

interface RowText {
  description: string;
  /** The value of a cell such as `CR` or `Debit`. */
  indicator: Direction | null;
  /** Whether `indicator` is a marker under or after the amount, where no description is. */
  isIndicatorBesideAmount: boolean;
  isPending: boolean;
}

const MAX_INDICATOR_LENGTH = 10;

const NON_DESCRIPTION_ROLES = new Set<ColumnRole | null>(['reference', 'status', 'ignored']);

/** Matches the note under the last row of a page: `continued overleaf`, `** End of statement **`. */
const END_NOTE_PATTERN = /^\W{0,8}(?:continued|fortsetzung|end of (?:the )?statement)\b/i;

/** Matches an amount with either decimal separator: `60,00`, `$1,200.50`. */
const AMOUNT_PATTERN = /^\W{0,2}[\d.,]{1,20}[.,]\d\d$/;

/** Matches a description that is empty or only a cheque's number: `1042*`. */
const SERIAL_NUMBER_PATTERN = /^[\d* ]{0,8}$/;

function readIndicator({ text }: TextCell): Direction | null {
  return text.length <= MAX_INDICATOR_LENGTH ? findExactIndicator(text) : null;
}

function isPendingStatus({ text, role }: TextCell): boolean {
  return (role === 'status' || text.toLowerCase() === 'pending') && findStatus(text) === 'pending';
}

/** Leaves out a serial number before the date, a foreign amount under the amount, and the like. */
function isDescriptionCell(cell: TextCell, { main }: AssessedRow, amountToken: Token): boolean {
  const [firstToken] = cell.tokens;
  const isSerialNumber = firstToken === main.line.tokens[0] && main.date && Number(cell.text) > 0;
  const isUnderAmount =
    firstToken && !main.textCells.includes(cell) && measureOverlap(firstToken, amountToken) > 0;
  return (
    !(isSerialNumber || isUnderAmount || AMOUNT_PATTERN.test(cell.text)) &&
    !NON_DESCRIPTION_ROLES.has(cell.role) &&
    !(cell.tokens.length === 1 && isCurrencyText(cell.text)) &&
    !END_NOTE_PATTERN.test(cell.text)
  );
}

/** A row with no description, such as a cheque, takes its section's title and its reference. */
export function readRowText(
  row: AssessedRow,
  amountToken: Token,
  section: Section | null,
): RowText {
  const cells = row.lines.flatMap(({ textCells }) => textCells);
  const balanceLeft = row.main.cells.balance?.left ?? Infinity;
  const indicatorCell = cells
    .filter(readIndicator)
    .findLast(({ left, role }) => left < balanceLeft || role === 'description');
  // `Deposit` in the first cell is a description as well as an indicator.
  const isOnlyIndicator = (cell: TextCell): boolean =>
    readIndicator(cell) !== null && (cell !== cells[0] || cell.text.length <= MAX_SYMBOL_LENGTH);
  const description = joinTexts(
    cells.filter((cell) => !isOnlyIndicator(cell) && isDescriptionCell(cell, row, amountToken)),
  );
  const title = section && section.kind !== 'neutral' ? section.title : '';
  return {
    description: SERIAL_NUMBER_PATTERN.test(description)
      ? `${title} ${description || (cells[0]?.text ?? '')}`.trim()
      : description,
    indicator: indicatorCell ? readIndicator(indicatorCell) : null,
    isIndicatorBesideAmount:
      indicatorCell !== undefined &&
      indicatorCell.right > amountToken.left &&
      indicatorCell.text.length <= MAX_SYMBOL_LENGTH,
    isPending: section?.kind === 'pending' || cells.some(isPendingStatus),
  };
}
