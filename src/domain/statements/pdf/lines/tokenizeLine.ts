import { hasDigit } from '@/utils/text';
import { joinTexts } from '../geometry';
import type { PdfAmount, Token, Word, WordLine } from '../types';
import { matchAmount } from './matchAmount';
import { createDateMatcher } from './matchDate';
import type { NumberFormat } from './numberFormat';

/** Australian statements print a zero balance as `Nil`. */
function readZeroWord({ text, startsCell }: Word, endsCell: boolean): PdfAmount | null {
  return text === 'Nil' && startsCell && endsCell
    ? { magnitude: '0.00', sign: null, marker: null, currencyText: null }
    : null;
}

/** The returned function merges the words of each date and each amount in a line into one token. */
export function createTokenizer(format: NumberFormat): (line: WordLine) => Token[] {
  const matchDate = createDateMatcher(format.separator);
  return (line) => {
    const { words } = line;
    const hasDigits = words.map(({ text }) => hasDigit(text));
    const tokens: Token[] = [];
    let start = 0;
    for (let word = words[0]; word; word = words[start]) {
      // A value has a digit in one of its first three words: `Monday January 5`, `- € 5`.
      const canStartValue = hasDigits[start] || hasDigits[start + 1] || hasDigits[start + 2];
      const dateMatch = canStartValue ? matchDate(line, start) : null;
      const amountMatch = canStartValue && !dateMatch ? matchAmount(line, start, format) : null;
      const end = start + ((dateMatch ?? amountMatch)?.wordCount ?? 1);
      const endsCell = words[end]?.startsCell !== false;
      tokens.push({
        text: end === start + 1 ? word.text : joinTexts(words.slice(start, end)),
        left: word.left,
        right: words[end - 1]?.right ?? word.right,
        startsCell: word.startsCell,
        endsCell,
        date: dateMatch?.date ?? null,
        amount:
          amountMatch && !amountMatch.isInteger ? amountMatch.amount : readZeroWord(word, endsCell),
        integer: amountMatch?.isInteger && word.startsCell && endsCell ? amountMatch.amount : null,
      });
      start = end;
    }
    return tokens;
  };
}
