import { z } from 'zod';
import type { Transaction } from '@/types/transactions';
import { currencySchema, dateSchema, decimalSchema, idSchema } from './primitives';

const categoryAssignmentSchema = z.strictObject({
  categoryId: idSchema,
  categorySource: z.enum(['user', 'rule', 'keyword', 'model', 'default', 'transfer', 'salary']),
});

export const transactionSchema: z.ZodType<Transaction> = categoryAssignmentSchema.extend({
  id: idSchema,
  accountId: idSchema,
  statementIds: z.array(idSchema),
  date: dateSchema,
  description: z.string(),
  payee: z.string().optional(),
  typeLabel: z.string().optional(),
  merchant: z.string(),
  amount: decimalSchema,
  currency: currencySchema,
  excluded: z.boolean(),
  note: z.string(),
  hash: z.string(),
  baseCategory: categoryAssignmentSchema.optional(),
  transferCounterpart: z
    .strictObject({ id: idSchema, date: dateSchema, accountId: idSchema })
    .optional(),
  pdfRow: z
    .strictObject({ date: dateSchema, description: z.string(), hash: z.string() })
    .optional(),
});
