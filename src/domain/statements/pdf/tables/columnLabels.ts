import { isCurrencyText } from '../../values/currencyText';
import { splitFoldedWords } from '../../values/words';
import { mergeSpans } from '../geometry';
import type { AmountRole, ColumnRole, TextSpan, Token } from '../types';
import { countMatchedWords, matchColumnLabels } from '../vocabulary';

type LabelKind = ReturnType<typeof matchColumnLabels>[number]['kind'];

/** A label that has words of several roles takes the first: `Debit amount` is `debit`. */
const ROLE_PRECEDENCE: readonly (ColumnRole | 'payments')[] = [
  'valueDate',
  'date',
  'description',
  'ignored',
  'balance',
  'debit',
  'credit',
  'payments',
  'fee',
  'amount',
  'status',
  'reference',
];

const AMOUNT_ROLES = new Set<string | null>(['amount', 'debit', 'credit', 'fee', 'balance']);

/** Matches punctuation that ties a word to its neighbour: `Deposits/`, `&`, `(DR)`. */
const TYING_PUNCTUATION_PATTERN = /[/&-] | [/(]/;

export function isAmountRole(role: string | null): role is AmountRole {
  return AMOUNT_ROLES.has(role);
}

export function isDateRole(role: string | null): boolean {
  return role === 'date' || role === 'valueDate';
}

/** `lacksCreditColumn` is true beside a debit column, where `In` and `Payments` are the credits. */
export function findColumnRole(
  label: string,
  lacksCreditColumn = false,
): ColumnRole | 'payments' | null {
  const kinds = new Set(matchColumnLabels(splitFoldedWords(label)).map(({ kind }) => kind));
  if (lacksCreditColumn && (kinds.has('inward') || kinds.has('payments')) && !kinds.has('debit')) {
    kinds.add('credit');
  }
  const role = ROLE_PRECEDENCE.find((candidate) => kinds.has(candidate));
  if (role === 'debit' && kinds.has('credit')) {
    return 'amount';
  }
  return role ?? (kinds.has('qualifier') ? 'description' : null);
}

/** Returns the share of the words in `text` that column labels use. Currencies do not count. */
export function measureKnownWordRatio(text: string): number {
  const words = splitFoldedWords(text).filter((word) => !isCurrencyText(word.toUpperCase()));
  return words.length === 0 ? 1 : countMatchedWords(matchColumnLabels(words)) / words.length;
}

function isCompound(firstKind: LabelKind, secondKind: LabelKind): boolean {
  if (firstKind === secondKind) {
    return !isDateRole(firstKind);
  }
  return (
    (secondKind === 'amount' && (isAmountRole(firstKind) || firstKind === 'ignored')) ||
    (firstKind === 'amount' && (secondKind === 'debit' || secondKind === 'credit'))
  );
}

/** Splits a cell that holds several labels, because only a space separates their columns. */
export function splitLabels(cell: readonly Token[]): TextSpan[] {
  const words = cell.flatMap(({ text }, tokenIndex) =>
    splitFoldedWords(text).map((word) => ({ word, tokenIndex })),
  );
  const matches = matchColumnLabels(words.map(({ word }) => word));
  const starts = [0];
  let labelKind: LabelKind | null = null;
  matches.forEach((match, matchIndex) => {
    const { kind } = match;
    if (kind === 'qualifier' || kind === 'connector' || kind === 'inward') {
      return;
    }
    const previousMatch = matches[matchIndex - 1];
    const firstMatch = previousMatch?.kind === 'qualifier' ? previousMatch : match;
    const start = words[firstMatch.start]?.tokenIndex ?? 0;
    const isTied =
      previousMatch?.kind === 'connector' ||
      words[firstMatch.start - 1]?.tokenIndex === start ||
      TYING_PUNCTUATION_PATTERN.test(`${cell[start - 1]?.text} ${cell[start]?.text}`);
    if (labelKind && !isTied && !isCompound(labelKind, kind)) {
      starts.push(start);
      labelKind = kind;
    } else if (labelKind === null || labelKind === 'amount') {
      labelKind = kind;
    }
  });
  return starts.map((start, index) => mergeSpans(cell.slice(start, starts[index + 1])));
}
