import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import accountWords from '@/data/statements/accountWords.json';
import currencySymbols from '@/data/statements/currencySymbols.json';
import type { CurrencyCode } from '@/types/primitives';
import { isCurrencyCode } from '@/utils/currencies';
import { normalizePhrase } from './words';

/** The code is null for a symbol that several currencies share. */
const CODES_BY_SYMBOL = new Map<string, CurrencyCode | null>(Object.entries(currencySymbols));

/** ISO 4217 codes that are also common words or abbreviations. They count only after a label. */
const WORD_LIKE_CODES = new Set(
  'ALL AMD BAM BOB BSD CUP COP DOP GEL MAD MOP PEN RON SAR SOS TOP TRY'.split(' '),
);

/** Matches a possible currency code or symbol in free text: `EUR`, `R$`, `euros`, `£`. */
const CURRENCY_MENTION_PATTERN =
  /\b[A-Z]{3}\b|\b[A-Z]{1,2}\$|\b(?:EURO|[Ee]uro)[SAsa]?\b|[£€₹₺₽₴₪₩円฿₫₱₦]|zł|Kč/g;

const LABEL_LOOKBEHIND_LENGTH = 20;

/** Whether `text` is exactly one currency code or symbol. */
export function isCurrencyText(text: string): boolean {
  return isCurrencyCode(text) || CODES_BY_SYMBOL.has(text.toLowerCase());
}

/** Returns null unless `text` is a code, or a symbol that identifies one currency. */
export function parseCurrencyText(text: string): CurrencyCode | null {
  return isCurrencyCode(text) ? text : (CODES_BY_SYMBOL.get(text.toLowerCase()) ?? null);
}

/** Returns the first labelled currency in `text` (`Currency: EUR`), else the most frequent one. */
export function findCurrency(text: string): CurrencyCode | null {
  const codes: CurrencyCode[] = [];
  for (const { 0: mention, index } of text.matchAll(CURRENCY_MENTION_PATTERN)) {
    const code = parseCurrencyText(mention);
    if (code === null) {
      continue;
    }
    const prefix = normalizePhrase(text.slice(Math.max(0, index - LABEL_LOOKBEHIND_LENGTH), index));
    if (accountWords.currencyLabels.some((label) => ` ${prefix}`.endsWith(` ${label}`))) {
      return code;
    }
    if (!WORD_LIKE_CODES.has(code)) {
      codes.push(code);
    }
  }
  const counts = countBy(codes);
  return maxBy(codes, (code) => counts[code]) ?? null;
}
