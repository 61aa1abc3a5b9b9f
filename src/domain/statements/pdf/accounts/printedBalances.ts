import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { toThousandths } from '../../balanceChain';
import type { CandidateRow, Figure, PdfAmount } from '../types';
import type { Sign } from './assignSigns';

/** The values that can be an account's balances, most likely first, in thousandths. */
export interface PrintedBalances {
  openings: number[];
  closings: number[];
  /** Whether a label or a position leaves no doubt that one of the values is that balance. */
  isOpeningStated: boolean;
  isClosingStated: boolean;
}

const MAX_CANDIDATE_COUNT = 12;

/** `balanceSign` is -1 where an unmarked balance is the amount owed. */
export function toSignedBalance({ magnitude, sign, marker }: PdfAmount, balanceSign: Sign): number {
  const size = toThousandths(magnitude);
  if (marker) {
    return marker === 'credit' ? size : -size;
  }
  return sign === '-' ? -balanceSign * size : balanceSign * size;
}

export function listPrintedBalances(
  rows: readonly CandidateRow[],
  figures: readonly Figure[],
  balanceSign: Sign,
  isReversed: boolean,
): PrintedBalances {
  const firstIndex = rows[0]?.lineIndex ?? 0;
  const lastIndex = rows.at(-1)?.lineIndex ?? 0;
  const above = figures.filter(({ lineIndex }) => lineIndex < firstIndex);
  const below = figures.filter(({ lineIndex }) => lineIndex > lastIndex);
  const [earlier, later] = isReversed ? [below, above] : [above, below];
  const select = (source: readonly Figure[], kind: Figure['kind']): Figure[] =>
    source.filter((figure) => figure.kind === kind);
  const toValues = (source: readonly Figure[]): number[] =>
    uniq(source.map(({ amount }) => toSignedBalance(amount, balanceSign))).slice(
      0,
      MAX_CANDIDATE_COUNT,
    );

  const openings = [...select(figures, 'opening'), ...select(earlier, 'forward')];
  const closings = [...select(figures, 'closing'), ...select(later, 'forward')];
  return {
    openings: toValues(openings.length > 0 ? openings : select([...earlier, ...above], 'balance')),
    // A summary above the rows can hold both balances: `Balance on 1 May`, `Balance on 31 May`.
    closings: toValues([
      ...closings,
      ...select(later, 'balance'),
      ...uniqBy(select(above, 'balance'), 'amount').slice(openings.length > 0 ? 0 : 1),
    ]),
    isOpeningStated: openings.length > 0,
    isClosingStated: closings.length > 0,
  };
}
