import truncate from 'lodash/truncate';

const MAX_NAME_LENGTH = 60;

/** Matches what could end a quotation or start a new prompt line: `"`, `”`, a line break. */
const UNSAFE_RUN_PATTERN = /["“”„«»`\s\u0000-\u001f\u0085]+/g;

/** Matches a quoted name and captures its text: `“Pret A Manger”`. */
export const QUOTED_NAME_PATTERN = /“([^“”]*)”/g;

/** Marks `text` from a statement or from the user as data, on one line. */
export function quoteText(text: string, maxLength = MAX_NAME_LENGTH): string {
  const safeText = text.replace(UNSAFE_RUN_PATTERN, ' ').trim();
  return `“${truncate(safeText, { length: maxLength, omission: '…' })}”`;
}

export function removeQuotes(text: string): string {
  return text.replace(QUOTED_NAME_PATTERN, '$1');
}
