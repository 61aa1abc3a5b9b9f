import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import { CATEGORY_IDS } from '@/constants/categories';
import roastLines from '@/data/chat/roastLines.json';
import {
  calculateRangeTotals,
  calculateSavingsRate,
  listTopMerchants,
} from '@/domain/cash-flow/totals';
import { findInsights } from '@/domain/insights/findInsights';
import { listTransactionsInRange } from '@/domain/transactions/partitions';
import type { Figure } from '@/types/chat';
import type { InsightKind } from '@/types/insights';
import type { DateRange } from '@/types/primitives';
import type { TransactionFilter } from '@/types/transactions';
import { formatPercent } from '@/utils/formatMoney';
import { getRecord } from '@/utils/records';
import { listRateCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import { getLatestMonthRange, type FactContext } from '../facts/factContext';
import { findMissingPeriodAnswer } from '../facts/missingData';
import { getRequestedRange } from '../facts/resolveSelection';
import { quoteText } from '../text/quoting';
import { describeInsight, toInsightFigure } from './leaks';

interface Joke {
  sentence: string;
  figure: Figure;
}

const MIN_HABIT_PAYMENT_COUNT = 6;

const HABIT_PUNCHLINES = new Map(Object.entries(roastLines.habits));
const CATEGORY_PUNCHLINES = new Map(Object.entries(roastLines.categories));
const INSIGHT_PUNCHLINES: Partial<Record<InsightKind, string>> = roastLines.insights;

function createLinkedFigure(
  label: string,
  value: string,
  range: DateRange,
  filter: TransactionFilter,
): Figure {
  return {
    label,
    value,
    link: {
      screen: 'transactions',
      filter: { ...filter, startDate: range.start, endDate: range.end },
    },
  };
}

/** A commute is no choice, so it is teased only when there is no other habit. */
function findHabitJoke(
  { snapshot, formatAmount, describeRange }: FactContext,
  range: DateRange,
): Joke | undefined {
  const rows = listTransactionsInRange(snapshot.transactionsByMonth, range);
  const habits = [...HABIT_PUNCHLINES].flatMap(([categoryId, punchline]) =>
    listTopMerchants(
      snapshot,
      rows.filter((row) => row.categoryId === categoryId),
    )
      .filter(({ count }) => count >= MIN_HABIT_PAYMENT_COUNT)
      .map((habit) => ({ ...habit, categoryId, punchline })),
  );
  const habit = maxBy(habits, ({ categoryId, count }) =>
    categoryId === CATEGORY_IDS.transport ? 0 : count,
  );
  if (!habit) {
    return undefined;
  }
  const { merchant, count, spend, punchline } = habit;
  return {
    sentence: `${count} payments to ${quoteText(merchant)} ${describeRange(range).phrase}, and ${formatAmount(spend)} gone. ${punchline}`,
    figure: createLinkedFigure(`${merchant}, ${count} payments`, formatAmount(spend), range, {
      merchant,
      flow: 'spend',
    }),
  };
}

function findInsightJoke(context: FactContext): Joke | undefined {
  const insight = findInsights(context.snapshot, context.today).find(
    ({ kind }) => INSIGHT_PUNCHLINES[kind],
  );
  return (
    insight && {
      sentence: `${describeInsight(insight)} ${INSIGHT_PUNCHLINES[insight.kind]}`,
      figure: toInsightFigure(context, insight),
    }
  );
}

function findCategoryJoke(
  { snapshot, formatAmount, describeRange }: FactContext,
  range: DateRange,
): Joke | undefined {
  const candidates = [...calculateRangeTotals(snapshot, range).spendByCategory].filter(
    ([id, spend]) => CATEGORY_PUNCHLINES.has(id) && spend.greaterThan(0),
  );
  const [categoryId, spend] = maxBy(candidates, (candidate) => candidate[1].toNumber()) ?? [];
  if (!categoryId || !spend) {
    return undefined;
  }
  const { name } = getRecord(snapshot.categories, categoryId);
  return {
    sentence: `${quoteText(name)} took ${formatAmount(spend)} ${describeRange(range).phrase}. ${CATEGORY_PUNCHLINES.get(categoryId)}`,
    figure: createLinkedFigure(name, formatAmount(spend), range, { categoryId, flow: 'spend' }),
  };
}

/** The roast ends kindly, and never teases someone who spent more than they received. */
function buildClosingLine({ snapshot, formatAmount }: FactContext, range: DateRange): Joke {
  const totals = calculateRangeTotals(snapshot, range);
  const rate = calculateSavingsRate(totals);
  return rate?.greaterThan(0)
    ? {
        sentence: `Still, you saved ${formatPercent(rate)} of your income, so you get the last laugh.`,
        figure: createLinkedFigure('Savings rate', formatPercent(rate), range, {}),
      }
    : {
        sentence: 'Still, you came and looked at the numbers, and that is the hard part.',
        figure: createLinkedFigure('Spending', formatAmount(totals.spend), range, {
          flow: 'spend',
        }),
      };
}

export function buildRoastAnswer(context: FactContext): ComputedAnswer {
  const range = getRequestedRange(context) ?? getLatestMonthRange(context);
  const jokes = compact([
    findHabitJoke(context, range),
    findInsightJoke(context),
    findCategoryJoke(context, range),
  ]).slice(0, 2);
  const lines = [...jokes, buildClosingLine(context, range)];
  return (
    findMissingPeriodAnswer(context, range) ?? {
      headline: null,
      sentences: compact([
        jokes.length === 0 && roastLines.noMaterial,
        ...lines.map(({ sentence }) => sentence),
      ]),
      figures: lines.map(({ figure }) => figure),
      caveats: listRateCaveats(calculateRangeTotals(context.snapshot, range).missingCurrencies),
      isRoast: true,
    }
  );
}
