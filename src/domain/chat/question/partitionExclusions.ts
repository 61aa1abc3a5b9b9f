import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import grammar from '@/data/chat/grammar.json';
import { indexPhraseLists, matchPhraseBefore } from '../text/phraseIndex';
import { listStems, type Token } from '../text/tokenize';
import { includesStem } from '../text/words';
import type { SubjectMatch } from './query';

/** These continue a list of exclusions: `rent and the gym`, `coffee at Pret`. */
const LIST_WORDS = ['and', 'or', 'at', ...grammar.determiners];

const getNegationIndex = once(() => indexPhraseLists({ negation: grammar.subjectNegations }));

function skipWordsBackward(
  stems: readonly string[],
  end: number,
  words: readonly string[],
): number {
  return includesStem(words, stems[end - 1]) ? skipWordsBackward(stems, end - 1, words) : end;
}

/**
 * Excludes the list of subjects that comes first after `exclusionStart`, which is the index of a
 * word such as `excluding`, and any list that directly follows a negation such as `not`.
 */
export function partitionExclusions(
  tokens: readonly Token[],
  matches: readonly SubjectMatch[],
  exclusionStart = Infinity,
): Record<'included' | 'excluded', SubjectMatch[]> {
  const stems = listStems(tokens);
  const included: SubjectMatch[] = [];
  const excluded: SubjectMatch[] = [];
  for (const match of sortBy(matches, ({ start }) => start)) {
    const previous = excluded.at(-1);
    const isListed = previous
      ? skipWordsBackward(stems, match.start, LIST_WORDS) <= previous.start + previous.length
      : match.start > exclusionStart;
    const negationEnd = skipWordsBackward(stems, match.start, [
      ...grammar.determiners,
      ...grammar.subjectPrepositions,
    ]);
    if (isListed || matchPhraseBefore(getNegationIndex(), stems, negationEnd)) {
      excluded.push(match);
    } else {
      included.push(match);
    }
  }
  return { included, excluded };
}
