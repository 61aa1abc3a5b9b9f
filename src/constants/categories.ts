import type { Category, CategoryAssignment, CategoryKind } from '@/types/categories';
import type { IconName } from '@/types/icons';

export const CATEGORY_COLORS = {
  indigo: '#5B54E8',
  blue: '#3E7BF0',
  sky: '#1793D6',
  teal: '#0FA3A3',
  green: '#12A26B',
  olive: '#6E9B1E',
  amber: '#C98A08',
  orange: '#EE7A1B',
  red: '#E5484D',
  pink: '#DF4A94',
  magenta: '#C850C0',
  purple: '#A24BE0',
  brown: '#A8744F',
  slate: '#7A839E',
} as const;

export const CATEGORY_IDS = {
  groceries: 'groceries',
  eatingOut: 'eating-out',
  transport: 'transport',
  shopping: 'shopping',
  bills: 'bills',
  housing: 'housing',
  entertainment: 'entertainment',
  software: 'software',
  health: 'health',
  travel: 'travel',
  insurance: 'insurance',
  education: 'education',
  personalCare: 'personal-care',
  gifts: 'gifts',
  fees: 'fees',
  cash: 'cash',
  taxes: 'taxes',
  debtRepayments: 'debt-repayments',
  uncategorized: 'uncategorized',
  salary: 'salary',
  otherIncome: 'other-income',
  transfers: 'transfers',
} as const;

/** Automatic steps assign these categories, so they cannot be deleted or change kind. */
export const REQUIRED_CATEGORY_IDS: readonly string[] = [
  CATEGORY_IDS.uncategorized,
  CATEGORY_IDS.salary,
  CATEGORY_IDS.otherIncome,
  CATEGORY_IDS.transfers,
];

export const UNCATEGORIZED_ASSIGNMENT: CategoryAssignment = {
  categoryId: CATEGORY_IDS.uncategorized,
  categorySource: 'default',
};

function defineCategory(
  key: keyof typeof CATEGORY_IDS,
  name: string,
  icon: IconName,
  colorName: keyof typeof CATEGORY_COLORS,
  kind: CategoryKind = 'expense',
): Category {
  return {
    id: CATEGORY_IDS[key],
    name,
    kind,
    builtIn: true,
    icon,
    color: CATEGORY_COLORS[colorName],
  };
}

export const BUILT_IN_CATEGORIES: readonly Category[] = [
  defineCategory('groceries', 'Groceries', 'basket', 'green'),
  defineCategory('eatingOut', 'Eating out', 'restaurant', 'orange'),
  defineCategory('transport', 'Transport', 'train', 'teal'),
  defineCategory('shopping', 'Shopping', 'bag-handle', 'pink'),
  defineCategory('bills', 'Bills & utilities', 'flash', 'sky'),
  defineCategory('housing', 'Housing', 'home', 'indigo'),
  defineCategory('entertainment', 'Entertainment', 'film', 'purple'),
  defineCategory('software', 'Software', 'cloud', 'blue'),
  defineCategory('health', 'Health & fitness', 'barbell', 'red'),
  defineCategory('travel', 'Travel', 'airplane', 'amber'),
  defineCategory('insurance', 'Insurance', 'shield-checkmark', 'olive'),
  defineCategory('education', 'Education', 'school', 'brown'),
  defineCategory('personalCare', 'Personal care', 'cut', 'magenta'),
  defineCategory('gifts', 'Gifts & charity', 'gift', 'red'),
  defineCategory('fees', 'Fees & interest', 'receipt', 'amber'),
  defineCategory('cash', 'Cash', 'cash', 'olive'),
  defineCategory('taxes', 'Taxes', 'business', 'brown'),
  defineCategory('debtRepayments', 'Debt repayments', 'card', 'magenta'),
  defineCategory('uncategorized', 'Uncategorised', 'help', 'slate'),
  defineCategory('salary', 'Salary', 'briefcase', 'green', 'income'),
  defineCategory('otherIncome', 'Other income', 'trending-up', 'teal', 'income'),
  defineCategory('transfers', 'Transfers', 'swap-horizontal', 'slate', 'transfer'),
];
