import type { AccountType } from '@/types/accounts';
import type { IconName } from '@/types/icons';
import { CATEGORY_COLORS } from './categories';

interface AccountTypeAppearance {
  value: AccountType;
  label: string;
  icon: IconName;
  color: string;
}

export const ACCOUNT_TYPES: Record<AccountType, AccountTypeAppearance> = {
  current: { value: 'current', label: 'Current', icon: 'wallet', color: CATEGORY_COLORS.indigo },
  savings: { value: 'savings', label: 'Savings', icon: 'leaf', color: CATEGORY_COLORS.green },
  credit_card: {
    value: 'credit_card',
    label: 'Credit card',
    icon: 'card',
    color: CATEGORY_COLORS.pink,
  },
  loan: { value: 'loan', label: 'Loan', icon: 'business', color: CATEGORY_COLORS.amber },
};
