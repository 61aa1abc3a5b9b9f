import type { Concept, Query } from './query';

export interface Frequency {
  concept: Concept;
  /** Follows an amount: `£20.00 a week`. */
  phrase: string;
  dayCount: number;
  countPerYear: number;
}

const FREQUENCIES: readonly Frequency[] = [
  { concept: 'perDay', phrase: 'a day', dayCount: 1, countPerYear: 365 },
  { concept: 'perWeek', phrase: 'a week', dayCount: 7, countPerYear: 52 },
  { concept: 'perFortnight', phrase: 'a fortnight', dayCount: 14, countPerYear: 26 },
  { concept: 'perMonth', phrase: 'a month', dayCount: 30, countPerYear: 12 },
  { concept: 'perYear', phrase: 'a year', dayCount: 365, countPerYear: 1 },
];

export function findFrequency({ concepts }: Query): Frequency | undefined {
  return FREQUENCIES.find(({ concept }) => concepts.has(concept));
}
