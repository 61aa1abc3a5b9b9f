import { z } from 'zod';
import type { ColumnMapping } from '@/types/columnMapping';
import type { SavedLayout } from '@/types/parsedStatement';

const columnIndexSchema = z.int().nonnegative();

export const columnMappingSchema: z.ZodType<ColumnMapping> = z.strictObject({
  dateIndex: columnIndexSchema,
  descriptionIndexes: z.array(columnIndexSchema),
  amountIndex: columnIndexSchema.optional(),
  debitIndex: columnIndexSchema.optional(),
  creditIndex: columnIndexSchema.optional(),
  balanceIndex: columnIndexSchema.optional(),
  indicatorIndex: columnIndexSchema.optional(),
  feeIndex: columnIndexSchema.optional(),
  statusIndex: columnIndexSchema.optional(),
  currencyIndex: columnIndexSchema.optional(),
  accountIndex: columnIndexSchema.optional(),
  payeeIndex: columnIndexSchema.optional(),
  payerIndex: columnIndexSchema.optional(),
});

export const savedLayoutSchema: z.ZodType<SavedLayout> = z.strictObject({
  layoutKey: z.string(),
  overrides: z.strictObject({
    columnMapping: columnMappingSchema.optional(),
    dateOrder: z.enum(['day-first', 'month-first']).optional(),
    flipSigns: z.boolean().optional(),
  }),
});
