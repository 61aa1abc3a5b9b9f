import type { WordingRole } from '@/types/categorization';
import { isFieldStart, isReference } from './fields';
import { findWordingFrom, findWordingUntil, type ScannedDescription } from './scanDescription';

const MAX_NAME_WORD_COUNT = 6;

/** A word that may belong to the name is trimmed only when the name keeps this many words. */
const MIN_KEPT_WORD_COUNT = 2;

const DETAIL_ROLES: readonly WordingRole[] = [
  'terminator',
  'legalForm',
  'salary',
  'bankCredit',
  'refund',
  'sourceAccount',
];

const LINKING_ROLES: readonly WordingRole[] = ['particle', 'preposition'];

/** A month or a city after a particle is part of the name: `Cafe del Mar`, `Taste of Paris`. */
function followsParticle(scan: ScannedDescription, index: number): boolean {
  return findWordingUntil(scan, index, ['particle']) !== undefined;
}

function isDetailWording(scan: ScannedDescription, index: number): boolean {
  // In `CAR PAYMENT`, `payment` belongs to the keyword.
  const isInsideKeyword = scan.keywords.some(({ start, end }) => start < index && index < end);
  const detail = isInsideKeyword ? undefined : findWordingFrom(scan, index, DETAIL_ROLES);
  // `DES` labels a field in the US, and is a particle in `BOUCHERIE DES HALLES`.
  return detail !== undefined && detail.end !== findWordingFrom(scan, index, ['particle'])?.end;
}

/** Whether the word at `index` is boilerplate that introduces a number: `CARD 1234`. */
function isReferenceLabel(scan: ScannedDescription, index: number): boolean {
  return (
    isReference(scan.words[index + 1]) &&
    !isTradeWord(scan, index) &&
    findWordingFrom(scan, index, ['prefix']) !== undefined
  );
}

function isDetailStart(scan: ScannedDescription, index: number): boolean {
  return (
    isFieldStart(scan.words, index) ||
    isReference(scan.words[index]) ||
    isDetailWording(scan, index) ||
    isReferenceLabel(scan, index) ||
    (findWordingFrom(scan, index, ['month']) !== undefined && !followsParticle(scan, index))
  );
}

function findDetailStart(scan: ScannedDescription, start: number): number {
  const maxEnd = Math.min(scan.words.length, start + MAX_NAME_WORD_COUNT);
  let end = start + 1;
  while (end < maxEnd && !isDetailStart(scan, end)) {
    end += 1;
  }
  return end;
}

/** Returns `end` moved back over the trailing phrases that have one of `roles`. */
function trimWording(
  scan: ScannedDescription,
  start: number,
  end: number,
  roles: readonly WordingRole[],
): number {
  const phrase = findWordingUntil(scan, end, roles);
  return phrase && phrase.start > start && !followsParticle(scan, phrase.start)
    ? trimWording(scan, start, phrase.start, roles)
    : end;
}

function trimLocation(scan: ScannedDescription, start: number, end: number): number {
  const territoryStart = trimWording(scan, start, end, ['territory']);
  const cityStart = trimWording(scan, start, territoryStart, ['city', 'territory']);
  const hasUnlistedTown =
    territoryStart < end &&
    cityStart === territoryStart &&
    territoryStart - start > MIN_KEPT_WORD_COUNT &&
    !isTradeWord(scan, territoryStart - 1);
  return hasUnlistedTown ? territoryStart - 1 : cityStart;
}

function isTradeWord(scan: ScannedDescription, index: number): boolean {
  return (
    scan.keywords.some(({ start, end }) => start <= index && index < end) ||
    findWordingFrom(scan, index, ['businessNoun']) !== undefined
  );
}

/** A name ends with its trade, and the words after that are the branch: `HARBOUR CAFE SOHO`. */
function trimBranch(scan: ScannedDescription, start: number, end: number): number {
  let tradeEnd = end;
  while (tradeEnd > start && !isTradeWord(scan, tradeEnd - 1)) {
    tradeEnd -= 1;
  }
  let tradeStart = tradeEnd;
  while (tradeStart > start && isTradeWord(scan, tradeStart - 1)) {
    tradeStart -= 1;
  }
  const hasProperName = tradeStart > start && !followsParticle(scan, tradeStart);
  const isContinued =
    scan.words[tradeEnd]?.separator !== ' ' ||
    findWordingFrom(scan, tradeEnd, ['particle']) !== undefined;
  return hasProperName && !isContinued ? tradeEnd : end;
}

function trimPurpose(scan: ScannedDescription, start: number, end: number): number {
  return trimWording(scan, start + MIN_KEPT_WORD_COUNT - 1, end, ['purpose']);
}

/** Returns the index after the last word of the name that begins at word index `start`. */
export function findNameEnd(scan: ScannedDescription, start: number): number {
  const detailStart = findDetailStart(scan, start);
  const linkStart = trimWording(scan, start, detailStart, LINKING_ROLES);
  const locationStart = trimLocation(scan, start, linkStart);
  const branchStart = trimBranch(scan, start, locationStart);
  const purposeStart = trimPurpose(scan, start, branchStart);
  return trimWording(scan, start, purposeStart, LINKING_ROLES);
}
