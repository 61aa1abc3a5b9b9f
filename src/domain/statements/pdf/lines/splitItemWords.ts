import type { PdfTextItem } from '@/types/pdf';
import type { Word } from '../types';

const MONOSPACE_WIDTH_EM = 0.6;
const MONOSPACE_TOLERANCE_EM = 0.005;
const NARROW_WIDTH_EM = 0.28;
const CAPITAL_WIDTH_EM = 0.69;
const DEFAULT_WIDTH_EM = 0.55;
const NARROW_CHARACTERS = new Set(" .,:;/'|()-!Iijlftr");

/** Matches a border or a leader drawn with characters, or a symbol font's backtick: `|`, `....`. */
const RULE_PATTERN = /[|`\u2500-\u257f]|[-_.=¬·…]{3,}/g;

/** Matches a letter-spaced label: `B A L A N C E`. */
const SPACED_LETTERS_PATTERN = /^(?:[A-Za-z] ){3,40}[A-Za-z]$/;

/** Matches a word, without the code points of glyphs that have no Unicode mapping: `£12.50`. */
const WORD_PATTERN =
  /[!-~\u00a1-\u1fff\u2010-\u2027\u2030-\u205e\u2070-\u2fff\u3001-\udfff\uf900-\ufefe\uff00-\uffef]+/g;

/** Matches an item that is one word and needs no measuring: `-1,234.50`, `31/12/2026`. */
const SIMPLE_WORD_PATTERN = /^-?[A-Za-z\d]+(?:[-.,/:][A-Za-z\d]+)*$/;

function estimateWidth(character: string): number {
  if (NARROW_CHARACTERS.has(character)) {
    return NARROW_WIDTH_EM;
  }
  return character >= 'A' && character <= 'Z' ? CAPITAL_WIDTH_EM : DEFAULT_WIDTH_EM;
}

/** An item has only a total width, so the position of each character in it is an estimate. */
function createLocator({ text, x, width, height }: PdfTextItem): (offset: number) => number {
  if (Math.abs(width / text.length / height - MONOSPACE_WIDTH_EM) < MONOSPACE_TOLERANCE_EM) {
    return (offset) => x + (width * offset) / text.length;
  }
  const advances = [0];
  let totalAdvance = 0;
  for (let offset = 0; offset < text.length; offset += 1) {
    totalAdvance += estimateWidth(text.charAt(offset));
    advances.push(totalAdvance);
  }
  return (offset) => x + (width * (advances[offset] ?? totalAdvance)) / totalAdvance;
}

/** `startsCell` is true for a word that follows a rule or several spaces. */
export function splitItemWords(item: PdfTextItem): Word[] {
  if (SIMPLE_WORD_PATTERN.test(item.text)) {
    return [{ text: item.text, left: item.x, right: item.x + item.width, startsCell: false }];
  }
  if (SPACED_LETTERS_PATTERN.test(item.text)) {
    return splitItemWords({ ...item, text: item.text.split(' ').join('') });
  }
  const locateOffset = createLocator(item);
  const itemText = item.text.replace(RULE_PATTERN, (rule) => ' '.repeat(rule.length));
  let end = 0;
  return (itemText.match(WORD_PATTERN) ?? []).map((text) => {
    const start = itemText.indexOf(text, end);
    const startsCell = start - end > 1;
    end = start + text.length;
    return { text, left: locateOffset(start), right: locateOffset(end), startsCell };
  });
}
