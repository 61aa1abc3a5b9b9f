import type { IconName } from '@/types/icons';
import type { AssetKind } from '@/types/netWorth';
import { CATEGORY_COLORS } from './categories';

interface AssetKindDetails {
  label: string;
  groupTitle: string;
  namePlaceholder: string;
  icon: IconName;
  color: string;
}

/** In display order. */
export const ASSET_KINDS: readonly AssetKind[] = [
  'cash_account',
  'property',
  'pension',
  'investment',
  'other',
  'debt',
];

export const ASSET_KIND_DETAILS: Record<AssetKind, AssetKindDetails> = {
  cash_account: {
    label: 'Cash account',
    groupTitle: 'Cash accounts',
    namePlaceholder: 'Savings',
    icon: 'wallet',
    color: CATEGORY_COLORS.green,
  },
  property: {
    label: 'Property',
    groupTitle: 'Property',
    namePlaceholder: 'House',
    icon: 'home',
    color: CATEGORY_COLORS.indigo,
  },
  pension: {
    label: 'Pension',
    groupTitle: 'Pensions',
    namePlaceholder: 'Workplace pension',
    icon: 'hourglass',
    color: CATEGORY_COLORS.amber,
  },
  investment: {
    label: 'Investment',
    groupTitle: 'Investments',
    namePlaceholder: 'Index fund',
    icon: 'trending-up',
    color: CATEGORY_COLORS.sky,
  },
  other: {
    label: 'Other',
    groupTitle: 'Other',
    namePlaceholder: 'Car',
    icon: 'cube',
    color: CATEGORY_COLORS.slate,
  },
  debt: {
    label: 'Loan or card',
    groupTitle: 'Debts',
    namePlaceholder: 'Mortgage',
    icon: 'card',
    color: CATEGORY_COLORS.red,
  },
};
