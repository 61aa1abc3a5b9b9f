import type { AnswerChart, AnswerFacts, Figure, Headline } from '@/types/chat';

export type Verdict = 'yes' | 'no' | 'up' | 'down';

/** Everything that code works out for one question. */
export interface ComputedAnswer {
  headline: Headline | null;
  /**
   * The facts as whole sentences, most relevant first, with names marked by `quoteText`. The
   * first two must read as a complete answer, because they replace a rejected reply.
   */
  sentences: string[];
  figures: Figure[];
  chart?: AnswerChart | null;
  caveats?: string[];
  action?: AnswerFacts['action'];
  /** The conclusion that the model's text must not contradict. */
  verdict?: Verdict;
  isRoast?: boolean;
  /** True when there is no figure for the model to phrase, so `sentences` are shown as they are. */
  skipsModel?: boolean;
}
