import type { CandidateRow, Line, StatementPart } from '../types';

export function findFirstRow(rows: readonly CandidateRow[]): CandidateRow | undefined {
  return rows.find(({ confidence }) => confidence !== 'unlikely');
}

/** Returns the lines above the first row, which describe the account and the period. */
export function listPreambleLines({ rows, otherLines }: StatementPart): Line[] {
  const firstRowIndex = findFirstRow(rows)?.lineIndex ?? 0;
  return otherLines.filter(({ index }) => index < firstRowIndex);
}
