import { CATEGORY_IDS } from '@/constants/categories';
import cardIssuerPhrases from '@/data/insights/cardIssuerPhrases.json';
import { getAccountCoverage } from '@/domain/cash-flow/coverage';
import { calculateTotals } from '@/domain/cash-flow/totals';
import { containsPhrase, normalizePhrase } from '@/domain/statements/values/words';
import { listTransactionsInRange } from '@/domain/transactions/partitions';
import type { Insight } from '@/types/insights';
import { groupByKey } from '@/utils/groupByKey';
import { createTransactionsLink, getTrailingRange, type InsightContext } from '../insightContext';

const RECENT_MONTH_COUNT = 3;

function containsName(text: string, name: string): boolean {
  return containsPhrase(normalizePhrase(text), normalizePhrase(name));
}

/** True when a card has the name of `merchant`, or has received an earlier repayment to it. */
function isCardImported({ snapshot, range }: InsightContext, merchant: string): boolean {
  const cards = snapshot.accounts.filter(
    ({ id, type }) => type === 'credit_card' && getAccountCoverage(snapshot, id).length > 0,
  );
  return (
    cards.some(
      ({ name, bankName }) =>
        containsName(name, merchant) || containsName(merchant, bankName ?? name),
    ) ||
    listTransactionsInRange(snapshot.transactionsByMonth, range).some(
      (row) =>
        row.merchant === merchant &&
        cards.some(({ id }) => id === row.transferCounterpart?.accountId),
    )
  );
}

/** Finds recent repayments to a credit card that has no imported statement. */
export function detectMissingCards(context: InsightContext): Insight[] {
  const { snapshot, range, spendRows, formatAmount, formatDay } = context;
  const { start } = getTrailingRange(range.end, RECENT_MONTH_COUNT);
  const repayments = spendRows.filter(
    ({ categoryId, date }) => categoryId === CATEGORY_IDS.debtRepayments && date >= start,
  );
  return [...groupByKey(repayments, ({ merchant }) => merchant)]
    .filter(([merchant]) => cardIssuerPhrases.some((phrase) => containsName(merchant, phrase)))
    .filter(([merchant]) => !isCardImported(context, merchant))
    .map(([merchant, rows]): Insight => {
      const { spend } = calculateTotals(snapshot, rows);
      const amountText = spend.isZero() ? 'this card' : formatAmount(spend);
      return {
        id: `statement_gap:${context.getMerchantKey(merchant)}`,
        kind: 'statement_gap',
        merchant,
        amountAtStake: spend,
        title: `${merchant} hasn't been imported`,
        message:
          `You have repaid ${amountText} since ${formatDay(rows[0].date)}. ` +
          'Import its statement to see what you bought.',
        link: createTransactionsLink(
          merchant,
          rows.map(({ id }) => id),
        ),
      };
    });
}
