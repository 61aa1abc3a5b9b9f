import type { ReactNode } from 'react';
import { CategoryForm } from '@/components/categories/CategoryForm';

export default function NewCategoryScreen(): ReactNode {
  return <CategoryForm />;
}
