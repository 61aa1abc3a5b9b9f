import type { IsoDate, IsoDateTime } from './primitives';
import type { TransactionFilter } from './transactions';

export interface ChatThread {
  id: string;
  createdAt: IsoDateTime;
  /** At most one thread is not archived. */
  archived: boolean;
}

export interface Headline {
  title: string;
  /** Continues `title`, usually with the period: `in November 2026`. */
  detail: string;
  tone: 'primary' | 'success' | 'warning' | 'error' | 'neutral';
}

type LinkedScreen =
  'safe-to-spend' | 'subscriptions' | 'insights' | 'net-worth' | 'exchange-rates' | 'accounts';

export type FigureLink =
  | { screen: LinkedScreen }
  | { screen: 'subscription'; id: string }
  | { screen: 'transactions'; filter: TransactionFilter };

/** One row of the "Based on" drawer. */
export interface Figure {
  label: string;
  value: string;
  isTotal?: boolean;
  link?: FigureLink;
}

export interface ChartBar {
  label: string;
  value: string;
  /** The bar's length relative to the longest bar, from 0 to 1. */
  ratio: number;
  isHighlighted: boolean;
}

export interface AnswerChart {
  kind: 'months' | 'ranking';
  bars: ChartBar[];
}

/** The computed part of an answer. It is stored formatted, so later imports do not change it. */
export interface AnswerFacts {
  headline: Headline | null;
  chart: AnswerChart | null;
  figures: Figure[];
  /** Sentences that say what the figures leave out. */
  caveats: string[];
  /** The step that would let the app answer in full. */
  action: 'import' | 'add-net-worth' | null;
  /** The latest imported date when the answer was computed. */
  asOfDate: IsoDate | null;
}

export interface ChatMessage {
  id: string;
  threadId: string;
  role: 'user' | 'assistant';
  text: string;
  /** Null when `role` is `user`. */
  facts: AnswerFacts | null;
  createdAt: IsoDateTime;
}
