import { useMemo, useState, type ReactNode } from 'react';
import { Banner, type Option } from '@/components/ui';
import type { CurrencyCode } from '@/types/primitives';
import type { DuplicateRow, SectionPlan } from '@/types/statementImport';
import { formatDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { formatCount } from '@/utils/text';
import { ChecklistSheet } from '../ChecklistSheet';

interface CrossFormatBannerProps {
  plan: SectionPlan;
  onChange: (forcedHashes: ReadonlySet<string>) => void;
}

function toOption({ row, transaction }: DuplicateRow, currency: CurrencyCode): Option<string> {
  const amountText = formatMoney(row.amount, currency, { showPlus: true });
  const storedText = transaction
    ? `Matches: ${transaction.description}, ${formatDate(transaction.date)}`
    : 'Matches a transaction that you deleted';
  return {
    value: row.hash,
    label: `${amountText} on ${formatDate(row.date)}`,
    description: `This file: ${row.description}\n${storedText}`,
  };
}

/** Counts the rows that a statement of the other format contains, and can import them anyway. */
export function CrossFormatBanner({ plan, onChange }: CrossFormatBannerProps): ReactNode {
  const { section, account, crossFormatDuplicates, forcedHashes } = plan;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [hasOpenedSheet, setHasOpenedSheet] = useState(false);
  // Formatting thousands of rows would delay the review, and the sheet is rarely opened.
  const options = useMemo(
    () =>
      (hasOpenedSheet ? crossFormatDuplicates : []).map((row) => toOption(row, account.currency)),
    [hasOpenedSheet, crossFormatDuplicates, account.currency],
  );
  const hashes = new Set(crossFormatDuplicates.map(({ row }) => row.hash));
  const ownForcedHashes = [...forcedHashes].filter((hash) => hashes.has(hash));
  const otherForcedHashes = [...forcedHashes].filter((hash) => !hashes.has(hash));
  const otherFormat = section.origin.format === 'csv' ? 'PDF' : 'CSV';
  const title = `${formatCount(hashes.size, 'row')} already came from a ${otherFormat}`;

  function openSheet(): void {
    setHasOpenedSheet(true);
    setIsSheetVisible(true);
  }

  if (hashes.size === 0) {
    return null;
  }
  return (
    <>
      <Banner
        tone="primary"
        icon="copy"
        title={title}
        message={
          ownForcedHashes.length > 0
            ? `${formatCount(ownForcedHashes.length, 'row')} will be imported anyway.`
            : 'See the matches, or import them anyway.'
        }
        onPress={openSheet}
      />
      <ChecklistSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Import anyway?"
        message={`Each has the same amount as a row from your ${otherFormat}, within a few days. Tick any that are separate payments.`}
        options={options}
        values={ownForcedHashes}
        onChange={(checkedHashes) => onChange(new Set([...otherForcedHashes, ...checkedHashes]))}
      />
    </>
  );
}
