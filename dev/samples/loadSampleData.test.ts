import { isMonthComplete } from '@/domain/cash-flow/coverage';
import { calculateMonthlyTotals, calculateSavingsRate } from '@/domain/cash-flow/totals';
import { findInsights } from '@/domain/insights/findInsights';
import { addMonthsToMonth, getMonthOfDate, toLocalDate } from '@/utils/dates';
import { createMemoryContext } from '../createMemoryContext';
import { loadSampleData } from './loadSampleData';

const INSIGHT_KINDS = [
  'category_increase',
  'charge_after_cancellation',
  'duplicate_charge',
  'duplicate_subscription',
  'fees_and_interest',
  'frequent_small_spend',
  'price_increase',
  'statement_gap',
  'upcoming_renewal',
];

describe.each(['2027-01-01', '2027-03-31', '2027-06-19', '2027-10-26', '2028-02-29'])(
  'on %s',
  (today) => {
    const lastMonth = addMonthsToMonth(getMonthOfDate(today), -1);
    let snapshot;

    beforeAll(async () => {
      const context = await createMemoryContext({
        clock: { getCurrentTime: () => toLocalDate(today) },
      });
      await loadSampleData(context);
      snapshot = context.store.getSnapshot();
    });

    it('shows every insight kind', () => {
      const kinds = findInsights(snapshot, today).map(({ kind }) => kind);

      expect(new Set(kinds)).toEqual(new Set(INSIGHT_KINDS));
    });

    it('covers last month completely', () => {
      expect(isMonthComplete(snapshot, lastMonth)).toBe(true);
    });

    it("saves at least a tenth of last month's income", () => {
      const savingsRate = calculateSavingsRate(calculateMonthlyTotals(snapshot, lastMonth));

      expect(savingsRate.toNumber()).toBeGreaterThanOrEqual(0.1);
    });
  },
);
