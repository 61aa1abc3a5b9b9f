import once from 'lodash/once';
import calendar from '@/data/chat/calendar.json';
import concepts from '@/data/chat/concepts.json';
import grammar from '@/data/chat/grammar.json';
import subjects from '@/data/chat/subjects.json';
import { stemWord } from './words';

function collectStems(phraseLists: readonly (readonly string[])[]): ReadonlySet<string> {
  return new Set(phraseLists.flat().join(' ').split(' ').map(stemWord));
}

/** Every stem in the question vocabulary. Those that carry meaning precede the filler words. */
export const getVocabularyStems = once(() =>
  collectStems([
    ...calendar.months,
    ...Object.values(calendar.units),
    concepts.spend,
    ...Object.values(subjects.categories),
    ...Object.values(concepts),
    ...subjects.merchantGroups.map(({ phrases }) => phrases),
    ...Object.values(subjects.accountTypes),
    ...calendar.monthSpans.map(({ names }) => names),
    calendar.weekdays,
    calendar.ordinals,
    calendar.rangeConnectors,
    calendar.boundaryWords,
    calendar.otherWords,
    grammar.fillerWords,
  ]),
);

/** Returns 1 for `january` or `jan`, and undefined when `stem` names no month. */
export function findMonthNumber(stem: string): number | undefined {
  const index = calendar.months.findIndex((names) => names.includes(stem));
  return index === -1 ? undefined : index + 1;
}
