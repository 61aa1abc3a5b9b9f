import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { CategoryForm } from '@/components/categories/CategoryForm';
import { NotFoundScreen } from '@/components/ui';
import { useTable } from '@/hooks/useStore';
import { findRecord } from '@/utils/records';

export default function EditCategoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read once, so that the form stays mounted while it closes after a delete.
  const [category] = useState(findRecord(useTable('categories'), id));
  return category ? <CategoryForm category={category} /> : <NotFoundScreen subject="category" />;
}
