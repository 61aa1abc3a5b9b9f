import type { WordingRole } from '@/types/categorization';
import { isFieldStart, isReference } from './fields';
import { findNameEnd } from './findNameEnd';
import { findWordingFrom, findWordingUntil, type ScannedDescription } from './scanDescription';

const BOILERPLATE_ROLES: readonly WordingRole[] = [
  'prefix',
  'processor',
  'transfer',
  'payment',
  'refund',
  'salary',
  'bankCredit',
];

/** These are boilerplate only after other boilerplate: `PAYMENT TO`, but not `TO GO CAFE`. */
const CONTINUATION_ROLES: readonly WordingRole[] = [...BOILERPLATE_ROLES, 'preposition', 'fee'];

/** Card networks give a payment processor three characters before an asterisk: `TST*`. */
const MAX_PROCESSOR_CODE_LENGTH = 3;

/** Matches the separator after a processor's or a bank's code: `*` in `TST*`, `]` in `[PR]`. */
const CODE_SEPARATOR_PATTERN = /[*\]]/;

/** Matches a word with digits that can start a name: `5th`, `4imprint`, `parts4cars`. */
const NUMBERED_NAME_PATTERN = /^(?:\d{1,3}(?:st|nd|rd|th)|[a-z]*\d[a-z]{4,}|[a-z]{4,}\d[a-z]+)$/;

/** A purpose is dropped only before a name of this many words: `RENT OAK HOMES`, not `RENT FLAT`. */
const MIN_WORD_COUNT_AFTER_PURPOSE = 2;

/** Matches the separator after a field label: `: ` in `Naam: Acme`, `/` in `/NAME/Acme`. */
const LABEL_SEPARATOR_PATTERN = /[:/]/;

function findLabeledStart({ words, wording }: ScannedDescription): number | undefined {
  return wording.find(
    ({ value, start, end }) =>
      value.includes('nameLabel') &&
      end < words.length &&
      (end - start > 1 || LABEL_SEPARATOR_PATTERN.test(words[end]?.separator ?? '')),
  )?.end;
}

/** Finds `ACME` in `RECEIPT REF MARCH PAY FROM ACME`. */
function findStartAfterMemo({ wording }: ScannedDescription): number | undefined {
  return wording.some(({ value }) => value.includes('leadingMemo'))
    ? wording.filter(({ value }) => value.includes('memoEnd')).pop()?.end
    : undefined;
}

/** Tells the month in `12 MAY ACME` and `SALARY MAY ACME` from the name in `MAY FLOWER CAFE`. */
function isMonthOfDate(scan: ScannedDescription, index: number): boolean {
  const { words } = scan;
  return (
    findWordingFrom(scan, index, ['month']) !== undefined &&
    (index === words.length - 1 ||
      isFieldStart(words, index + 1) ||
      isReference(words[index - 1]) ||
      isReference(words[index + 1]) ||
      findWordingFrom(scan, index + 1, ['salary', 'purpose']) !== undefined ||
      findWordingUntil(scan, index, ['salary', 'purpose']) !== undefined)
  );
}

/** A code is a processor's prefix, or one letter in a field of its own: `TST*ACME`, `D/ACME`. */
function isCode({ words }: ScannedDescription, index: number): boolean {
  const key = words[index]?.key ?? '';
  const nextWord = words[index + 1];
  if (!nextWord) {
    return false;
  }
  if (key.length === 1) {
    return isFieldStart(words, index + 1) || isReference(nextWord);
  }
  return (
    key.length <= MAX_PROCESSOR_CODE_LENGTH &&
    CODE_SEPARATOR_PATTERN.test(nextWord.separator) &&
    !isReference(nextWord)
  );
}

function isLeadingReference(scan: ScannedDescription, index: number): boolean {
  const word = scan.words[index];
  return (
    isReference(word) &&
    (!NUMBERED_NAME_PATTERN.test(word?.key ?? '') || isMonthOfDate(scan, index + 1))
  );
}

function isQualifier(scan: ScannedDescription, index: number): boolean {
  return (
    findWordingFrom(scan, index, ['qualifier']) !== undefined &&
    (index === scan.words.length - 1 ||
      findWordingFrom(scan, index + 1, BOILERPLATE_ROLES) !== undefined)
  );
}

function isLegalFormOfProcessor(scan: ScannedDescription, index: number): boolean {
  return (
    findWordingFrom(scan, index, ['legalForm']) !== undefined &&
    findWordingUntil(scan, index, ['processor']) !== undefined &&
    !isFieldStart(scan.words, index)
  );
}

/** Only a purpose that is also a keyword is dropped: `RENT`, but not `BILL` in `BILL CUSTOMER`. */
function isLeadingPurpose(scan: ScannedDescription, index: number): boolean {
  const nextIndex = index + 1;
  const longestKeyword = scan.keywords.filter(({ start }) => start === index).pop();
  if (longestKeyword?.end !== nextIndex || !findWordingFrom(scan, index, ['purpose'])) {
    return false;
  }
  return (
    findWordingFrom(scan, nextIndex, ['payment']) !== undefined ||
    findNameEnd(scan, nextIndex) - nextIndex >= MIN_WORD_COUNT_AFTER_PURPOSE
  );
}

/** Whether the word is `LYON` in `PAIEMENT PSC 1203 LYON ACME`. */
function isLeadingCity(scan: ScannedDescription, index: number): boolean {
  return (
    findWordingUntil(scan, index - 1, ['cityPrefix']) !== undefined &&
    findWordingFrom(scan, index, ['city'])?.end === index + 1
  );
}

/** Whether the only text after a processor is its own address: `AFTERPAY MELBOURNE AUS`. */
function isProcessorAddress(scan: ScannedDescription, index: number): boolean {
  return (
    findWordingUntil(scan, index, ['processor']) !== undefined &&
    findWordingFrom(scan, index, ['city'])?.end === findNameEnd(scan, index) &&
    !CODE_SEPARATOR_PATTERN.test(scan.words[index]?.separator ?? '')
  );
}

const SKIPPED_WORD_PREDICATES = [
  isLeadingReference,
  isCode,
  isMonthOfDate,
  isQualifier,
  isLegalFormOfProcessor,
  isLeadingPurpose,
  isLeadingCity,
];

/** Returns the index after the boilerplate at `index`, or `index` when the name starts there. */
function skipBoilerplate(scan: ScannedDescription, index: number): number {
  const roles = index === 0 ? BOILERPLATE_ROLES : CONTINUATION_ROLES;
  const boilerplateEnd = findWordingFrom(scan, index, roles)?.end ?? index;
  const isMerchantStart = scan.merchants.some(
    ({ start, end, value }) =>
      start === index && end > boilerplateEnd && (value.isLocal || value.scope !== 'whole'),
  );
  if (isMerchantStart) {
    return index;
  }
  if (boilerplateEnd > index) {
    return boilerplateEnd;
  }
  return SKIPPED_WORD_PREDICATES.some((isSkipped) => isSkipped(scan, index)) ? index + 1 : index;
}

/** Returns the index of the merchant's first word, or null when every word is boilerplate. */
export function findNameStart(scan: ScannedDescription): number | null {
  let index = findLabeledStart(scan) ?? findStartAfterMemo(scan) ?? 0;
  while (index < scan.words.length) {
    const nextIndex = skipBoilerplate(scan, index);
    if (nextIndex === index) {
      return isProcessorAddress(scan, index) ? null : index;
    }
    index = nextIndex;
  }
  return null;
}
