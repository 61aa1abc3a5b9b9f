import once from 'lodash/once';
import subjectWords from '@/data/chat/subjects.json';
import type { Token } from '../text/tokenize';
import { getVocabularyStems } from '../text/vocabulary';
import { splitIntoStems } from '../text/words';

const MIN_CORRECTED_LENGTH = 3;

/** Below this length, one more or one fewer letter is usually another word: `pet`, `pret`. */
const MIN_INSERTION_LENGTH = 5;

/** Below this length, one different letter is usually another word: `boots`, `books`. */
const MIN_SUBSTITUTION_LENGTH = 6;

const MIN_TWO_EDIT_LENGTH = 8;

const getNicknameStems = once(() => new Set(subjectWords.nicknames.flat().flatMap(splitIntoStems)));

/** Whether at most `editCount` insertions, deletions, substitutions or swaps make the texts equal. */
function isWithinEdits(left: string, right: string, editCount: number): boolean {
  if (left === right) {
    return true;
  }
  if (editCount === 0 || Math.abs(left.length - right.length) > editCount) {
    return false;
  }
  if (left[0] === right[0]) {
    return isWithinEdits(left.slice(1), right.slice(1), editCount);
  }
  const isSwap = left[0] === right[1] && left[1] === right[0];
  return (
    (isSwap && isWithinEdits(left.slice(2), right.slice(2), editCount - 1)) ||
    isWithinEdits(left.slice(1), right, editCount - 1) ||
    isWithinEdits(left, right.slice(1), editCount - 1) ||
    isWithinEdits(left.slice(1), right.slice(1), editCount - 1)
  );
}

function sortLetters(word: string): string {
  return word.split('').sort().join('');
}

function isSingleTypo(typed: string, candidate: string): boolean {
  if (!isWithinEdits(typed, candidate, 1)) {
    return false;
  }
  if (typed.length !== candidate.length) {
    return Math.max(typed.length, candidate.length) >= MIN_INSERTION_LENGTH;
  }
  return (
    typed.length >= MIN_SUBSTITUTION_LENGTH ||
    typed.replace('k', 'c').replace('z', 's') === candidate ||
    sortLetters(typed) === sortLetters(candidate)
  );
}

function findCorrection({ stem, text }: Token, knownStems: readonly string[]): string | undefined {
  const candidates = knownStems.filter((candidate) => candidate[0] === stem[0]);
  return (
    candidates.find((candidate) => isSingleTypo(stem, candidate)) ??
    candidates.find((candidate) => isSingleTypo(text.toLowerCase(), candidate)) ??
    candidates.find((candidate) => stem.includes('s') && isSingleTypo(stem, `${candidate}s`)) ??
    candidates.find(
      (candidate) =>
        Math.min(text.length, candidate.length) >= MIN_TWO_EDIT_LENGTH &&
        isWithinEdits(stem, candidate, 2),
    )
  );
}

/** Replaces each unknown stem with a near match from the vocabulary or from `nameStemSets`. */
export function correctSpelling(
  tokens: readonly Token[],
  nameStemSets: readonly ReadonlySet<string>[],
): Token[] {
  const stemSets = [getVocabularyStems(), getNicknameStems(), ...nameStemSets];
  const listKnownStems = once(() => stemSets.flatMap((stems) => [...stems]));
  return tokens.map((token) => {
    const isKnown = token.number || stemSets.some((stems) => stems.has(token.stem));
    if (isKnown || token.stem.length < MIN_CORRECTED_LENGTH) {
      return token;
    }
    const stem = findCorrection(token, listKnownStems());
    return stem ? { ...token, stem } : token;
  });
}
