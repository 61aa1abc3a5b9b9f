import { useState, type ReactNode } from 'react';
import {
  IconButton,
  ListCard,
  ListRow,
  Section,
  showSuccessToast,
  TextButton,
} from '@/components/ui';
import { getLinkedItemFields, listAccountSuggestions } from '@/domain/net-worth/linkedAccounts';
import { useAddAccountItems, useNetWorthTables } from '@/hooks/useNetWorth';
import { useToday } from '@/hooks/useToday';
import type { Account } from '@/types/accounts';
import { formatMoney } from '@/utils/formatMoney';
import { formatCount, formatList } from '@/utils/text';
import { KindIcon } from './KindIcon';
import { formatValueDate } from './wording';

interface AccountSuggestionsProps {
  /** Shows only a link until it is pressed, because the user may have left the accounts out on purpose. */
  isInitiallyCollapsed: boolean;
}

/** Offers each imported account that has a balance and no item. */
export function AccountSuggestions({ isInitiallyCollapsed }: AccountSuggestionsProps): ReactNode {
  const [isCollapsed, setIsCollapsed] = useState(isInitiallyCollapsed);
  const tables = useNetWorthTables();
  const today = useToday();
  const addAccountItems = useAddAccountItems();
  const suggestions = listAccountSuggestions(tables);
  const { homeCurrency } = tables.settings;

  function addAccounts(accounts: readonly Account[]): void {
    addAccountItems.submit(
      accounts.map(({ id }) => id),
      () => showSuccessToast(`${formatList(accounts.map(({ name }) => name))} added`),
    );
  }

  if (suggestions.length === 0) {
    return null;
  }
  if (isCollapsed) {
    return (
      <TextButton
        isCentered
        label={`${formatCount(suggestions.length, 'imported account')} not included`}
        onPress={() => setIsCollapsed(false)}
      />
    );
  }
  const addAllAction = {
    label: 'Add all',
    onPress: () => addAccounts(suggestions.map(({ account }) => account)),
  };
  return (
    <Section
      title="Add from your statements"
      action={suggestions.length > 1 ? addAllAction : undefined}
    >
      <ListCard>
        {suggestions.map(({ account, latestValue: { value, date } }) => {
          const { kind, isDebt } = getLinkedItemFields(account);
          const valueText = formatMoney(value, account.currency, { homeCurrency });
          return (
            <ListRow
              key={account.id}
              title={account.name}
              subtitle={`${valueText}${isDebt ? ' owed' : ''} on ${formatValueDate(date, today)}`}
              leading={<KindIcon kind={kind} />}
              trailing={
                <IconButton
                  icon="add"
                  label={`Add ${account.name}`}
                  onPress={() => addAccounts([account])}
                />
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
