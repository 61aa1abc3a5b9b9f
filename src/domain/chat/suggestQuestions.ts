import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import { calculateSafeToSpend } from '@/domain/cash-flow/safeToSpend';
import { calculateMonthlyTotals } from '@/domain/cash-flow/totals';
import { isBillCategory } from '@/domain/subscriptions/categoryGroups';
import { isActive } from '@/domain/subscriptions/status';
import { listTransactionMonths } from '@/domain/transactions/partitions';
import { CATEGORY_IDS } from '@/constants/categories';
import type { IconName } from '@/types/icons';
import type { IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { formatCompactMoney } from '@/utils/formatMoney';
import { formatNearbyMonth } from '@/utils/formatNearbyDate';
import { groupByKey } from '@/utils/groupByKey';
import { Decimal, isNegativeAmount } from '@/utils/money';
import { getRecord } from '@/utils/records';

export interface Suggestion {
  question: string;
  icon: IconName;
}

const ROAST_QUESTION = 'Roast me';
const MIN_SUGGESTED_PRICE = 50;
const SUGGESTED_SHARE_OF_SAFE_TO_SPEND = 0.25;

function suggestAffordability(snapshot: Snapshot, today: IsoDate): Suggestion {
  const safeToSpend = calculateSafeToSpend(snapshot, today);
  if (!safeToSpend || safeToSpend.isOutOfDate) {
    return { question: 'Where does my money go?', icon: 'pie-chart-outline' };
  }
  const price = Decimal.max(
    safeToSpend.amount.times(SUGGESTED_SHARE_OF_SAFE_TO_SPEND),
    MIN_SUGGESTED_PRICE,
  ).toSignificantDigits(1);
  return {
    question: `Can I afford ${formatCompactMoney(price, snapshot.settings.homeCurrency)} right now?`,
    icon: 'pricetag-outline',
  };
}

/** Lists the four questions that an empty chat offers. */
export function suggestOpeningQuestions(snapshot: Snapshot, today: IsoDate): Suggestion[] {
  const hasCash = snapshot.assetItems.some(({ kind }) => kind === 'cash_account');
  return [
    suggestAffordability(snapshot, today),
    { question: 'Where is my money leaking?', icon: 'water-outline' },
    hasCash
      ? { question: 'How is my emergency fund?', icon: 'umbrella-outline' }
      : { question: 'What is my savings rate?', icon: 'wallet-outline' },
    { question: ROAST_QUESTION, icon: 'flame-outline' },
  ];
}

function listMonthQuestions(snapshot: Snapshot, today: IsoDate): string[] {
  const [month, previousMonth] = listTransactionMonths(snapshot.transactionsByMonth)
    .slice(-2)
    .reverse();
  if (!month) {
    return [];
  }
  const monthName = formatNearbyMonth(month, today);
  const everydaySpend = new Map(
    [...calculateMonthlyTotals(snapshot, month).spendByCategory].filter(
      ([id]) => !isBillCategory(id) && id !== CATEGORY_IDS.uncategorized,
    ),
  );
  const [categoryId] = maxBy([...everydaySpend], ([, spend]) => spend.toNumber()) ?? [];
  const purchases = (snapshot.transactionsByMonth[month] ?? []).filter(
    (row) => isNegativeAmount(row.amount) && everydaySpend.has(row.categoryId),
  );
  const [merchant] =
    maxBy([...groupByKey(purchases, (row) => row.merchant)], ([, rows]) => rows.length) ?? [];
  return compact([
    categoryId && `Spent on ${getRecord(snapshot.categories, categoryId).name} in ${monthName}?`,
    merchant && `Total at ${merchant}?`,
    previousMonth && `${monthName} vs ${formatNearbyMonth(previousMonth, today)}?`,
  ]);
}

/** Lists the questions not yet asked that the user's data can answer. The roast is always first. */
export function suggestNextQuestions(
  snapshot: Snapshot,
  today: IsoDate,
  askedQuestions: readonly string[],
): string[] {
  const questions = compact([
    snapshot.subscriptions.some((item) => isActive(item) && !item.isBill) &&
      'Unused subscriptions?',
    snapshot.assetItems.length > 0 && 'Is my net worth growing?',
    ...listMonthQuestions(snapshot, today),
    ...suggestOpeningQuestions(snapshot, today).map(({ question }) => question),
  ]);
  return [
    ROAST_QUESTION,
    ...questions.filter(
      (question) => question !== ROAST_QUESTION && !askedQuestions.includes(question),
    ),
  ];
}
