import type { ComputedAnswer } from '../facts/computedAnswer';

function buildFixedAnswer(message: string): ComputedAnswer {
  return { headline: null, sentences: [message], figures: [], skipsModel: true };
}

export const NO_DATA_ANSWER: ComputedAnswer = {
  ...buildFixedAnswer('I have nothing to go on yet. Import a statement, then ask me again.'),
  action: 'import',
};

export const ADVICE_ANSWER = buildFixedAnswer(
  "I can't give investment, tax or credit advice. A regulated adviser can. " +
    'What I can do is show what you spend, what you save and what is safe to spend.',
);

export const GREETING_ANSWER = buildFixedAnswer(
  'Happy to help. Ask what you spent, whether you can afford something, or how your subscriptions, savings and net worth are doing.',
);
