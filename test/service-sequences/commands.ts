import { REQUIRED_CATEGORY_IDS } from '@/constants/categories';
import { groupTransfersByStatus } from '@/domain/cash-flow/transfers/transferReview';
import { listTransactions } from '@/domain/transactions/partitions';
import { deleteAccount, deleteStatement, updateAccount } from '@/services/accounts';
import { deleteCategory, saveCategory } from '@/services/categories';
import { askQuestion } from '@/services/chat';
import { saveExchangeRate } from '@/services/exchangeRates';
import { addManualTransaction } from '@/services/manualTransactions';
import { addAccountItems, deleteItem, saveItemValue } from '@/services/netWorth';
import { deleteRule, saveRule } from '@/services/rules';
import { updateSettings } from '@/services/settings';
import {
  cancelSubscription,
  dismissSubscription,
  markRecurring,
  restoreSubscription,
} from '@/services/subscriptions';
import {
  deleteTransaction,
  editTransaction,
  renameMerchant,
  restoreTransaction,
} from '@/services/transactions';
import { decideTransfer } from '@/services/transfers';
import { importWithDefaults } from '@dev/importWithDefaults';
import { TODAY } from '@test/support/builders';

const CURRENCIES = ['GBP', 'EUR', 'JPY'];

/** Skips the step, because the snapshot has no record that the command applies to. */
export class NoTargetError extends Error {}

/** Rows in a transfer or in both formats hold the most references, so they are picked more often. */
function pickRow({ snapshot, pick }) {
  const predicate = pick([(row) => row, (row) => row.transferCounterpart, (row) => row.pdfRow]);
  const rows = listTransactions(snapshot.transactionsByMonth);
  return pick(rows.some(predicate) ? rows.filter(predicate) : rows);
}

function pickDeletableCategory({ snapshot, pick }) {
  return pick(snapshot.categories.filter(({ id }) => !REQUIRED_CATEGORY_IDS.includes(id)));
}

/** Each calls one service. `step` has the `snapshot`, `pick`, the `files` and the `deletedRows`. */
export const COMMANDS = {
  importFile: (context, { files, pick }) => importWithDefaults(context, pick(files)),
  deleteStatement: (context, { snapshot, pick }) =>
    deleteStatement(context, pick(snapshot.statements).id),
  deleteAccount: (context, { snapshot, pick }) =>
    deleteAccount(context, pick(snapshot.accounts).id),
  updateAccount: (context, { snapshot, pick }) => {
    const { id, name } = pick(snapshot.accounts);
    const type = pick(['current', 'savings', 'credit_card', 'loan']);
    const details = { name, type, currency: pick(CURRENCIES) };
    return updateAccount(context, { accountId: id, details });
  },

  editRow: (context, step) => {
    const categoryId = step.pick(step.snapshot.categories).id;
    const changes = step.pick([{ categoryId }, { excluded: true }, { merchant: 'Corner shop' }]);
    return editTransaction(context, { key: pickRow(step), changes });
  },
  renameMerchant: (context, step) =>
    renameMerchant(context, {
      merchant: pickRow(step).merchant,
      alias: step.pick(['Corner shop', 'Tesco']),
    }),
  deleteRow: (context, step) => {
    const row = pickRow(step);
    step.deletedRows.push(row);
    return deleteTransaction(context, row);
  },
  undoRowDeletion: (context, { deletedRows, pick }) =>
    restoreTransaction(context, pick(deletedRows.splice(-1))),
  addManualRow: (context, { snapshot, pick }) =>
    addManualTransaction(context, {
      accountId: pick([null, ...snapshot.accounts.map(({ id }) => id)]),
      categoryId: pick([null, pick(snapshot.categories).id]),
      date: pick(['2026-10-11', TODAY]),
      merchant: 'Corner shop',
      amount: pick(['-300.00', '300.00']),
      note: '',
    }),

  saveRule: (context, step) =>
    saveRule(context, {
      patternText: pickRow(step).merchant,
      categoryId: step.pick(step.snapshot.categories).id,
    }),
  deleteRule: (context, { snapshot, pick }) => deleteRule(context, pick(snapshot.rules).id),
  changeCategoryKind: (context, step) =>
    saveCategory(context, {
      ...pickDeletableCategory(step),
      kind: step.pick(['expense', 'income', 'transfer']),
    }),
  deleteCategory: (context, step) => deleteCategory(context, pickDeletableCategory(step).id),

  decideTransfer: (context, { snapshot, pick }) => {
    const { outflow, inflow } = pick(Object.values(groupTransfersByStatus(snapshot)).flat());
    const isTransfer = pick([true, false, undefined]);
    return decideTransfer(context, { outflowId: outflow.id, inflowId: inflow.id, isTransfer });
  },
  decideSubscription: (context, { snapshot, pick }) => {
    const saveDecision = pick([cancelSubscription, dismissSubscription, restoreSubscription]);
    return saveDecision(context, pick(snapshot.subscriptions).id);
  },
  markRecurring: (context, step) =>
    markRecurring(context, {
      transactionKey: pickRow(step),
      cadence: step.pick(['monthly', 'yearly', null]),
    }),

  addAccountItem: (context, { snapshot, pick }) =>
    addAccountItems(context, [pick(snapshot.accounts).id]),
  saveItemValue: (context, { snapshot, pick }) =>
    saveItemValue(context, {
      valuePointId: null,
      itemId: pick(snapshot.assetItems).id,
      date: pick(['2026-10-31', TODAY]),
      value: '250.00',
    }),
  deleteItem: (context, { snapshot, pick }) => deleteItem(context, pick(snapshot.assetItems).id),
  changeHomeCurrency: (context, { pick }) =>
    updateSettings(context, { homeCurrency: pick(CURRENCIES), bufferAmount: '0.00' }),
  saveExchangeRate: (context, { snapshot, pick }) => {
    const baseCurrency = snapshot.settings.homeCurrency;
    const currency = pick(CURRENCIES.filter((code) => code !== baseCurrency));
    return saveExchangeRate(context, { currency, baseCurrency, perHome: '0.85', asOf: TODAY });
  },
  askQuestion: (context, { pick }) =>
    askQuestion(context, {
      id: context.generateId(),
      text: pick(['Where did my money go last month?', 'Can I afford £200?', 'Roast me']),
    }),
};
