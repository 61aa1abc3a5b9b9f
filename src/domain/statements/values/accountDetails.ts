import escapeRegExp from 'lodash/escapeRegExp';
import minBy from 'lodash/minBy';
import once from 'lodash/once';
import accountWords from '@/data/statements/accountWords.json';
import type { AccountType } from '@/types/accounts';
import { foldText, removeNonDigits } from '@/utils/text';
import { findPhrase, normalizePhrase } from './words';

const DETECTABLE_ACCOUNT_TYPES: readonly AccountType[] = [
  'credit_card',
  'savings',
  'current',
  'loan',
];

/** A card statement has several card phrases, where an advertisement for a card has one or two. */
const MIN_DECISIVE_CARD_PHRASES = 3;

/** Captures the number after a label: `account no: 12-3456 78`, `iban de02 1203 0000 2020 51`. */
const getLabeledNumberPattern = once(() => {
  const labels = accountWords.accountNumberLabels.map(escapeRegExp).join('|');
  return new RegExp(
    `\\b(?:${labels})[\\s:.#°º]{0,12}((?:[a-z]{2}\\d\\d ?(?:[a-z]{4} ?)?)?[\\dx*•]{1,34}(?:[ -][\\dx*•]{1,20}(?![\\d,/.]{0,8}[,/.]\\d)){0,8})`,
    'g',
  );
});

/** Captures the visible end of a masked number: `1234` in `**** 1234`. */
const MASKED_NUMBER_PATTERN = /[x*•]{3}[ -]?(\d{4,6})\b/;

/** Returns null when `accountNumber` has fewer than four digits. */
export function getLastFourDigits(accountNumber: string): string | null {
  const digits = removeNonDigits(accountNumber);
  return digits.length >= 4 ? digits.slice(-4) : null;
}

/** Reads the first labelled account number in `text`, else the first masked one. */
export function findLastFourDigits(text: string): string | null {
  const foldedText = foldText(text);
  for (const [, accountNumber = ''] of foldedText.matchAll(getLabeledNumberPattern())) {
    const lastFourDigits = getLastFourDigits(accountNumber);
    if (lastFourDigits) {
      return lastFourDigits;
    }
  }
  return getLastFourDigits(MASKED_NUMBER_PATTERN.exec(foldedText)?.[1] ?? '');
}

/** Returns the type that `text` names first. `text` must hold no transaction rows. */
export function findAccountType(text: string): AccountType | null {
  const normalizedText = normalizePhrase(text);
  const mentions = DETECTABLE_ACCOUNT_TYPES.flatMap((type) =>
    accountWords.accountTypes[type].map((phrase) => ({
      type,
      offset: findPhrase(normalizedText, phrase),
    })),
  ).filter(({ offset }) => offset !== -1);
  if (mentions.filter(({ type }) => type === 'credit_card').length >= MIN_DECISIVE_CARD_PHRASES) {
    return 'credit_card';
  }
  return minBy(mentions, ({ offset }) => offset)?.type ?? null;
}
