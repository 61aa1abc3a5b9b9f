import { z } from 'zod';
import { BUILT_IN_CATEGORIES } from '@/constants/categories';
import type { Snapshot } from '@/types/store';
import { accountSchema, statementSchema } from './schemas/accounts';
import { salarySchema, transferDecisionSchema } from './schemas/cashFlow';
import {
  categorySchema,
  merchantAliasSchema,
  modelCategorySchema,
  ruleSchema,
} from './schemas/categories';
import { chatMessageSchema, chatThreadSchema } from './schemas/chat';
import { assetItemSchema, fxRateSchema, valuePointSchema } from './schemas/netWorth';
import { savedLayoutSchema } from './schemas/savedLayouts';
import { settingsSchema } from './schemas/settings';
import { subscriptionDecisionSchema, subscriptionSchema } from './schemas/subscriptions';

/** The version of the stored and backed-up data. Any change to a schema needs a migration. */
export const FORMAT_VERSION = 1;

/** The tables that are stored as one file each. */
export type Tables = Omit<Snapshot, 'transactionsByMonth'>;

export const tablesSchema = z.strictObject({
  settings: settingsSchema,
  accounts: z.array(accountSchema),
  statements: z.array(statementSchema),
  savedLayouts: z.array(savedLayoutSchema),
  categories: z.array(categorySchema),
  rules: z.array(ruleSchema),
  merchantAliases: z.array(merchantAliasSchema),
  modelCategories: z.array(modelCategorySchema),
  transferDecisions: z.array(transferDecisionSchema),
  salary: salarySchema.nullable(),
  subscriptions: z.array(subscriptionSchema),
  subscriptionDecisions: z.array(subscriptionDecisionSchema),
  dismissedInsightIds: z.array(z.string()),
  assetItems: z.array(assetItemSchema),
  valuePoints: z.array(valuePointSchema),
  fxRates: z.array(fxRateSchema),
  chatThreads: z.array(chatThreadSchema),
  chatMessages: z.array(chatMessageSchema),
}) satisfies z.ZodType<Tables>;

export const TABLE_NAMES: readonly (keyof Tables)[] = tablesSchema.keyof().options;

export const INITIAL_SNAPSHOT: Snapshot = {
  settings: {
    homeCurrency: 'USD',
    paydayDay: null,
    bufferAmount: '0.00',
    onboarded: false,
    modelAvailable: false,
    appearance: 'system',
  },
  accounts: [],
  statements: [],
  savedLayouts: [],
  transactionsByMonth: {},
  categories: BUILT_IN_CATEGORIES,
  rules: [],
  merchantAliases: [],
  modelCategories: [],
  transferDecisions: [],
  salary: null,
  subscriptions: [],
  subscriptionDecisions: [],
  dismissedInsightIds: [],
  assetItems: [],
  valuePoints: [],
  fxRates: [],
  chatThreads: [],
  chatMessages: [],
};

/**
 * Throws when a record that is in `next` but not in `previous` fails its schema, so a commit
 * cannot write a table that the next launch would refuse to open.
 */
export function validateChangedRecords(previous: Tables, next: Tables): void {
  for (const name of TABLE_NAMES.filter((tableName) => next[tableName] !== previous[tableName])) {
    const previousTable: unknown = previous[name];
    const nextTable: unknown = next[name];
    if (Array.isArray(previousTable) && Array.isArray(nextTable)) {
      const previousRecords = new Set(previousTable);
      tablesSchema.shape[name].parse(nextTable.filter((record) => !previousRecords.has(record)));
    } else {
      tablesSchema.shape[name].parse(nextTable);
    }
  }
}
