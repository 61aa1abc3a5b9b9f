import type { AnswerFacts, ChatMessage, ChatThread } from '@/types/chat';
import type { Snapshot } from '@/types/store';
import { groupByKey } from '@/utils/groupByKey';

type ChatTables = Pick<Snapshot, 'chatThreads' | 'chatMessages'>;

export interface Exchange {
  question: ChatMessage;
  answer: { text: string; facts: AnswerFacts } | null;
}

interface ThreadSummary {
  thread: ChatThread;
  /** The first question. */
  title: string;
  questionCount: number;
}

/** The thread that the Chat tab shows. It is created by its first question. */
export function findCurrentThread({
  chatThreads,
}: Pick<ChatTables, 'chatThreads'>): ChatThread | undefined {
  return chatThreads.find(({ archived }) => !archived);
}

/** Lists a thread's messages, oldest first. */
export function listThreadMessages(
  { chatMessages }: Pick<ChatTables, 'chatMessages'>,
  threadId: string | undefined,
): ChatMessage[] {
  return chatMessages.filter((message) => message.threadId === threadId);
}

/** Lists the archived threads, newest first. */
export function listPastThreads({ chatThreads, chatMessages }: ChatTables): ThreadSummary[] {
  const questionsByThreadId = groupByKey(
    chatMessages.filter(({ role }) => role === 'user'),
    ({ threadId }) => threadId,
  );
  return chatThreads
    .flatMap((thread) => {
      const questions = questionsByThreadId.get(thread.id);
      return thread.archived && questions
        ? { thread, title: questions[0].text, questionCount: questions.length }
        : [];
    })
    .reverse();
}

/** Pairs each question of one thread with the answer that follows it. */
export function listExchanges(messages: readonly ChatMessage[]): Exchange[] {
  return messages.flatMap((question, index) => {
    const next = messages[index + 1];
    return question.role === 'user'
      ? { question, answer: next?.facts ? { text: next.text, facts: next.facts } : null }
      : [];
  });
}
