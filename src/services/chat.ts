import { computeAnswer, toAnswerFacts } from '@/domain/chat/computeAnswer';
import { buildPrompt } from '@/domain/chat/reply/buildPrompt';
import { buildFallbackText, composeAnswerText } from '@/domain/chat/reply/composeAnswerText';
import { findCurrentThread, listThreadMessages } from '@/domain/chat/threads';
import type { ChatMessage } from '@/types/chat';
import type { ServiceContext } from '@/types/dependencies';
import { toIsoDate } from '@/utils/dates';
import { findRecord, getRecord, removeRecord, updateRecord } from '@/utils/records';
import { generateText } from './generateText';

type ChatContext = Pick<
  ServiceContext,
  'store' | 'clock' | 'locale' | 'generateId' | 'languageModel'
>;

/** `id` becomes the ID of the user's message. */
export type Question = Pick<ChatMessage, 'id' | 'text'>;

type Answer = Pick<ChatMessage, 'text' | 'facts'>;

/** Bounds the work of a chain of follow-ups, each of which parses the question before it. */
const MAX_EARLIER_QUESTION_COUNT = 20;

function saveQuestion(
  { store, clock, generateId }: ChatContext,
  { id, text }: Question,
): Promise<void> {
  return store.commit(({ chatThreads, chatMessages }) => {
    if (findRecord(chatMessages, id)) {
      return {};
    }
    const createdAt = clock.getCurrentTime().toISOString();
    const currentThread = findCurrentThread({ chatThreads });
    const thread = currentThread ?? { id: generateId(), createdAt, archived: false };
    return {
      chatThreads: currentThread ? chatThreads : [...chatThreads, thread],
      chatMessages: [
        ...chatMessages,
        { id, threadId: thread.id, role: 'user', text, facts: null, createdAt },
      ],
    };
  });
}

async function generateAnswer(
  { store, clock, locale, languageModel }: ChatContext,
  questionId: string,
): Promise<Answer> {
  const snapshot = store.getSnapshot();
  const question = getRecord(snapshot.chatMessages, questionId);
  const questions = listThreadMessages(snapshot, question.threadId).filter(
    ({ role }) => role === 'user',
  );
  const earlierQuestions = questions
    .slice(0, questions.indexOf(question))
    .slice(-MAX_EARLIER_QUESTION_COUNT)
    .map(({ text }) => text);
  const answer = computeAnswer(question.text, earlierQuestions, {
    snapshot,
    locale,
    today: toIsoDate(clock.getCurrentTime()),
  });
  const text = answer.skipsModel
    ? buildFallbackText(answer)
    : composeAnswerText(
        question.text,
        answer,
        await generateText(languageModel, buildPrompt(question.text, answer)),
      );
  return { text, facts: toAnswerFacts(answer, snapshot) };
}

/** Inserts `answer` after its question, in whichever thread that is. A deleted question gets none. */
function saveAnswer(
  { store, clock, generateId }: ChatContext,
  questionId: string,
  answer: Answer,
): Promise<void> {
  return store.commit(({ chatMessages }) => {
    const question = findRecord(chatMessages, questionId);
    if (!question) {
      return {};
    }
    const createdAt = clock.getCurrentTime().toISOString();
    const reply: ChatMessage = {
      id: generateId(),
      threadId: question.threadId,
      role: 'assistant',
      ...answer,
      createdAt,
    };
    return {
      chatMessages: chatMessages.flatMap((message) =>
        message === question ? [message, reply] : message,
      ),
    };
  });
}

/**
 * Saves `question`, then its answer. When the model fails or times out, this rejects and the
 * question stays unanswered. Calling it again with the same `question` retries.
 */
export async function askQuestion(context: ChatContext, question: Question): Promise<void> {
  await saveQuestion(context, question);
  await saveAnswer(context, question.id, await generateAnswer(context, question.id));
}

/** Archives the current thread. The next question opens a new one. */
export function startNewChat({ store }: Pick<ServiceContext, 'store'>): Promise<void> {
  return store.commit(({ chatThreads }) => {
    const thread = findCurrentThread({ chatThreads });
    return thread ? { chatThreads: updateRecord(chatThreads, thread.id, { archived: true }) } : {};
  });
}

export function deleteChat(
  { store }: Pick<ServiceContext, 'store'>,
  threadId: string,
): Promise<void> {
  return store.commit(({ chatThreads, chatMessages }) => ({
    chatThreads: removeRecord(chatThreads, threadId),
    chatMessages: chatMessages.filter((message) => message.threadId !== threadId),
  }));
}
