import dropRightWhile from 'lodash/dropRightWhile';
import once from 'lodash/once';
import rowWords from '@/data/statements/rowWords.json';
import { groupByKey } from '@/utils/groupByKey';
import { foldText } from '@/utils/text';
import { isCurrencyText } from '../../values/currencyText';
import { isMonthName } from '../../values/dateText';
import { createPhraseLookup } from '../../values/wording';
import { splitFoldedWords } from '../../values/words';
import type { CsvRow } from '../table/cells';

/** `current` is the balance on the day of the export, which can be after the last row. */
export type SummaryKind = keyof typeof rowWords.summaryLabels;

/** A row that states a balance or a total. */
export interface SummaryLine {
  kind: SummaryKind;
  row: CsvRow;
  labelIndex: number;
}

const MAX_LABEL_LENGTH = 80;
const LABEL_PREFIX_LENGTH = 3;

const lookUpLabel = createPhraseLookup(rowWords.summaryLabels);

const getLabelsByPrefix = once(() => {
  const labels = Object.values(rowWords.summaryLabels)
    .flat()
    .map((text) => ({ text, firstWord: text.split(' ')[0] ?? '' }));
  return groupByKey(labels, ({ text }) => text.slice(0, LABEL_PREFIX_LENGTH));
});

function isLabelQualifier(word: string): boolean {
  return (
    !Number.isNaN(Number(word)) ||
    rowWords.labelQualifiers.includes(word) ||
    isMonthName(word) ||
    isCurrencyText(word.toUpperCase())
  );
}

/** Drops the date and currency after a label: `Balance as of 31 May (EUR)` gives `balance`. */
function extractLabel(cell: string): string {
  return cell.length > MAX_LABEL_LENGTH
    ? ''
    : dropRightWhile(splitFoldedWords(cell), isLabelQualifier).join(' ');
}

/** Reads a row that has no date, or no amount, and so cannot be a transaction. */
export function findSummaryLine(row: CsvRow): SummaryLine | null {
  for (const [labelIndex, cell] of row.entries()) {
    const label = cell && extractLabel(cell);
    const isTotal = lookUpLabel(label.split(' ')[0] ?? '') === 'total';
    const kind = lookUpLabel(label) ?? (isTotal ? 'total' : null);
    if (kind) {
      return { kind, row, labelIndex };
    }
  }
  return null;
}

function findCandidateLabels(cell: string): { firstWord: string }[] | undefined {
  return getLabelsByPrefix().get(foldText(cell.slice(0, LABEL_PREFIX_LENGTH)));
}

/** A cheap test that spares most transactions from being split into words. */
function mayStartWithLabel(cell: string): boolean {
  const labels = findCandidateLabels(cell);
  if (!labels) {
    return false;
  }
  const foldedCell = foldText(cell.slice(0, MAX_LABEL_LENGTH));
  return labels.some(({ firstWord }) => foldedCell.startsWith(firstWord));
}

/** Reads a row with a date and an amount, whose description `Total` or `New Balance` is a merchant. */
export function findDatedSummaryLine(
  row: CsvRow,
  descriptionIndexes: readonly number[],
): SummaryLine | null {
  // A label in a later description column is the memo of a payment to the counterparty before it.
  const descriptionIndex = descriptionIndexes.find((index) => row[index]);
  const labelIndex = descriptionIndex ?? row.findIndex(findCandidateLabels);
  const cell = row[labelIndex] ?? '';
  if (!mayStartWithLabel(cell)) {
    return null;
  }
  const label = extractLabel(cell);
  const kind = lookUpLabel(label);
  const isMerchant =
    rowWords.merchantLikeLabels.includes(label) ||
    (kind === 'total' && descriptionIndex !== undefined);
  return kind && !isMerchant ? { kind, row, labelIndex } : null;
}
