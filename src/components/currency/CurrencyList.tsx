import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  ListCard,
  ListCardSegment,
  OptionRow,
  ScreenList,
  SearchField,
  Section,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useDependencies } from '@/hooks/useDependencies';
import type { CurrencyCode } from '@/types/primitives';
import { getCurrency, searchCurrencies, type Currency } from '@/utils/currencies';
import { CurrencySymbol } from './CurrencySymbol';

interface CurrencyListProps {
  value: CurrencyCode;
  onChange: (currency: CurrencyCode) => void;
}

/** The searchable ISO 4217 list as a screen's content, with the phone's currency first. */
export function CurrencyList({ value, onChange }: CurrencyListProps): ReactNode {
  const { currencyCode: deviceCurrencyCode } = useDependencies().locale;
  const [query, setQuery] = useState('');
  const currencies = searchCurrencies(query);

  function renderRow({ code, name }: Currency): ReactElement {
    return (
      <OptionRow
        label={name}
        description={code}
        leading={<CurrencySymbol code={code} />}
        isSelected={code === value}
        onPress={() => onChange(code)}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      {deviceCurrencyCode !== null && (
        <Section title="From your phone">
          <ListCard>{renderRow(getCurrency(deviceCurrencyCode))}</ListCard>
        </Section>
      )}
      <Section title="All currencies" />
    </View>
  );
  return (
    <View style={styles.container}>
      <View style={styles.search}>
        <SearchField placeholder="Search currencies" value={query} onChangeText={setQuery} />
      </View>
      <ScreenList
        scrollResetKey={query}
        data={currencies}
        keyExtractor={({ code }) => code}
        renderItem={({ item, index }) => (
          <ListCardSegment isFirst={index === 0} isLast={index === currencies.length - 1}>
            {renderRow(item)}
          </ListCardSegment>
        )}
        ListHeaderComponent={query.trim() === '' ? header : null}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="neutral"
            title="No currency matches"
            message="Try its name, its symbol or a code such as EUR."
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.md },
  header: { gap: SPACING.md },
  search: { paddingHorizontal: SPACING.lg },
});
