import { collapseWhitespace } from '@/utils/text';

/** About twice the length of the 150 tokens that the model may write. */
const MAX_REPLY_LENGTH = 1200;

/** Matches a Markdown heading line, rule or code fence: `## Summary`. */
const DECORATION_LINE_PATTERN = /^(#{1,6} |```|[-*_]{3,}$)/;

/** Matches a list marker, quote marker or answer label at the start of a line: `1. `. */
const LINE_MARKER_PATTERN = /^([-*•>] |\d\d?[.)] |answer: ?)/i;

/** Matches a Markdown link and captures its text: `[Tesco](https://example.com)`. */
const LINK_PATTERN = /\[([^[\]]*)\]\([^()]*\)/g;

/** Matches Markdown emphasis and double quotation marks: `**`. */
const INLINE_MARKUP_PATTERN = /[*_`"“”]/g;

/** Matches a line that already ends in punctuation: `Nice work!`. */
const PUNCTUATED_LINE_PATTERN = /[.!?:,]$/;

/** Matches up to the end of the last whole sentence, or a final emoji: `Yes.` in `Yes. You have £91`. */
const WHOLE_SENTENCES_PATTERN = /^.*(?:[.!?](?= |$)|(?:[\u2600-\u27bf\udc00-\udfff]|\ufe0f)$)/;

/** Matches an opening that only acknowledges the prompt: `Sure! `, `Okay, here's the answer: `. */
const PREAMBLE_PATTERN =
  /^(?:(?:sure|okay|ok|certainly|of course)(?:[.!] |, (?=here)))?(?:here[^.!?:\d]*: )?/i;

function cleanLine(line: string, isLastLine: boolean): string {
  const text = line
    .replace(LINE_MARKER_PATTERN, '')
    .replace(LINK_PATTERN, '$1')
    .replace(INLINE_MARKUP_PATTERN, '')
    .trim();
  // Only the last line can have been cut off, so a line break ends a list item.
  const isUnpunctuatedItem = LINE_MARKER_PATTERN.test(line) && !PUNCTUATED_LINE_PATTERN.test(text);
  return isUnpunctuatedItem && !isLastLine && text !== '' ? `${text}.` : text;
}

/** Returns `reply` as one paragraph, without Markdown or a sentence that the token limit cut off. */
export function cleanReply(reply: string): string {
  const text = reply
    .slice(0, MAX_REPLY_LENGTH)
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '' && !DECORATION_LINE_PATTERN.test(line))
    .map((line, index, lines) => cleanLine(line, index === lines.length - 1))
    .join(' ');
  const paragraph = collapseWhitespace(text).trim().replace(PREAMBLE_PATTERN, '');
  return WHOLE_SENTENCES_PATTERN.exec(paragraph)?.[0] ?? '';
}
