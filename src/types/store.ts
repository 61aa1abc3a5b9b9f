import type { Account, Statement } from './accounts';
import type { Salary, TransferDecision } from './cashFlow';
import type { Category, MerchantAlias, ModelCategory, Rule } from './categories';
import type { ChatMessage, ChatThread } from './chat';
import type { AssetItem, FxRate, ValuePoint } from './netWorth';
import type { SavedLayout } from './parsedStatement';
import type { Settings } from './settings';
import type { Subscription, SubscriptionDecision } from './subscriptions';
import type { TransactionsByMonth } from './transactions';

/** All stored data. Immutable: a table or partition keeps its identity until its contents change. */
export interface Snapshot {
  readonly settings: Settings;
  readonly accounts: readonly Account[];
  readonly statements: readonly Statement[];
  readonly savedLayouts: readonly SavedLayout[];
  readonly transactionsByMonth: TransactionsByMonth;
  readonly categories: readonly Category[];
  readonly rules: readonly Rule[];
  readonly merchantAliases: readonly MerchantAlias[];
  readonly modelCategories: readonly ModelCategory[];
  readonly transferDecisions: readonly TransferDecision[];
  readonly salary: Salary | null;
  readonly subscriptions: readonly Subscription[];
  readonly subscriptionDecisions: readonly SubscriptionDecision[];
  readonly dismissedInsightIds: readonly string[];
  readonly assetItems: readonly AssetItem[];
  readonly valuePoints: readonly ValuePoint[];
  readonly fxRates: readonly FxRate[];
  readonly chatThreads: readonly ChatThread[];
  readonly chatMessages: readonly ChatMessage[];
}

/** Receives the latest snapshot and returns the tables to replace. */
export type SnapshotUpdate = (snapshot: Snapshot) => Partial<Snapshot> | Promise<Partial<Snapshot>>;

export interface Store {
  getSnapshot: () => Snapshot;
  subscribe: (listener: () => void) => () => void;
  /** Writes all of the changed tables or none. Commits run one at a time, in call order. */
  commit: (update: SnapshotUpdate) => Promise<void>;
  /** Deletes all data and closes this store, so work still in flight can commit nothing. */
  erase: () => Promise<void>;
}
