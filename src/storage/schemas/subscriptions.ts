import { z } from 'zod';
import type { Subscription, SubscriptionDecision } from '@/types/subscriptions';
import { currencySchema, dateSchema, decimalSchema, idSchema } from './primitives';

const cadenceSchema = z.enum(['weekly', 'monthly', 'yearly']);

export const subscriptionSchema: z.ZodType<Subscription> = z.strictObject({
  id: idSchema,
  accountId: idSchema,
  merchant: z.string(),
  categoryId: idSchema,
  currency: currencySchema,
  isBill: z.boolean(),
  cadence: cadenceSchema,
  typicalAmount: decimalSchema,
  priceIncrease: z.strictObject({ date: dateSchema, previousAmount: decimalSchema }).nullable(),
  transactionIds: z.array(z.string()),
  firstDate: dateSchema,
  lastDate: dateSchema,
  nextExpected: dateSchema,
  status: z.enum(['detected', 'confirmed', 'dismissed', 'cancelled']),
  hasLapsed: z.boolean(),
  cancelledOn: dateSchema.nullable(),
  unusedHint: z.boolean(),
  isDetected: z.boolean(),
  decisionId: idSchema.nullable(),
});

export const subscriptionDecisionSchema: z.ZodType<SubscriptionDecision> = z.strictObject({
  id: idSchema,
  transactionIds: z.array(z.string()),
  accountId: idSchema,
  merchant: z.string(),
  cadence: cadenceSchema,
  amount: decimalSchema,
  isUsed: z.boolean().nullable(),
  isDismissed: z.boolean(),
  isMarkedRecurring: z.boolean(),
  cancelledOn: dateSchema.nullable(),
  activeAsOf: dateSchema.nullable(),
});
