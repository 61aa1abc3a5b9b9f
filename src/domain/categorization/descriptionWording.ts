import once from 'lodash/once';
import { ENGLISH, LANGUAGES } from '@/data/categorization/languages';
import type { WordingRole } from '@/types/categorization';
import { addEntry, createPhraseIndex, findMatches, type PhraseIndex } from './phraseIndex';
import { maskNumbers } from './scanDescription';
import { listPhrases, splitWords } from './words';

/** Covers every listed language, so that a figure does not depend on the device's region. */
function createWordingIndex(roles: readonly WordingRole[]): PhraseIndex<WordingRole> {
  const index = createPhraseIndex<WordingRole>();
  for (const { wording } of [ENGLISH, ...LANGUAGES]) {
    for (const role of roles) {
      wording[role]?.forEach((entry) => addEntry(index, entry, role));
    }
  }
  return index;
}

const getTransferIndex = once(() =>
  createWordingIndex(['transfer', 'ownTransfer', 'sourceAccount', 'cardRepayment']),
);

const getRefundIndex = once(() => createWordingIndex(['refund', 'cardTransaction']));

function hasWording(index: PhraseIndex<WordingRole>, description: string): boolean {
  return findMatches(index, listPhrases(splitWords(maskNumbers(description)))).length > 0;
}

/** Whether `description` mentions a transfer to anybody or a repayment. */
export function hasTransferWording(description: string): boolean {
  return hasWording(getTransferIndex(), description);
}

/** Whether the `description` of an inflow mentions a refund or a card. */
export function hasRefundWording(description: string): boolean {
  return hasWording(getRefundIndex(), description);
}
