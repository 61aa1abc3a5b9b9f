import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ItemForm } from '@/components/net-worth/ItemForm';
import { NotFoundScreen } from '@/components/ui';
import { useAssetItem } from '@/hooks/useNetWorth';

export default function EditItemScreen(): ReactNode {
  const item = useAssetItem(useLocalSearchParams<{ id: string }>().id);
  return item ? <ItemForm item={item} /> : <NotFoundScreen subject="item" />;
}
