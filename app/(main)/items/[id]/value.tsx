import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ValueForm } from '@/components/net-worth/ValueForm';
import { NotFoundScreen } from '@/components/ui';
import { useAssetItem } from '@/hooks/useNetWorth';

export default function ItemValueScreen(): ReactNode {
  const { id, date } = useLocalSearchParams<{ id: string; date?: string }>();
  const item = useAssetItem(id);
  return item ? <ValueForm item={item} editedDate={date} /> : <NotFoundScreen subject="item" />;
}
