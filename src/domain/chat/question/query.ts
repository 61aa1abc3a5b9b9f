import type concepts from '@/data/chat/concepts.json';
import type { DeviceLocale } from '@/types/locale';
import type { CurrencyCode, DateRange, IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import type { Decimal } from '@/utils/money';

export interface ChatInputs {
  snapshot: Snapshot;
  today: IsoDate;
  locale: DeviceLocale;
}

/** A meaning that a question can express in many words. */
export type Concept = keyof typeof concepts;

/** Narrows the transactions that a question is about. */
export type Subject = { name: string } & (
  | { kind: 'category'; categoryIds: string[] }
  | { kind: 'merchant'; merchants: string[] }
  /** Merchants of one type that has no category of its own, such as coffee shops. */
  | { kind: 'group'; merchants: string[] }
  /** Words that name nothing known. They are searched for in descriptions and notes. */
  | { kind: 'text' }
  | { kind: 'subscriptions' }
  | { kind: 'account'; accountIds: string[] }
  /** Tests a row's unsigned amount in the home currency. */
  | { kind: 'size'; isMatch: (magnitude: number) => boolean }
  /** Monday is 0. */
  | { kind: 'weekday'; weekdayIndexes: number[] }
);

/** What a question says, before any figure is computed. */
export interface Query {
  concepts: ReadonlySet<Concept>;
  subjects: Subject[];
  excludedSubjects: Subject[];
  periods: DateRange[];
  /** True when the only period follows `than` or `compared to`. */
  isPeriodBaseline: boolean;
  /** A price, or the length of a list in `top 3`. */
  amount: { value: Decimal; currency: CurrencyCode; isMoney: boolean } | null;
  /** Unknown words that are not part of any subject. */
  ignoredWords: string[];
}

export interface SubjectMatch {
  start: number;
  length: number;
  subject: Subject;
}

export function hasConcept(query: Pick<Query, 'concepts'>, ...candidates: Concept[]): boolean {
  return candidates.some((concept) => query.concepts.has(concept));
}

/** Whether `subject` says what the money was for, instead of its account, size or day. */
export function isPurpose({ kind }: Subject): boolean {
  return kind !== 'account' && kind !== 'size' && kind !== 'weekday';
}

/** Subjects in one dimension are alternatives, and those in different ones narrow each other. */
export function getSubjectDimension(subject: Subject): string {
  return isPurpose(subject) ? 'purpose' : subject.kind;
}

export function listAccountIds(subjects: readonly Subject[]): string[] {
  return subjects.flatMap((subject) => (subject.kind === 'account' ? subject.accountIds : []));
}
