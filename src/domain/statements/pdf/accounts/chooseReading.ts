import minBy from 'lodash/minBy';
import { isNewestFirst, toThousandths } from '../../balanceChain';
import type { DatedRow, Figure } from '../types';
import {
  assignSigns,
  detectSignConvention,
  type SignConvention,
  type SignSource,
} from './assignSigns';
import { checkReading, type Reading, type ReadingCheck } from './checkReading';
import { repairSelection } from './repairSelection';
import { solveSigns } from './solveSigns';

interface SignedReading extends Reading {
  signSources: ReadonlySet<SignSource>;
}

export type CheckedReading = SignedReading & ReadingCheck;

function createReading(rows: DatedRow[], convention: SignConvention): SignedReading {
  const signs = assignSigns(rows, convention);
  return {
    rows,
    amounts: rows.map(({ size }, index) => size * (signs[index]?.sign ?? 1)),
    balanceSign: convention.balanceSign,
    signSources: new Set(signs.map(({ source }) => source)),
  };
}

function chargeFees(reading: SignedReading): SignedReading {
  const amounts = reading.amounts.map(
    (amount, index) => amount - toThousandths(reading.rows[index]?.fee?.magnitude ?? '0.00'),
  );
  return { ...reading, amounts };
}

/** Yields the ways to sign `rows`, most likely first. */
function* listReadings(
  rows: DatedRow[],
  figures: readonly Figure[],
  convention: SignConvention,
): Generator<SignedReading> {
  const reading = createReading(rows, convention);
  yield reading;
  if (rows.some(({ fee }) => fee)) {
    yield chargeFees(reading);
  }
  // The balances hold equally with every amount negated or every balance negated.
  const hasUnnamedColumns = rows.some(
    ({ columnDirection, table }) =>
      columnDirection && table.columns.every(({ role }) => role !== columnDirection),
  );
  if (convention.isCard || (reading.signSources.has('layout') && !hasUnnamedColumns)) {
    yield { ...reading, balanceSign: reading.balanceSign === 1 ? -1 : 1 };
  } else {
    yield { ...reading, amounts: reading.amounts.map((amount) => -amount) };
  }
  if (rows.some(({ table }) => table.section)) {
    yield createReading(rows, { ...convention, usesSections: false });
  }
  // Only a running balance outweighs the printed signs, because a total can cancel its own rows.
  if (!reading.signSources.has('guess') && rows.every(({ balance }) => !balance)) {
    return;
  }
  for (const isReversed of isNewestFirst(rows) ? [true, false] : [false, true]) {
    yield { ...solveSigns(reading, figures, isReversed), signSources: new Set(['guess']) };
  }
}

/**
 * Returns the first reading of `allRows` that reconciles. When none does, returns the most likely
 * one. `allRows` must include a row that is not `unlikely`.
 */
export async function chooseReading(
  allRows: DatedRow[],
  figures: readonly Figure[],
  isCard: boolean,
  yieldThread: () => Promise<void>,
): Promise<CheckedReading> {
  const likelyRows = allRows.filter(({ confidence }) => confidence !== 'unlikely');
  const convention = detectSignConvention(likelyRows, figures, isCard);
  const check = (reading: SignedReading): CheckedReading => ({
    ...reading,
    ...checkReading(reading, figures),
  });
  const firstReading = check(createReading(likelyRows, convention));
  if (firstReading.evidence && firstReading.breakCount === 0) {
    return firstReading;
  }

  const amountsByRow = new Map(
    [createReading(allRows, convention), firstReading].flatMap(({ rows, amounts }) =>
      rows.map((row, index) => [row, amounts[index] ?? 0] as const),
    ),
  );
  const certainRows = allRows.filter(({ confidence }) => confidence === 'certain');
  const selections = [
    likelyRows,
    certainRows.length < likelyRows.length ? certainRows : [],
    (firstReading.difference &&
      repairSelection(amountsByRow, likelyRows, firstReading.difference)) ||
      [],
  ];
  const likelyReadings = [firstReading];
  for (const rows of selections.filter(({ length }) => length > 0)) {
    for (const reading of listReadings(rows, figures, convention)) {
      await yieldThread();
      const checkedReading = check(reading);
      if (
        checkedReading.evidence === 'balances' ||
        (checkedReading.evidence && checkedReading.breakCount === 0)
      ) {
        return checkedReading;
      }
      if (rows === likelyRows) {
        likelyReadings.push(checkedReading);
      }
    }
  }
  return (
    likelyReadings.find(({ evidence }) => evidence) ??
    minBy(likelyReadings, 'breakCount') ??
    firstReading
  );
}
