import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import grammar from '@/data/chat/grammar.json';
import { indexPhraseLists, matchPhraseAt, matchPhraseBefore } from '../text/stemIndex';
import { listStems, type Token } from '../text/tokenize';
import { includesStem } from '../text/words';
import type { SubjectMatch } from './query';

/** These continue a list of exclusions: `rent and the gym`, `coffee at Pret`. */
const LIST_WORDS = ['and', 'or', 'at', ...grammar.determiners];

const getNegationIndex = once(() => indexPhraseLists({ negation: grammar.subjectNegations }));

const getSuffixIndex = once(() => indexPhraseLists({ suffix: grammar.exclusionSuffixes }));

function skipWordsBackward(
  stems: readonly string[],
  end: number,
  words: readonly string[],
): number {
  return includesStem(words, stems[end - 1]) ? skipWordsBackward(stems, end - 1, words) : end;
}

/** True for `rent` in `not on rent` and in `rent aside`, but not in `rent aside from fees`. */
function isNegated(stems: readonly string[], { start, length }: SubjectMatch): boolean {
  const negationEnd = skipWordsBackward(stems, start, [
    ...grammar.determiners,
    ...grammar.subjectPrepositions,
  ]);
  const suffix = matchPhraseAt(getSuffixIndex(), stems, start + length);
  return (
    matchPhraseBefore(getNegationIndex(), stems, negationEnd) !== undefined ||
    (suffix !== null && stems[suffix.start + suffix.length] !== 'from')
  );
}

/**
 * Excludes the list of subjects that comes first after `exclusionStart`, which is the index of a
 * word such as `excluding`, and any list whose first subject is negated.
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
    if (isListed || isNegated(stems, match)) {
      excluded.push(match);
    } else {
      included.push(match);
    }
  }
  return { included, excluded };
}
