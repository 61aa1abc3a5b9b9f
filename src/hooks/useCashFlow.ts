import { useMemo } from 'react';
import { listCategoryMerchants } from '@/domain/cash-flow/categoryTrend';
import { calculateHomeOverview, type HomeOverview } from '@/domain/cash-flow/homeOverview';
import { calculateMonthOverview, type MonthOverview } from '@/domain/cash-flow/monthOverview';
import { calculateSafeToSpend, type SafeToSpend } from '@/domain/cash-flow/safeToSpend';
import type { MerchantSpend } from '@/domain/cash-flow/totals';
import type { IsoMonth } from '@/types/primitives';
import { useSnapshot } from './useStore';
import { useToday } from './useToday';

export function useHomeOverview(month: IsoMonth | undefined): HomeOverview | null {
  const snapshot = useSnapshot();
  const today = useToday();
  return useMemo(() => calculateHomeOverview(snapshot, today, month), [snapshot, today, month]);
}

export function useMonthOverview(month: IsoMonth | undefined): MonthOverview | null {
  const snapshot = useSnapshot();
  return useMemo(() => calculateMonthOverview(snapshot, month), [snapshot, month]);
}

export function useSafeToSpend(): SafeToSpend | null {
  const snapshot = useSnapshot();
  const today = useToday();
  return useMemo(() => calculateSafeToSpend(snapshot, today), [snapshot, today]);
}

export function useCategoryMerchants(month: IsoMonth, categoryId: string): MerchantSpend[] {
  const snapshot = useSnapshot();
  return useMemo(
    () => listCategoryMerchants(snapshot, month, categoryId),
    [snapshot, month, categoryId],
  );
}
