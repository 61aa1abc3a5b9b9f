import { splitFoldedWords } from '../../values/words';
import { joinTexts, splitCells } from '../geometry';
import type { Line, Section, SectionKind } from '../types';
import { countMatchedWords, matchSectionHeadings } from '../vocabulary';

const MAX_HEADING_WORD_COUNT = 16;
const MIN_KNOWN_WORD_RATIO = 0.6;

/** Matches a number or the mask of an account number: `0042`, `xxxx`. */
const NUMBER_PATTERN = /^(?:\d+|x+)$/;

/** Matches what follows the name of a section: ` - continued`, ` (see note)`, ` Account # 12`. */
const TITLE_SUFFIX_PATTERN = / (?:\(|(?:- )?continued|account #).*/i;

function chooseKind(kinds: ReadonlySet<string>): SectionKind | null {
  if (kinds.has('total')) {
    return null;
  }
  const precedence: readonly SectionKind[] = [
    'excluded',
    'pending',
    'credit',
    'debit',
    'payments',
    'neutral',
  ];
  const kind = precedence.find((candidate) => kinds.has(candidate)) ?? null;
  return kind === 'credit' && kinds.has('debit') ? 'neutral' : kind;
}

/** Returns the section that the wording of `line` names. The caller judges the line's position. */
export function readSectionHeading({ tokens }: Line): Section | null {
  const [firstCell = [], secondCell = []] = splitCells(tokens.filter(({ text }) => text !== '*'));
  const hasValue =
    tokens[0]?.date || secondCell[0]?.amount || firstCell.some(({ amount }) => amount);
  if (hasValue || firstCell.length > MAX_HEADING_WORD_COUNT) {
    return null;
  }
  const title = joinTexts(firstCell.filter(({ date }) => !date)).replace(TITLE_SUFFIX_PATTERN, '');
  // A cardholder's name can precede the heading: `A CUSTOMER #1234: Transactions`.
  const lastPart = title.slice(title.lastIndexOf(': ') + 1);
  const words = splitFoldedWords(lastPart).filter((word) => !NUMBER_PATTERN.test(word));
  const matches = matchSectionHeadings(words);
  if (countMatchedWords(matches) < words.length * MIN_KNOWN_WORD_RATIO) {
    return null;
  }
  const kind = chooseKind(new Set(matches.map((match) => match.kind)));
  return kind && { kind, title };
}
