import { useMemo, useState, type ReactNode } from 'react';
import { Banner, type Option } from '@/components/ui';
import { getHashFormat } from '@/domain/statements/import/rowHash';
import type { CurrencyCode } from '@/types/primitives';
import type { DuplicateRow, SectionPlan } from '@/types/statementImport';
import { formatDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { formatCount } from '@/utils/text';
import { ChecklistSheet } from '../ChecklistSheet';

interface LikelyDuplicatesBannerProps {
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

/** Counts the likely duplicates, and can import them anyway. */
export function LikelyDuplicatesBanner({ plan, onChange }: LikelyDuplicatesBannerProps): ReactNode {
  const { section, account, likelyDuplicates, forcedHashes } = plan;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [hasOpenedSheet, setHasOpenedSheet] = useState(false);
  // Formatting thousands of rows would delay the review, and the sheet is rarely opened.
  const options = useMemo(
    () => (hasOpenedSheet ? likelyDuplicates : []).map((row) => toOption(row, account.currency)),
    [hasOpenedSheet, likelyDuplicates, account.currency],
  );
  const hashes = new Set(likelyDuplicates.map(({ row }) => row.hash));
  const ownForcedHashes = [...forcedHashes].filter((hash) => hashes.has(hash));
  const otherForcedHashes = [...forcedHashes].filter((hash) => !hashes.has(hash));
  const otherFormat = section.origin.format === 'csv' ? 'PDF' : 'CSV';
  const isReworded = likelyDuplicates.some(
    ({ storedHash }) => getHashFormat(storedHash) === section.origin.format,
  );
  const sourceText = isReworded ? 'another statement' : `a ${otherFormat}`;
  const title = `${formatCount(hashes.size, 'row')} already came from ${sourceText}`;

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
        message={`Each has the same amount as a row from ${sourceText}, within a few days. Tick any that are separate payments.`}
        options={options}
        values={ownForcedHashes}
        onChange={(checkedHashes) => onChange(new Set([...otherForcedHashes, ...checkedHashes]))}
      />
    </>
  );
}
