import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppearanceRow } from '@/components/settings/AppearanceRow';
import { BufferRow } from '@/components/settings/BufferRow';
import { EraseRow } from '@/components/settings/EraseRow';
import { ExchangeRatesRow } from '@/components/settings/ExchangeRatesRow';
import { ExportRow } from '@/components/settings/ExportRow';
import { ModelStatusRow } from '@/components/settings/ModelStatusRow';
import { PaydayRow } from '@/components/settings/PaydayRow';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { ListCard, Screen, ScreenHeader, Section } from '@/components/ui';
import { useTable } from '@/hooks/useStore';

export default function SettingsScreen(): ReactNode {
  const { homeCurrency } = useTable('settings');
  const accountCount = useTable('accounts').length;
  const categoryCount = useTable('categories').length;
  const ruleCount = useTable('rules').length;
  return (
    <Screen isTab header={<ScreenHeader overline="Pocketfold" title="Settings" />}>
      <Section title="Money">
        <ListCard>
          <SettingsRow
            icon="cash-outline"
            title="Home currency"
            trailing={homeCurrency}
            onPress={() => router.navigate('/home-currency')}
          />
          <PaydayRow />
          <BufferRow />
          <ExchangeRatesRow />
        </ListCard>
      </Section>
      <Section title="Organise">
        <ListCard>
          <SettingsRow
            icon="wallet-outline"
            title="Accounts & Statements"
            trailing={String(accountCount)}
            onPress={() => router.navigate('/accounts')}
          />
          <SettingsRow
            icon="pricetags-outline"
            title="Categories"
            trailing={String(categoryCount)}
            onPress={() => router.navigate('/categories')}
          />
          <SettingsRow
            icon="git-branch-outline"
            title="Rules"
            trailing={String(ruleCount)}
            onPress={() => router.navigate('/rules')}
          />
        </ListCard>
      </Section>
      <Section title="Your data">
        <ListCard>
          <SettingsRow
            icon="archive-outline"
            title="Back up and restore"
            onPress={() => router.navigate('/backup')}
          />
          <ExportRow />
          <EraseRow />
        </ListCard>
      </Section>
      <Section title="App">
        <ListCard>
          <AppearanceRow />
          <ModelStatusRow />
          <SettingsRow
            icon="information-circle-outline"
            title="About"
            onPress={() => router.navigate('/about')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
