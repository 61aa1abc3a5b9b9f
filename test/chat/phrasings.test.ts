import { buildPrompt, selectPromptFacts } from '@/domain/chat/reply/buildPrompt';
import { cleanReply } from '@/domain/chat/reply/cleanReply';
import { findReplyDefect } from '@/domain/chat/reply/verifyReply';
import { answerQuestion } from '@test/support/chatBuilders';
import expected from '../fixtures/scenario/expected.json';
import { loadScenario } from './loadScenario';
import { INFORMAL_PHRASINGS } from './phrasings/informal';
import { SENTENCE_PHRASINGS } from './phrasings/sentences';
import { SPEND_PHRASINGS } from './phrasings/spend';
import { TOPIC_PHRASINGS } from './phrasings/topics';
import { formatPence } from './scenarioOracle';

const PHRASINGS = {
  ...SPEND_PHRASINGS,
  ...TOPIC_PHRASINGS,
  ...INFORMAL_PHRASINGS,
  ...SENTENCE_PHRASINGS,
};

const ALL_QUESTIONS = Object.values(PHRASINGS)
  .flat()
  .map(([question]) => question);

let snapshot;

beforeAll(async () => {
  snapshot = await loadScenario();
});

describe.each(Object.entries(PHRASINGS))('%s', (_groupName, phrasings) => {
  it.each(phrasings)('answers "%s"', (question, expectedPence) => {
    expect(answerQuestion(snapshot, question).headlineText).toContain(formatPence(expectedPence));
  });
});

it.each(expected.questions)('answers "$question"', ({ question, expectedAmount }) => {
  expect(answerQuestion(snapshot, question).headlineText).toContain(
    formatPence(expectedAmount * 100),
  );
});

it('answers a complete question alike whatever was asked before it', () => {
  const earlierQuestions = ['biggest Tesco payment in March'];

  const changedQuestions = ALL_QUESTIONS.filter(
    (question) =>
      answerQuestion(snapshot, question, { earlierQuestions }).headlineText !==
      answerQuestion(snapshot, question).headlineText,
  );

  expect(changedQuestions).toEqual([]);
});

it('accepts every fact sentence as a reply, after the leading one', () => {
  const rejections = ALL_QUESTIONS.flatMap((question) => {
    const { sentences, verdict, skipsModel } = answerQuestion(snapshot, question);
    const facts = skipsModel ? [] : selectPromptFacts(sentences);
    return facts
      .map((fact) => [
        fact,
        findReplyDefect(cleanReply(`${facts[0]} ${fact}`), { question, facts, verdict }),
      ])
      .filter(([, defect]) => defect);
  });

  expect(rejections).toEqual([]);
});

it('keeps every prompt within 1,500 characters', () => {
  const lengths = ALL_QUESTIONS.map(
    (question) => buildPrompt(question, answerQuestion(snapshot, question)).length,
  );

  expect(Math.max(...lengths)).toBeLessThanOrEqual(1500);
});
