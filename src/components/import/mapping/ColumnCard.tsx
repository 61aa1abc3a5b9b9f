import omit from 'lodash/omit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ListCard, SwitchRow, TextButton } from '@/components/ui';
import { assignColumn, type SingleColumnField } from '@/domain/statements/import/corrections';
import type { ColumnMapping, ColumnPreview } from '@/types/columnMapping';
import { ColumnRow, DescriptionColumnsRow } from './ColumnRows';

interface ColumnCardProps {
  columns: readonly ColumnPreview[];
  mapping: Partial<ColumnMapping>;
  onChange: (mapping: Partial<ColumnMapping>) => void;
}

const FIELD_WORDING = {
  dateIndex: { label: 'Date', message: 'Pick the column with the day of each transaction.' },
  amountIndex: { label: 'Amount', message: 'Pick the column with the amount, not the balance.' },
  debitIndex: { label: 'Money out', message: 'Often called Debit, Paid out or Withdrawals.' },
  creditIndex: { label: 'Money in', message: 'Often called Credit, Paid in or Deposits.' },
  balanceIndex: { label: 'Balance', message: 'With a balance, the rows can be checked.' },
  indicatorIndex: {
    label: 'In or out',
    message: 'A column that gives the sign, such as DR or CR.',
  },
  feeIndex: { label: 'Fee', message: 'A charge listed beside the amount.' },
  statusIndex: { label: 'Status', message: 'Pending and declined rows are left out.' },
  currencyIndex: { label: 'Currency', message: 'Each currency becomes its own account.' },
  accountIndex: { label: 'Account', message: 'For a file that holds several of your accounts.' },
} satisfies Partial<Record<SingleColumnField, { label: string; message: string }>>;

type EditableField = keyof typeof FIELD_WORDING;

const SPLIT_AMOUNT_FIELDS: readonly EditableField[] = ['debitIndex', 'creditIndex'];
const OPTIONAL_FIELDS: readonly EditableField[] = [
  'balanceIndex',
  'indicatorIndex',
  'feeIndex',
  'statusIndex',
  'currencyIndex',
  'accountIndex',
];

export function ColumnCard({ columns, mapping, onChange }: ColumnCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const [isSplitRequested, setIsSplitRequested] = useState(false);
  const isAmountSplit =
    mapping.amountIndex === undefined &&
    (isSplitRequested || SPLIT_AMOUNT_FIELDS.some((field) => mapping[field] !== undefined));

  function changeSplit(isSplit: boolean): void {
    setIsSplitRequested(isSplit);
    onChange(omit(mapping, 'amountIndex', ...SPLIT_AMOUNT_FIELDS));
  }

  function renderRow(field: EditableField): ReactElement {
    return (
      <ColumnRow
        key={field}
        {...FIELD_WORDING[field]}
        isOptional={OPTIONAL_FIELDS.includes(field)}
        columns={columns}
        value={mapping[field]}
        onChange={(columnIndex) => onChange(assignColumn(mapping, field, columnIndex))}
      />
    );
  }

  return (
    <ListCard>
      {renderRow('dateIndex')}
      <DescriptionColumnsRow
        columns={columns}
        values={mapping.descriptionIndexes ?? []}
        onChange={(descriptionIndexes) => onChange({ ...mapping, descriptionIndexes })}
      />
      {isAmountSplit ? SPLIT_AMOUNT_FIELDS.map(renderRow) : renderRow('amountIndex')}
      <SwitchRow label="Separate in and out columns" value={isAmountSplit} onChange={changeSplit} />
      {isExpanded ? (
        OPTIONAL_FIELDS.map(renderRow)
      ) : (
        <TextButton label="Balance and other columns" onPress={() => setIsExpanded(true)} />
      )}
    </ListCard>
  );
}
