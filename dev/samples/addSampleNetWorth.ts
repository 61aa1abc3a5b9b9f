import { calculateNetWorth, type ValuedItem } from '@/domain/net-worth/calculateNetWorth';
import { listAccountSuggestions } from '@/domain/net-worth/linkedAccounts';
import { listTransactions } from '@/domain/transactions/partitions';
import { saveExchangeRate } from '@/services/exchangeRates';
import { addAccountItems, saveItem, saveItemValue } from '@/services/netWorth';
import type { ServiceContext } from '@/types/dependencies';
import type { ItemFields } from '@/types/netWorth';
import type { IsoDate } from '@/types/primitives';
import { addDaysToDate, addMonthsToDate, getMonthOfDate, toIsoDate } from '@/utils/dates';
import { Decimal, sumAmounts, toDecimalString } from '@/utils/money';

interface SampleItem extends Pick<ItemFields, 'name' | 'kind' | 'currency'> {
  /** Whole units, oldest first, spaced evenly over `HISTORY_MONTH_COUNT` months. */
  values: number[];
}

const HISTORY_MONTH_COUNT = 12;

const SAMPLE_ITEMS: SampleItem[] = [
  { name: 'Flat', kind: 'property', currency: 'GBP', values: [198000, 199000, 200000] },
  {
    name: 'Mortgage',
    kind: 'debt',
    currency: 'GBP',
    values: [152340, 151610, 150870, 150120, 149360],
  },
  {
    name: 'Workplace pension',
    kind: 'pension',
    currency: 'GBP',
    values: [
      31250, 31980, 32410, 31720, 31140, 32560, 33480, 34310, 33890, 34720, 35940, 36510, 37280,
    ],
  },
  {
    name: 'US shares',
    kind: 'investment',
    currency: 'USD',
    values: [7420, 7810, 7150, 7930, 8260, 8610, 8945],
  },
  { name: 'Euro savings', kind: 'cash_account', currency: 'EUR', values: [2400, 2800, 3200] },
];

const SAMPLE_RATES = [
  { currency: 'EUR', perHome: '0.85', ageDays: 5 },
  { currency: 'USD', perHome: '0.79', ageDays: 48 },
];

async function addSampleItem(
  context: ServiceContext,
  { values, ...sample }: SampleItem,
  latestDate: IsoDate,
): Promise<void> {
  const fields = { ...sample, isDebt: sample.kind === 'debt', linkedAccountId: null };
  const itemId = await saveItem(context, { itemId: null, fields, value: null });
  const intervalMonths = HISTORY_MONTH_COUNT / (values.length - 1);
  for (const [index, value] of values.entries()) {
    await saveItemValue(context, {
      itemId,
      valuePointId: null,
      date: addMonthsToDate(latestDate, index * intervalMonths - HISTORY_MONTH_COUNT),
      value: toDecimalString(String(value)),
    });
  }
}

/** Enters the monthly balances that the account's rows imply, so the line has no step. */
async function addEarlierBalances(
  context: ServiceContext,
  { item, latestValue }: ValuedItem,
  latestDate: IsoDate,
): Promise<void> {
  if (item.linkedAccountId === null || !latestValue) {
    return;
  }
  const rows = listTransactions(context.store.getSnapshot().transactionsByMonth).filter(
    ({ accountId }) => accountId === item.linkedAccountId,
  );
  for (let monthCount = 0; monthCount <= HISTORY_MONTH_COUNT; monthCount += 1) {
    const date = addMonthsToDate(latestDate, -monthCount);
    const laterAmounts = rows.filter((row) => row.date > date).map(({ amount }) => amount);
    const value = toDecimalString(Decimal.sub(latestValue.value, sumAmounts(laterAmounts)));
    await saveItemValue(context, { itemId: item.id, valuePointId: null, date, value });
  }
}

/** Adds a year of values for each sample item and for each imported account with a balance. */
export async function addSampleNetWorth(context: ServiceContext): Promise<void> {
  const { store, clock } = context;
  const today = toIsoDate(clock.getCurrentTime());
  const lastMonthEnd = addDaysToDate(`${getMonthOfDate(today)}-01`, -1);
  for (const item of SAMPLE_ITEMS) {
    await addSampleItem(context, item, lastMonthEnd);
  }
  for (const { ageDays, ...rate } of SAMPLE_RATES) {
    const asOf = addDaysToDate(today, -ageDays);
    await saveExchangeRate(context, { ...rate, baseCurrency: 'GBP', asOf });
  }
  const accountIds = listAccountSuggestions(store.getSnapshot()).map(({ account }) => account.id);
  await addAccountItems(context, accountIds);
  for (const valuedItem of calculateNetWorth(store.getSnapshot()).items) {
    await addEarlierBalances(context, valuedItem, lastMonthEnd);
  }
}
