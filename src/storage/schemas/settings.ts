import { z } from 'zod';
import type { Settings } from '@/types/settings';
import { currencySchema, decimalSchema } from './primitives';

export const settingsSchema: z.ZodType<Settings> = z.strictObject({
  homeCurrency: currencySchema,
  paydayDay: z.int().min(1).max(31).nullable(),
  bufferAmount: decimalSchema,
  onboarded: z.boolean(),
  modelAvailable: z.boolean(),
  appearance: z.enum(['system', 'light', 'dark']),
});
