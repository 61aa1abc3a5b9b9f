import once from 'lodash/once';
import replyChecks from '@/data/chat/replyChecks.json';
import type { Verdict } from '../facts/computedAnswer';
import { findPhrases, indexPhraseLists } from '../text/phraseIndex';
import { includesStem, splitWords } from '../text/words';
import { CLAUSE_BOUNDARY_PATTERN, splitSentences } from './readClaims';

const OPPOSITE_STANCES: Record<Verdict, Verdict> = { yes: 'no', no: 'yes', up: 'down', down: 'up' };

const getStanceIndex = once(() => indexPhraseLists(replyChecks.stances));

function readClauseStances(clause: string): Verdict[] {
  const stems = splitWords(clause);
  return findPhrases(getStanceIndex(), stems).flatMap(({ start, values }) => {
    const isNegated = stems
      .slice(0, start)
      .some((stem) => includesStem(replyChecks.negators, stem));
    return values.map((stance) => (isNegated ? OPPOSITE_STANCES[stance] : stance));
  });
}

/** Returns the yes or no that `text` opens with. */
export function readOpener(text: string): 'yes' | 'no' | undefined {
  const [firstStem] = splitWords(text);
  return (['yes', 'no'] as const).find((stance) =>
    includesStem(replyChecks.openers[stance], firstStem),
  );
}

/** Lists what `text` asserts about affordability and about the direction of a change. */
export function readStances(text: string): Verdict[] {
  return splitSentences(text)
    .flatMap((sentence) => sentence.split(CLAUSE_BOUNDARY_PATTERN))
    .flatMap(readClauseStances);
}
