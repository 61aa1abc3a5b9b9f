/** Writes the bundled currency list from ISO 4217 and the CLDR data in Node's ICU. */
import { writeFileSync } from 'node:fs';
import { data as isoCurrencies } from 'currency-codes';
import sortBy from 'lodash/sortBy';
import type { Currency } from '@/utils/currencies';

const OUTPUT_PATH = 'src/data/generated/currencies.json';

/** Matches ISO 4217 fund, metal and test codes, in which no bank account is held: `XAU`. */
const NON_TENDER_CODE_PATTERN =
  /^(X(AG|AU|B.|DR|PD|PT|SU|TS|UA|XX)|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

/** Matches a symbol in a script that the bundled font lacks: `֏`. */
const UNSUPPORTED_SYMBOL_PATTERN = /[\u0500-\u0dff\u0e80-\u1fff\u20c0-\uffff]/;

function getSymbol(code: string, currencyDisplay: 'symbol' | 'narrowSymbol'): string {
  const format = new Intl.NumberFormat('en-GB', {
    style: 'currency',
    currency: code,
    currencyDisplay,
  });
  const symbol = format.formatToParts(1).find(({ type }) => type === 'currency')?.value ?? code;
  return UNSUPPORTED_SYMBOL_PATTERN.test(symbol) ? code : symbol;
}

function getName(code: string): string {
  const format = new Intl.NumberFormat('en-GB', {
    style: 'currency',
    currency: code,
    currencyDisplay: 'name',
    maximumFractionDigits: 0,
  });
  const name = format.formatToParts(1).find(({ type }) => type === 'currency')?.value ?? code;
  return name.charAt(0).toUpperCase() + name.slice(1);
}

const currencies = isoCurrencies
  .filter(({ code }) => !NON_TENDER_CODE_PATTERN.test(code))
  .map(({ code, digits }): Currency => ({
    code,
    name: getName(code),
    symbol: getSymbol(code, 'narrowSymbol'),
    distinctSymbol: getSymbol(code, 'symbol'),
    minorUnits: digits,
  }));

writeFileSync(
  OUTPUT_PATH,
  `[\n${sortBy(currencies, ({ name }) => name.toLowerCase())
    .map((item) => JSON.stringify(item))
    .join(',\n')}\n]\n`,
);
