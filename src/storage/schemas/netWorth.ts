import { z } from 'zod';
import type { AssetItem, FxRate, ValuePoint } from '@/types/netWorth';
import { currencySchema, dateSchema, dateTimeSchema, decimalSchema, idSchema } from './primitives';

export const assetItemSchema: z.ZodType<AssetItem> = z.strictObject({
  id: idSchema,
  name: z.string(),
  kind: z.enum(['cash_account', 'property', 'pension', 'investment', 'debt', 'other']),
  currency: currencySchema,
  isDebt: z.boolean(),
  linkedAccountId: idSchema.nullable(),
  updatedAt: dateTimeSchema,
});

export const valuePointSchema: z.ZodType<ValuePoint> = z.strictObject({
  id: idSchema,
  itemId: idSchema,
  date: dateSchema,
  value: decimalSchema,
});

export const fxRateSchema: z.ZodType<FxRate> = z.strictObject({
  currency: currencySchema,
  baseCurrency: currencySchema,
  perHome: decimalSchema.refine((rate) => Number(rate) > 0),
  asOf: dateSchema,
});
