import { z } from 'zod';
import type { ChatMessage, ChatThread } from '@/types/chat';
import { dateTimeSchema, idSchema } from './primitives';

export const chatThreadSchema: z.ZodType<ChatThread> = z.strictObject({
  id: idSchema,
  createdAt: dateTimeSchema,
  archived: z.boolean(),
});

export const chatMessageSchema: z.ZodType<ChatMessage> = z.strictObject({
  id: idSchema,
  threadId: idSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  factsJson: z.string().nullable(),
  createdAt: dateTimeSchema,
});
