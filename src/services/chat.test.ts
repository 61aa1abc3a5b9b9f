import { tablesSchema } from '@/storage/tables';
import { createFakeLanguageModel } from '@dev/stand-ins/fakeLanguageModel';
import { buildChatSnapshot } from '@test/support/chatBuilders';
import { createTestContext } from '@test/support/createTestContext';
import { askQuestion, deleteChat, startNewChat } from './chat';

const QUESTION = { id: 'question', text: 'Tesco in October' };
const FALLBACK_TEXT = 'You spent £40.00 at Tesco in October 2026, in one payment.';

async function createChatContext(generate) {
  const languageModel = { ...createFakeLanguageModel(), generate: jest.fn(generate) };
  return createTestContext({ snapshot: buildChatSnapshot(), languageModel });
}

function listMessages({ store }) {
  return store.getSnapshot().chatMessages;
}

it("stores the model's own words when they agree with the facts", async () => {
  const context = await createChatContext(async () => 'A quiet one: **£40** at Tesco. That wa');

  await askQuestion(context, QUESTION);

  expect(listMessages(context)[1].text).toBe('A quiet one: £40 at Tesco.');
});

it.each([
  'You spent £41.00 at Tesco.',
  'About fifty pounds.',
  'You spent £40.00 at Pret.',
  "Sorry, I can't help.",
  '',
])('replaces the reply "%s" with the facts', async (reply) => {
  const context = await createChatContext(async () => reply);

  await askQuestion(context, QUESTION);

  expect(listMessages(context)[1].text).toBe(FALLBACK_TEXT);
});

it('does not call the model for a declined question', async () => {
  const context = await createChatContext();

  await askQuestion(context, { id: 'advice', text: 'Which stock should I buy?' });

  expect(context.languageModel.generate).not.toHaveBeenCalled();
});

it('stores a retried question once', async () => {
  const context = await createChatContext(async () => '');
  context.languageModel.generate.mockRejectedValueOnce(new Error('busy'));
  await expect(askQuestion(context, QUESTION)).rejects.toThrow('busy');

  await askQuestion(context, QUESTION);

  expect(listMessages(context).map(({ text }) => text)).toEqual([QUESTION.text, FALLBACK_TEXT]);
});

it('puts a late answer in the thread of its question', async () => {
  const context = await createChatContext(() => startNewChat(context).then(() => ''));

  await askQuestion(context, QUESTION);

  expect(context.store.getSnapshot().chatThreads).toMatchObject([
    { id: listMessages(context)[1].threadId, archived: true },
  ]);
});

it('drops a late answer whose thread was deleted', async () => {
  const context = await createChatContext(() =>
    deleteChat(context, listMessages(context)[0].threadId).then(() => ''),
  );

  await askQuestion(context, QUESTION);

  expect(listMessages(context)).toEqual([]);
});

it('does not read a follow-up against an archived thread', async () => {
  const context = await createChatContext(async () => '');
  await askQuestion(context, QUESTION);
  await startNewChat(context);

  await askQuestion(context, { id: 'follow-up', text: 'and in November?' });

  expect(listMessages(context)[3].facts.headline.title).toBe('£107.45 spent');
});

it('rejects a stored answer that links outside the known screens', async () => {
  const context = await createChatContext(async () => '');
  await askQuestion(context, QUESTION);
  const answer = listMessages(context)[1];
  const figures = [{ label: 'Open', value: '', link: { screen: '/example.com' } }];

  const result = tablesSchema.shape.chatMessages.safeParse([
    { ...answer, facts: { ...answer.facts, figures } },
  ]);

  expect(result.success).toBe(false);
});
