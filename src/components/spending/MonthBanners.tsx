import type { ReactNode } from 'react';
import { MissingRatesBanner } from '@/components/currency/MissingRatesBanner';
import { Banner } from '@/components/ui';
import type { MonthOverview } from '@/domain/cash-flow/monthOverview';
import { useStartImport } from '@/hooks/useImportQueue';
import { formatMonth } from '@/utils/formatDate';
import { formatList } from '@/utils/text';

/** Says what the month's figures leave out. */
export function MonthBanners({ overview }: { overview: MonthOverview }): ReactNode {
  const startImport = useStartImport();
  const { month, uncoveredAccounts, missingCurrencies } = overview;
  const accountNames = formatList(uncoveredAccounts.map(({ name }) => name));
  return (
    <>
      <MissingRatesBanner
        currencies={missingCurrencies}
        message={`Transactions in ${formatList(missingCurrencies)} are left out of these figures`}
      />
      {uncoveredAccounts.length > 0 && (
        <Banner
          tone="neutral"
          icon="calendar-outline"
          title={`${formatMonth(month, 'longMonth')} is incomplete`}
          message={`Import the rest for ${accountNames}`}
          onPress={startImport.submit}
        />
      )}
    </>
  );
}
