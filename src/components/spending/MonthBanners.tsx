import type { ReactNode } from 'react';
import { MissingRatesBanner } from '@/components/currency/MissingRatesBanner';
import { Banner } from '@/components/ui';
import type { MonthOverview } from '@/domain/cash-flow/monthOverview';
import { useStartImport } from '@/hooks/useImportQueue';
import { useToday } from '@/hooks/useToday';
import { getMonthOfDate } from '@/utils/dates';
import { formatMonth } from '@/utils/formatDate';
import { formatList } from '@/utils/text';

interface MonthBannersProps {
  overview: MonthOverview;
  /** The screen already asks for a newer statement. */
  hasImportPrompt?: boolean;
}

/** Says what the month's figures leave out, where the user can do something about it. */
export function MonthBanners({ overview, hasImportPrompt }: MonthBannersProps): ReactNode {
  const startImport = useStartImport();
  const today = useToday();
  const { month, uncoveredAccounts, missingCurrencies } = overview;
  const canBeCompleted = uncoveredAccounts.length > 0 && month < getMonthOfDate(today);
  const accountNames = formatList(uncoveredAccounts.map(({ name }) => name));
  return (
    <>
      <MissingRatesBanner
        currencies={missingCurrencies}
        message={`Transactions in ${formatList(missingCurrencies)} are left out`}
      />
      {canBeCompleted && !hasImportPrompt && (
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
