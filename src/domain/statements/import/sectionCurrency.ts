import type { CurrencyCode } from '@/types/primitives';
import type { SharedSymbol, StatementSection } from '@/types/statementImport';
import type { Snapshot } from '@/types/store';
import { getCurrency } from '@/utils/currencies';

const MOST_USED_CURRENCIES: Record<SharedSymbol, CurrencyCode> = { $: 'USD', '¥': 'JPY' };

/** Returns the first of the symbols that several currencies share that `text` contains. */
export function findSharedSymbol(text: string): SharedSymbol | undefined {
  return (['$', '¥'] as const).find((symbol) => text.includes(symbol));
}

/** The symbol on the file's amounts, when neither the file nor its bank names a currency. */
function getUnresolvedSymbol({ currency, origin }: StatementSection): SharedSymbol | undefined {
  return (currency ?? origin.bankProfile?.currency) ? undefined : origin.sharedSymbol;
}

/** False when the file states another currency, or prints a symbol that `currency` lacks. */
export function allowsCurrency(section: StatementSection, currency: CurrencyCode): boolean {
  const symbol = getUnresolvedSymbol(section);
  return symbol
    ? getCurrency(currency).symbol.includes(symbol)
    : section.currency === null || section.currency === currency;
}

/** Undefined unless the file's only evidence is a shared symbol that the home currency lacks. */
export function guessForeignCurrency(
  { settings }: Pick<Snapshot, 'settings'>,
  section: StatementSection,
): CurrencyCode | undefined {
  const symbol = getUnresolvedSymbol(section);
  return symbol && !allowsCurrency(section, settings.homeCurrency)
    ? MOST_USED_CURRENCIES[symbol]
    : undefined;
}

export function getDefaultCurrency(
  tables: Pick<Snapshot, 'settings'>,
  section: StatementSection,
): CurrencyCode {
  return (
    section.currency ??
    section.origin.bankProfile?.currency ??
    guessForeignCurrency(tables, section) ??
    tables.settings.homeCurrency
  );
}
