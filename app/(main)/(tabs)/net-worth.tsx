import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { MissingRatesBanner } from '@/components/currency/MissingRatesBanner';
import { AccountSuggestions } from '@/components/net-worth/AccountSuggestions';
import { BalanceSheetCard } from '@/components/net-worth/BalanceSheetCard';
import { ItemGroups } from '@/components/net-worth/ItemGroups';
import { NetWorthCard } from '@/components/net-worth/NetWorthCard';
import { describeUnconvertedItems } from '@/components/net-worth/wording';
import { Button, Chip, EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { calculateNetWorth } from '@/domain/net-worth/calculateNetWorth';
import { useNetWorthTables } from '@/hooks/useNetWorth';

function openNewItem(): void {
  router.navigate('/items/new');
}

export default function NetWorthScreen(): ReactNode {
  const tables = useNetWorthTables();
  const netWorth = useMemo(() => calculateNetWorth(tables), [tables]);
  return (
    <Screen
      isTab
      header={
        <ScreenHeader overline={`In ${tables.settings.homeCurrency}`} title="Net Worth">
          <Chip label="Add item" icon="add" isPrimary onPress={openNewItem} />
        </ScreenHeader>
      }
    >
      {netWorth.items.length === 0 ? (
        <EmptyState
          icon="stats-chart"
          title="See what you're worth"
          message="Add your accounts, property, pensions, investments and debts, each in its own currency."
        >
          <Button label="Add your first item" onPress={openNewItem} />
        </EmptyState>
      ) : (
        <>
          <NetWorthCard total={netWorth.total} />
          <MissingRatesBanner
            currencies={netWorth.missingCurrencies}
            message={describeUnconvertedItems(netWorth.unconvertedItems)}
          />
          <BalanceSheetCard netWorth={netWorth} />
          <ItemGroups items={netWorth.items} />
        </>
      )}
      <AccountSuggestions isInitiallyCollapsed={netWorth.items.length > 0} />
    </Screen>
  );
}
