import dateWords from '@/data/statements/dateWords.json';
import { createPhraseLookup } from './wording';
import { normalizePhrase } from './words';

type DatePart = keyof typeof dateWords.partLabels;

/** Matches a day of the month: `7`, `07`, `31`. */
const DAY_PATTERN = /^(?:0?[1-9]|[12]\d|3[01])$/;

/** Matches a year of four digits: `2026`. */
const YEAR_PATTERN = /^(?:19|20)\d\d$/;

const lookUpPartLabel = createPhraseLookup(dateWords.partLabels);

/** Returns the part of a date that a column holds when its whole `label` names one: `Month`. */
export function findDatePart(label: string): DatePart | null {
  return lookUpPartLabel(normalizePhrase(label));
}

export function isDayText(text: string): boolean {
  return DAY_PATTERN.test(text);
}

export function isYearText(text: string): boolean {
  return YEAR_PATTERN.test(text);
}
