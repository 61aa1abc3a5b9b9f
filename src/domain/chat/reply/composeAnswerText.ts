import type { ComputedAnswer } from '../facts/computedAnswer';
import { removeQuotes } from '../text/quoting';
import { selectPromptFacts } from './buildPrompt';
import { cleanReply } from './cleanReply';
import { findReplyDefect } from './verifyReply';

const FALLBACK_SENTENCE_COUNT = 2;
const ROAST_SENTENCE_COUNT = 3;

/** Returns the answer's own leading sentences, which need no model. */
export function buildFallbackText({ sentences, isRoast }: ComputedAnswer): string {
  return removeQuotes(
    sentences.slice(0, isRoast ? ROAST_SENTENCE_COUNT : FALLBACK_SENTENCE_COUNT).join(' '),
  );
}

/** Returns the model's `reply` when it passes verification, and the fallback text otherwise. */
export function composeAnswerText(question: string, answer: ComputedAnswer, reply: string): string {
  const text = cleanReply(reply);
  const evidence = {
    question,
    facts: selectPromptFacts(answer.sentences),
    verdict: answer.verdict,
    isRoast: answer.isRoast,
  };
  return findReplyDefect(text, evidence) ? buildFallbackText(answer) : text;
}
