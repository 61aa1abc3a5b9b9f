import type { CategoryKind } from '@/types/categories';

export const CATEGORY_KINDS: readonly {
  value: CategoryKind;
  label: string;
  description: string;
}[] = [
  { value: 'expense', label: 'Spending', description: 'Counts towards what you spend.' },
  { value: 'income', label: 'Income', description: 'Money coming in counts towards your income.' },
  { value: 'transfer', label: 'Transfer', description: 'Left out of both spending and income.' },
];
