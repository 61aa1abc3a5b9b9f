import type { Line } from '../types';
import { findNumberAfterType, readIdentity, type AccountIdentity } from './identifyAccount';

const MAX_HEADING_TOKEN_COUNT = 14;

/** How many lines above a table are searched for the name of its account. */
const MAX_HEADING_LINE_DISTANCE = 40;

const IDENTITY_FIELDS = ['accountType', 'currency', 'lastFourDigits'] as const;

function canBeHeading({ tokens }: Line): boolean {
  return tokens.length <= MAX_HEADING_TOKEN_COUNT && tokens.every(({ amount }) => !amount);
}

export function listAccountHeadings(
  lines: readonly Line[],
): { line: Line; identity: AccountIdentity }[] {
  return lines
    .slice(-MAX_HEADING_LINE_DISTANCE)
    .filter(canBeHeading)
    .map((line) => ({ line, identity: readIdentity(line.text) }))
    .filter(({ identity }) => IDENTITY_FIELDS.some((field) => identity[field]));
}

export function namesOtherAccount(lines: readonly Line[], accountLines: readonly Line[]): boolean {
  const [headings, accountHeadings] = [
    listAccountHeadings(lines),
    listAccountHeadings(accountLines),
  ];
  return IDENTITY_FIELDS.some((field) => {
    const value = headings.findLast(({ identity, line }) => identity[field] && !line.isPageMargin)
      ?.identity[field];
    return value && accountHeadings.every(({ identity }) => identity[field] !== value);
  });
}

/** Returns the number in the last heading that names both a product and an account number. */
export function findHeadingNumber(lines: readonly Line[]): string | undefined {
  return findNumberAfterType(lines.slice(-MAX_HEADING_LINE_DISTANCE).filter(canBeHeading));
}
