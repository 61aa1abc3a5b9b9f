import type { AccountType } from '@/types/accounts';
import type { IconName } from '@/types/icons';
import { CATEGORY_COLORS } from './categories';

interface AccountTypeAppearance {
  value: AccountType;
  label: string;
  description: string;
  icon: IconName;
  color: string;
}

export const ACCOUNT_TYPES: Record<AccountType, AccountTypeAppearance> = {
  current: {
    value: 'current',
    label: 'Current',
    description: 'Everyday spending and pay',
    icon: 'wallet',
    color: CATEGORY_COLORS.indigo,
  },
  savings: {
    value: 'savings',
    label: 'Savings',
    description: 'Money put aside',
    icon: 'leaf',
    color: CATEGORY_COLORS.green,
  },
  credit_card: {
    value: 'credit_card',
    label: 'Credit card',
    description: 'Purchases count as spending',
    icon: 'card',
    color: CATEGORY_COLORS.pink,
  },
  loan: {
    value: 'loan',
    label: 'Loan',
    description: 'Repayments count where they are paid from',
    icon: 'business',
    color: CATEGORY_COLORS.amber,
  },
};
