import once from 'lodash/once';
import chargeLabels from '@/data/pdf/chargeLabels.json';
import columnLabels from '@/data/pdf/columnLabels.json';
import dateLabels from '@/data/pdf/dateLabels.json';
import figureLabels from '@/data/pdf/figureLabels.json';
import sectionHeadings from '@/data/pdf/sectionHeadings.json';

/** For each kind and language, comma-separated phrases in the form that `normalizePhrase` gives. */
type Vocabulary<Kind extends string> = Record<Kind, Record<string, string>>;

export interface PhraseMatch<Kind> {
  kind: Kind;
  /** The index of the first word. */
  start: number;
  wordCount: number;
}

/** Returns the longest phrases in `words` that do not overlap, from left to right. */
type PhraseMatcher<Kind> = (words: readonly string[]) => PhraseMatch<Kind>[];

/**
 * Keys have no spaces, because some PDFs print none: `BALANCEBROUGHTFORWARD`. The first words of a
 * longer phrase map to null.
 */
function indexPhrases<Kind extends string>(vocabulary: Vocabulary<Kind>): Map<string, Kind | null> {
  const kindsByKey = new Map<string, Kind | null>();
  for (const kind in vocabulary) {
    for (const phrase of Object.values(vocabulary[kind]).join(', ').split(', ')) {
      let key = '';
      for (const word of phrase.split(' ')) {
        key += word;
        kindsByKey.set(key, kindsByKey.get(key) ?? null);
      }
      kindsByKey.set(key, kind);
    }
  }
  return kindsByKey;
}

function createPhraseMatcher<Kind extends string>(
  vocabulary: Vocabulary<Kind>,
): PhraseMatcher<Kind> {
  const getIndex = once(() => indexPhrases(vocabulary));
  return (words) => {
    const kindsByKey = getIndex();
    const matches: PhraseMatch<Kind>[] = [];
    for (let start = 0; start < words.length;) {
      let longestMatch: PhraseMatch<Kind> | null = null;
      let key = '';
      for (let end = start; end < words.length; end += 1) {
        key += words[end];
        const kind = kindsByKey.get(key);
        if (kind === undefined) {
          break;
        }
        longestMatch = kind ? { kind, start, wordCount: end - start + 1 } : longestMatch;
      }
      if (longestMatch) {
        matches.push(longestMatch);
      }
      start += longestMatch?.wordCount ?? 1;
    }
    return matches;
  };
}

export function countMatchedWords(matches: readonly PhraseMatch<string>[]): number {
  return matches.reduce((count, { wordCount }) => count + wordCount, 0);
}

const { caption, periodStart, periodEnd, statementDate } = dateLabels;

export const matchChargeLabels = createPhraseMatcher(chargeLabels);
export const matchColumnLabels = createPhraseMatcher(columnLabels);
export const matchDateCaptions = createPhraseMatcher({ caption });
export const matchDateLabels = createPhraseMatcher({ statementDate });
export const matchFigureLabels = createPhraseMatcher(figureLabels);
export const matchPeriodLabels = createPhraseMatcher({ periodStart, periodEnd });
export const matchSectionHeadings = createPhraseMatcher(sectionHeadings);
