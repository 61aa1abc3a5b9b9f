import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { ChipGroup, Section } from '@/components/ui';
import { swapDateReading, type DateReading } from '@/domain/statements/import/corrections';
import type { DateOrder } from '@/types/primitives';
import type { PreviewRow } from '@/types/statementImport';
import { formatDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { getAbsoluteAmount, isNegativeAmount } from '@/utils/money';

interface DateOrderChoiceProps {
  reading: DateReading;
  onChange: (order: DateOrder) => void;
}

const SIGN_OPTIONS = [
  { value: true, label: 'Money out' },
  { value: false, label: 'Money in' },
];

export function DateOrderChoice({ reading, onChange }: DateOrderChoiceProps): ReactNode {
  const options = sortBy([reading, swapDateReading(reading)], 'order').map(
    ({ order, sampleDate }) => ({ value: order, label: formatDate(sampleDate, 'dayLongMonth') }),
  );
  return (
    <Section title={`${reading.sampleText} means`}>
      <ChipGroup options={options} value={reading.order} onChange={onChange} />
    </Section>
  );
}

export function SignChoice({ row, onFlip }: { row: PreviewRow; onFlip: () => void }): ReactNode {
  const amountText = formatMoney(getAbsoluteAmount(row.amount), row.currency);
  const isOutflow = isNegativeAmount(row.amount);
  return (
    <Section title={`${amountText} at ${row.merchant} is`}>
      <ChipGroup
        options={SIGN_OPTIONS}
        value={isOutflow}
        onChange={(isOutflowChosen) => isOutflowChosen !== isOutflow && onFlip()}
      />
    </Section>
  );
}
