import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { findCurrentThread, listThreadMessages } from '@/domain/chat/threads';
import { askQuestion, deleteChat, startNewChat, type Question } from '@/services/chat';
import { ModelTimeoutError } from '@/services/generateText';
import { StoreError } from '@/storage/StoreError';
import type { ChatMessage } from '@/types/chat';
import { findRecord } from '@/utils/records';
import { useServiceContext, useServiceMutation, type ServiceMutation } from './useService';
import { useSnapshot, useTable } from './useStore';

/** `failed` also covers a question that the app was closed before answering. */
type UnansweredState = 'thinking' | 'timed-out' | 'failed';

const ASK_MUTATION_KEY = ['askQuestion'];

export function useCurrentThreadId(): string | undefined {
  return findCurrentThread({ chatThreads: useTable('chatThreads') })?.id;
}

export function useThreadMessages(threadId: string | undefined): ChatMessage[] {
  const chatMessages = useTable('chatMessages');
  return useMemo(() => listThreadMessages({ chatMessages }, threadId), [chatMessages, threadId]);
}

/** Reads the mutation cache, so every screen sees a request that another one started. */
export function useUnansweredState(questionId: string | undefined): UnansweredState {
  const attempts = useMutationState({
    filters: { mutationKey: ASK_MUTATION_KEY },
    select: ({ state }) => ({
      id: (state.variables as Question | undefined)?.id,
      isPending: state.status === 'pending',
      hasTimedOut: state.error instanceof ModelTimeoutError,
    }),
  });
  const latestAttempt = attempts.filter(({ id }) => id === questionId).at(-1);
  if (latestAttempt?.isPending) {
    return 'thinking';
  }
  return latestAttempt?.hasTimedOut ? 'timed-out' : 'failed';
}

/** `onUnsaved` receives the text of a question that could not be stored. */
export function useAskQuestion(onUnsaved?: (text: string) => void): {
  ask: (text: string) => void;
  retry: (question: Question) => void;
} {
  const context = useServiceContext();
  const { chatMessages, chatThreads } = useSnapshot();
  // A second tap can arrive before the render that disables its control.
  const hasSubmittedRef = useRef(false);
  const { mutate } = useMutation({
    mutationKey: ASK_MUTATION_KEY,
    mutationFn: (question: Question) => askQuestion(context, question),
    onError: (error, { id, text }) => {
      hasSubmittedRef.current = false;
      if (
        error instanceof StoreError &&
        !findRecord(context.store.getSnapshot().chatMessages, id)
      ) {
        onUnsaved?.(text);
      }
    },
    meta: { rendersError: true },
  });

  useEffect(() => {
    hasSubmittedRef.current = false;
  }, [chatMessages, chatThreads]);

  function submit(question: Question): void {
    if (!hasSubmittedRef.current) {
      hasSubmittedRef.current = true;
      mutate(question);
    }
  }

  return { ask: (text) => submit({ id: context.generateId(), text }), retry: submit };
}

export function useStartNewChat(): ServiceMutation {
  return useServiceMutation(startNewChat);
}

export function useDeleteChat(): ServiceMutation<string> {
  return useServiceMutation(deleteChat);
}
