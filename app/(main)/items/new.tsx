import type { ReactNode } from 'react';
import { ItemForm } from '@/components/net-worth/ItemForm';

export default function NewItemScreen(): ReactNode {
  return <ItemForm />;
}
