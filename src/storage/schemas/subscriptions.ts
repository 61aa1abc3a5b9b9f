import { z } from 'zod';
import type { Subscription, SubscriptionDecision } from '@/types/subscriptions';
import { currencySchema, dateSchema, decimalSchema, idSchema } from './primitives';

const statusSchema = z.enum(['detected', 'confirmed', 'dismissed', 'cancelled']);

export const subscriptionSchema: z.ZodType<Subscription> = z.strictObject({
  id: idSchema,
  accountId: idSchema,
  merchant: z.string(),
  categoryId: idSchema,
  currency: currencySchema,
  isBill: z.boolean(),
  cadence: z.enum(['weekly', 'monthly', 'yearly']),
  typicalAmount: decimalSchema,
  lastDate: dateSchema,
  nextExpected: dateSchema,
  status: statusSchema,
  unusedHint: z.boolean(),
});

export const subscriptionDecisionSchema: z.ZodType<SubscriptionDecision> = z.strictObject({
  transactionId: idSchema,
  status: statusSchema,
  unusedHint: z.boolean(),
});
