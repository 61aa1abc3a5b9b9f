import { z } from 'zod';
import type { Account, Statement } from '@/types/accounts';
import { currencySchema, dateSchema, dateTimeSchema, decimalSchema, idSchema } from './primitives';

export const accountSchema: z.ZodType<Account> = z.strictObject({
  id: idSchema,
  name: z.string(),
  bankId: z.string().nullable(),
  bankName: z.string().nullable(),
  currency: currencySchema,
  type: z.enum(['current', 'savings', 'credit_card', 'loan']),
  lastFourDigits: z.string().max(4).nullable(),
  layoutKey: z.string().optional(),
  createdAt: dateTimeSchema,
});

export const statementSchema: z.ZodType<Statement> = z.strictObject({
  id: idSchema,
  accountId: idSchema,
  fileName: z.string(),
  format: z.enum(['pdf', 'csv']),
  bankId: z.string().nullable(),
  lastFourDigits: z.string().max(4).optional(),
  layoutKey: z.string().nullable(),
  periodStart: dateSchema,
  periodEnd: dateSchema,
  hasPrintedPeriod: z.boolean(),
  openingBalance: decimalSchema.optional(),
  closingBalance: decimalSchema.nullable(),
  rowCount: z.int().nonnegative(),
  deletedRowHashes: z.array(z.string()),
  importedAt: dateTimeSchema,
});
