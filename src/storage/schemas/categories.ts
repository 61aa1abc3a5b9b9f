import { z } from 'zod';
import type { Category, MerchantAlias, ModelCategory, Rule } from '@/types/categories';
import type { IconName } from '@/types/icons';
import { dateTimeSchema, idSchema } from './primitives';

/** Matches a six-digit hex colour: `#12A26B`. */
const HEX_COLOR_PATTERN = /^#[0-9A-F]{6}$/i;

export const categorySchema: z.ZodType<Category> = z.strictObject({
  id: idSchema,
  name: z.string(),
  kind: z.enum(['expense', 'income', 'transfer']),
  builtIn: z.boolean(),
  icon: z.custom<IconName>((value) => typeof value === 'string'),
  color: z.string().regex(HEX_COLOR_PATTERN),
});

export const ruleSchema: z.ZodType<Rule> = z.strictObject({
  id: idSchema,
  merchantPattern: z.string(),
  categoryId: idSchema,
  createdAt: dateTimeSchema,
  hits: z.int().nonnegative(),
});

export const merchantAliasSchema: z.ZodType<MerchantAlias> = z.strictObject({
  merchant: z.string(),
  alias: z.string(),
});

export const modelCategorySchema: z.ZodType<ModelCategory> = z.strictObject({
  merchant: z.string(),
  categoryId: idSchema.nullable(),
});
