import { recomputePatterns } from '@/domain/patterns/recomputePatterns';
import { listTransactions } from '@/domain/transactions/partitions';
import { importWithDefaults } from '@dev/importWithDefaults';
import {
  buildAccount,
  buildSnapshot,
  buildStatement,
  buildTransaction,
} from '@test/support/builders';
import { createTestContext } from '@test/support/createTestContext';
import { buildCsvFile } from '@test/support/statementFiles';
import { deleteAccount, deleteStatement, updateAccount } from './accounts';
import { dismissSubscription } from './subscriptions';

const CARD_DETAILS = { name: 'Card', type: 'credit_card', currency: 'GBP' };

const LINKED_ITEM = {
  id: 'item',
  name: 'Card',
  kind: 'debt',
  currency: 'GBP',
  isDebt: true,
  linkedAccountId: 'card',
  updatedAt: '2026-12-01T09:00:00.000Z',
};

const SUBSCRIPTION_DECISION = {
  id: 'decision',
  transactionIds: ['charge'],
  accountId: 'card',
  merchant: 'Tesco',
  cadence: 'monthly',
  amount: '10.00',
  isUsed: null,
  isDismissed: true,
  isMarkedRecurring: false,
  cancelledOn: null,
  activeAsOf: null,
};

/** A current account that repays a card, which has a linked item and the user's decisions. */
async function createCardContext() {
  const cardFields = { accountId: 'card', statementIds: ['card-statement'] };
  const snapshot = buildSnapshot({
    accounts: [buildAccount(), buildAccount({ id: 'card', ...CARD_DETAILS })],
    statements: [buildStatement(), buildStatement({ id: 'card-statement', accountId: 'card' })],
    transactions: [
      buildTransaction({ id: 'outflow', amount: '-200.00', categoryId: 'debt-repayments' }),
      buildTransaction({ ...cardFields, id: 'inflow', amount: '200.00', categoryId: 'transfers' }),
      buildTransaction({ ...cardFields, id: 'charge' }),
      buildTransaction({
        ...cardFields,
        id: 'credit',
        merchant: 'Zzyzx',
        amount: '5.00',
        categoryId: 'uncategorized',
        categorySource: 'default',
      }),
    ],
    transferDecisions: [{ outflowId: 'outflow', inflowId: 'inflow', isTransfer: true }],
    subscriptionDecisions: [SUBSCRIPTION_DECISION],
    assetItems: [LINKED_ITEM],
  });
  return createTestContext({ snapshot: await recomputePatterns(snapshot) });
}

async function runService(service, input) {
  const context = await createCardContext();
  await service(context, input);
  const snapshot = context.store.getSnapshot();
  return { ...snapshot, transactions: listTransactions(snapshot.transactionsByMonth) };
}

function updateCard(changes) {
  return runService(updateAccount, { accountId: 'card', details: { ...CARD_DETAILS, ...changes } });
}

describe('deleteStatement', () => {
  it('turns a paired card repayment back into a debt repayment', async () => {
    const { transactions } = await runService(deleteStatement, 'card-statement');

    expect(transactions).toMatchObject([{ id: 'outflow', categoryId: 'debt-repayments' }]);
  });

  it('drops the transfer decisions of the deleted rows', async () => {
    expect((await runService(deleteStatement, 'card-statement')).transferDecisions).toEqual([]);
  });

  it('keeps a subscription decision, without the deleted charges', async () => {
    const { subscriptionDecisions } = await runService(deleteStatement, 'card-statement');

    expect(subscriptionDecisions).toEqual([{ ...SUBSCRIPTION_DECISION, transactionIds: [] }]);
  });

  it('applies a subscription decision again when the statement is imported again', async () => {
    const lines = ['09', '10', '11'].map((month) => `2026-${month}-24,NETFLIX.COM,-12.99`);
    const file = buildCsvFile('Date,Description,Amount', ...lines);
    const context = await createTestContext();
    await importWithDefaults(context, file);
    const { statements, subscriptions } = context.store.getSnapshot();
    await dismissSubscription(context, subscriptions[0].id);

    await deleteStatement(context, statements[0].id);
    await importWithDefaults(context, file);

    expect(context.store.getSnapshot().subscriptions).toMatchObject([{ status: 'dismissed' }]);
  });
});

describe('deleteAccount', () => {
  it('leaves no reference to the account, its statement or its rows', async () => {
    const { categories: _categories, ...tables } = await runService(deleteAccount, 'card');

    expect(JSON.stringify(tables)).not.toMatch(/"(card|card-statement|inflow|charge|credit)"/);
  });

  it('keeps the linked net worth item', async () => {
    expect((await runService(deleteAccount, 'card')).assetItems).toHaveLength(1);
  });
});

describe('updateAccount', () => {
  it("relabels the currency of the account's rows only", async () => {
    const { transactions } = await updateCard({ currency: 'EUR' });

    expect(transactions.map(({ currency }) => currency)).toEqual(['GBP', 'EUR', 'EUR', 'EUR']);
  });

  it('gives the linked item the new currency', async () => {
    expect((await updateCard({ currency: 'EUR' })).assetItems[0].currency).toBe('EUR');
  });

  it('makes an unmatched inflow income when a card becomes a current account', async () => {
    const { transactions } = await updateCard({ type: 'current' });

    expect(transactions.find(({ id }) => id === 'credit').categoryId).toBe('other-income');
  });
});
