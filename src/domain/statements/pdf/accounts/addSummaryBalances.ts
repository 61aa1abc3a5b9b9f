import type { Figure, Line, StatementPart } from '../types';
import { findHeadingNumber } from './accountHeadings';
import { listPreambleLines } from './preamble';

/** An account with no opening balance of its own can have a line in the summary of all accounts. */
export function addSummaryBalances(
  part: StatementPart,
  summaryLines: readonly Line[],
): StatementPart {
  if (part.figures.some(({ kind }) => kind === 'opening')) {
    return part;
  }
  const accountNumber = findHeadingNumber(listPreambleLines(part));
  const balances = summaryLines
    .filter(({ tokens }) => tokens.some(({ text }) => text === accountNumber))
    .flatMap(({ tokens, index }) =>
      tokens.flatMap(({ amount }): Figure | [] =>
        amount ? { kind: 'balance', amount, lineIndex: index } : [],
      ),
    );
  return { ...part, figures: [...balances, ...part.figures] };
}
