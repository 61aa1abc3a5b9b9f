import once from 'lodash/once';
import { ENGLISH, LANGUAGES } from '@/data/categorization/languages';
import type { WordingRole } from '@/types/categorization';
import { addEntry, createPhraseIndex, findMatches } from './phraseIndex';
import { maskNumbers } from './scanDescription';
import { listPhrases, splitWords } from './words';

const TRANSFER_ROLES: readonly WordingRole[] = [
  'transfer',
  'ownTransfer',
  'sourceAccount',
  'cardRepayment',
];

const getTransferIndex = once(() => {
  const index = createPhraseIndex<WordingRole>();
  for (const { wording } of [ENGLISH, ...LANGUAGES]) {
    for (const role of TRANSFER_ROLES) {
      wording[role]?.forEach((entry) => addEntry(index, entry, role));
    }
  }
  return index;
});

/** Whether `description` mentions a transfer to anybody or a repayment, in any listed language. */
export function hasTransferWording(description: string): boolean {
  const phrases = listPhrases(splitWords(maskNumbers(description)));
  return findMatches(getTransferIndex(), phrases).length > 0;
}
