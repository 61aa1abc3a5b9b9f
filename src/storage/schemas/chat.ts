import { z } from 'zod';
import type { AnswerFacts, ChatMessage, ChatThread, FigureLink } from '@/types/chat';
import { dateSchema, dateTimeSchema, idSchema } from './primitives';

const figureLinkSchema: z.ZodType<FigureLink> = z.discriminatedUnion('screen', [
  z.strictObject({
    screen: z.enum([
      'safe-to-spend',
      'subscriptions',
      'insights',
      'net-worth',
      'exchange-rates',
      'accounts',
    ]),
  }),
  z.strictObject({ screen: z.literal('subscription'), id: idSchema }),
  z.strictObject({
    screen: z.literal('transactions'),
    filter: z.record(z.string(), z.string().optional()),
  }),
]);

const answerFactsSchema: z.ZodType<AnswerFacts> = z.strictObject({
  headline: z
    .strictObject({
      title: z.string(),
      detail: z.string(),
      tone: z.enum(['primary', 'success', 'warning', 'error', 'neutral']),
    })
    .nullable(),
  chart: z
    .strictObject({
      kind: z.enum(['months', 'ranking']),
      bars: z
        .array(
          z.strictObject({
            label: z.string(),
            value: z.string(),
            ratio: z.number().min(0).max(1),
            isHighlighted: z.boolean(),
          }),
        )
        .min(1),
    })
    .nullable(),
  figures: z.array(
    z.strictObject({
      label: z.string(),
      value: z.string(),
      isTotal: z.boolean().optional(),
      link: figureLinkSchema.optional(),
    }),
  ),
  caveats: z.array(z.string()),
  action: z.enum(['import', 'add-net-worth']).nullable(),
  asOfDate: dateSchema.nullable(),
});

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
  facts: answerFactsSchema.nullable(),
  createdAt: dateTimeSchema,
});
