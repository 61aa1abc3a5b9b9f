import uniq from 'lodash/uniq';
import { convertToHome } from '@/domain/currency/convertToHome';
import { listItemValues } from '@/domain/net-worth/itemValues';
import { getLinkedItemFields, listUnlinkedAccounts } from '@/domain/net-worth/linkedAccounts';
import type { ItemFields } from '@/types/netWorth';
import { sumByAmount } from '@/utils/money';
import { listRateCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import type { FactContext } from '../facts/factContext';
import { buildChart, DEFAULT_LIST_LENGTH, toFigure } from '../facts/figures';
import { buildMissingRateAnswer, buildNotice } from '../facts/missingData';
import { hasConcept, listAccountIds } from '../question/query';
import { quoteText } from '../text/quoting';

/**
 * Lists the named accounts, or else all debts or all cash. Net Worth's items come first, because
 * an imported account that is not linked to one may be the same money.
 */
function listRequestedItems({ snapshot, query }: FactContext): ItemFields[] {
  const accountIds = listAccountIds(query.subjects);
  const namesAccount = query.subjects.some(({ kind }) => kind === 'account');
  const isRequested = ({ linkedAccountId, isDebt, kind }: ItemFields): boolean => {
    if (namesAccount) {
      return accountIds.includes(linkedAccountId ?? '');
    }
    return hasConcept(query, 'debt') ? isDebt : kind === 'cash_account' && !isDebt;
  };
  const items = snapshot.assetItems.filter(isRequested);
  const accountItems = listUnlinkedAccounts(snapshot).map(getLinkedItemFields).filter(isRequested);
  return namesAccount || items.length === 0 ? [...items, ...accountItems] : items;
}

/** Answers what is in an account, or what is owed. */
export function buildBalanceAnswer(context: FactContext): ComputedAnswer {
  const { snapshot, query, formatAmount, formatDay } = context;
  const items = listRequestedItems(context);
  const isOwed = items.every(({ isDebt }) => isDebt);
  const endDate = query.periods[0]?.end;
  const link = { screen: 'net-worth' } as const;
  const values = items.flatMap((item) => {
    const latest = listItemValues(snapshot, item)
      .filter(({ date }) => !endDate || date <= endDate)
      .at(-1);
    return latest
      ? { item, date: latest.date, amount: convertToHome(snapshot, latest.value, item.currency) }
      : [];
  });
  const balances = values
    .flatMap(({ item, date, amount }) =>
      amount
        ? {
            label: item.name,
            date,
            link,
            amount: item.isDebt === isOwed ? amount : amount.negated(),
          }
        : [],
    )
    .sort((left, right) => right.amount.comparedTo(left.amount));
  const missingCurrencies = uniq(
    values.filter(({ amount }) => !amount).map(({ item }) => item.currency),
  );
  const [largest] = balances;
  if (!largest) {
    const notice = buildNotice(
      'No balance recorded',
      'in your statements or Net Worth',
      'Not every statement shows a balance. Add it in Net Worth and I can use it.',
    );
    return missingCurrencies.length > 0
      ? buildMissingRateAnswer(missingCurrencies)
      : { ...notice, action: 'add-net-worth' };
  }
  const totalText = formatAmount(sumByAmount(balances));
  const detail =
    balances.length === 1
      ? `${isOwed ? 'on' : 'in'} ${largest.label}, as of ${formatDay(largest.date)}`
      : `across ${balances.length} ${isOwed ? 'debts' : 'accounts'}`;
  return {
    headline: { title: `You ${isOwed ? 'owe' : 'have'} ${totalText}`, detail, tone: 'primary' },
    sentences: balances.map(
      ({ label, amount, date }) =>
        `On ${formatDay(date)} you ${isOwed ? 'owed' : 'had'} ${formatAmount(amount)} ${isOwed ? 'on' : 'in'} ${quoteText(label)}.`,
    ),
    chart: buildChart(context, 'ranking', balances.slice(0, DEFAULT_LIST_LENGTH)),
    figures: balances.map((balance) => toFigure(context, balance)),
    caveats: listRateCaveats(missingCurrencies),
  };
}
