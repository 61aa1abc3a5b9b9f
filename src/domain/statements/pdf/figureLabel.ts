import takeWhile from 'lodash/takeWhile';
import { isCurrencyText } from '../values/currencyText';
import { splitFoldedWords } from '../values/words';
import type { FigureKind, Line, Token } from './types';
import { countMatchedWords, matchFigureLabels } from './vocabulary';

export interface FigureLabel {
  kind: FigureKind;
  /** False when there are other words, as in the merchant `NEW BALANCE LONDON`. */
  isExact: boolean;
  /** Whether only filler words precede the label. */
  isLeading: boolean;
  /** Whether the label says that the balance is overdrawn: `Solde débiteur`. */
  isOverdrawn: boolean;
  /** Whether a transaction can have the same wording: `Paid in`. */
  isAlsoDescription: boolean;
}

const MAX_LABEL_TOKEN_COUNT = 14;

const KIND_PRECEDENCE: readonly FigureKind[] = [
  'opening',
  'closing',
  'forward',
  'debitTotal',
  'creditTotal',
  'balance',
  'total',
];

/** Matches a number: `31`. */
const NUMBER_PATTERN = /^\d/;

/** Returns the kind of balance or total that `tokens` name, ignoring dates and currencies. */
export function readFigureLabel(tokens: readonly Token[]): FigureLabel | null {
  if (tokens.length === 0 || tokens.length > MAX_LABEL_TOKEN_COUNT) {
    return null;
  }
  const words = splitFoldedWords(tokens.map(({ text, date }) => (date ? '' : text)).join(' '));
  const matches = matchFigureLabels(words);
  if (matches.length === 0) {
    return null;
  }
  const kinds = new Set(matches.map((match) => match.kind));
  const kind = KIND_PRECEDENCE.find((candidate) => kinds.has(candidate));
  if (!kind) {
    return null;
  }
  const labelIndex = matches.findIndex((match) => match.kind === kind);
  const neutralWords = words.filter(
    (word) => NUMBER_PATTERN.test(word) || isCurrencyText(word.toUpperCase()),
  );
  return {
    kind,
    isExact: countMatchedWords(matches) + neutralWords.length >= words.length,
    isLeading: countMatchedWords(matches.slice(0, labelIndex)) === matches[labelIndex]?.start,
    isOverdrawn: kinds.has('overdrawn'),
    isAlsoDescription:
      (kind === 'debitTotal' || kind === 'creditTotal') &&
      !words.some((word) => matchFigureLabels([word])[0]?.kind === 'total'),
  };
}

/** Reads the label before the first amount of a line. */
export function readLineLabel({ tokens }: Line): FigureLabel | null {
  return readFigureLabel(takeWhile(tokens, ({ amount }) => !amount));
}

/** Beside a date, `TOTAL`, `Paid in` and `NEW BALANCE LONDON` describe transactions. */
export function isFigure(label: FigureLabel | null, isDated: boolean): boolean {
  return (
    label !== null &&
    label.isExact &&
    !(isDated && (label.kind === 'total' || label.isAlsoDescription))
  );
}
