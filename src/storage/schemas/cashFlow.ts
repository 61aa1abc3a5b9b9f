import { z } from 'zod';
import type { Salary, TransferDecision } from '@/types/cashFlow';
import { currencySchema, dateSchema, decimalSchema, idSchema } from './primitives';

export const transferDecisionSchema: z.ZodType<TransferDecision> = z.strictObject({
  outflowId: idSchema,
  inflowId: idSchema,
  isTransfer: z.boolean(),
});

export const salarySchema: z.ZodType<Salary> = z.strictObject({
  payer: z.string(),
  accountId: idSchema,
  currency: currencySchema,
  amount: decimalSchema,
  cadence: z.enum(['weekly', 'fortnightly', 'semimonthly', 'four_weekly', 'monthly']),
  lastDate: dateSchema,
  nextExpected: dateSchema,
  lastRaise: z.strictObject({ date: dateSchema, previousAmount: decimalSchema }).optional(),
});
