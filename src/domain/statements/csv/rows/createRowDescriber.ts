import once from 'lodash/once';
import type { StatementRow } from '@/types/parsedStatement';
import { collapseWhitespace } from '@/utils/text';
import type { MappedTable } from '../mapping/chooseMapping';
import { rankTextColumns } from '../mapping/descriptionColumns';
import { rankColumns } from '../mapping/rankColumns';
import { getCell, type CsvRow } from '../table/cells';

type DescribeRow = (
  row: CsvRow,
  isInflow: boolean,
  continuationText?: string,
) => Pick<StatementRow, 'description' | 'payee' | 'typeLabel'>;

const MAX_DESCRIPTION_LENGTH = 500;
const MAX_TYPE_LABEL_LENGTH = 60;

function cleanText(cell: string): string {
  const text = cell.slice(0, MAX_DESCRIPTION_LENGTH);
  // On Hermes, these searches take a fraction of the time of one replacement.
  const isIrregular =
    text.includes('  ') || text.includes('\n') || text.includes('\t') || text.includes('\u00a0');
  return isIrregular ? collapseWhitespace(text) : text;
}

/** Joins two parts, unless one of them repeats the other as whole words. */
function joinParts(text: string, part: string): string {
  if (text === '' || part === '' || text === part) {
    return text || part;
  }
  const paddedText = ` ${text.toLowerCase()} `;
  const paddedPart = ` ${part.toLowerCase()} `;
  if (paddedPart.includes(paddedText)) {
    return part;
  }
  return paddedText.includes(paddedPart) ? text : `${text} ${part}`;
}

export function createRowDescriber({
  table: { columns },
  mapping,
  layout,
}: MappedTable): DescribeRow {
  const { descriptionIndexes } = mapping;
  const [payeeIndex, payerIndex] = [mapping.payeeIndex, mapping.payerIndex].map((partyIndex) =>
    descriptionIndexes.find((index) => index === partyIndex),
  );
  const typeIndex = rankColumns(columns, 'typeLabel', ['text']).find(
    ({ index }) => !descriptionIndexes.includes(index),
  )?.index;
  const getFallbackColumns = once(() => [
    ...(['description', 'memo', 'type'] as const).flatMap((role) =>
      rankColumns(columns, role, ['text']),
    ),
    ...rankTextColumns(columns).filter(({ header }) => !header),
  ]);

  return (row, isInflow, continuationText = '') => {
    const typeLabel = getCell(row, typeIndex);
    const isFromCounterparty = typeLabel === layout?.paymentRequestType ? !isInflow : isInflow;
    const usesPayer = isFromCounterparty && getCell(row, payerIndex) !== '';
    const ownNameIndex = usesPayer ? payeeIndex : payerIndex;
    const mappedText = descriptionIndexes.reduce(
      (text, index) =>
        index === ownNameIndex ? text : joinParts(text, cleanText(getCell(row, index))),
      '',
    );
    const text =
      mappedText ||
      cleanText(
        getFallbackColumns()
          .map(({ index }) => getCell(row, index))
          .find(Boolean) ?? '',
      );
    const description = continuationText
      ? joinParts(text, cleanText(continuationText.trim()))
      : text;
    const payee = getCell(row, usesPayer ? payerIndex : payeeIndex);
    return {
      description,
      payee: payee ? cleanText(payee) : undefined,
      typeLabel: typeLabel ? typeLabel.slice(0, MAX_TYPE_LABEL_LENGTH) : undefined,
    };
  };
}
