import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ItemSummary } from '@/components/net-worth/ItemSummary';
import { ValueHistory } from '@/components/net-worth/ValueHistory';
import {
  ButtonPair,
  DeleteAction,
  navigateBackWithToast,
  NotFoundScreen,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { ASSET_KIND_DETAILS } from '@/constants/assetKinds';
import { listItemValues } from '@/domain/net-worth/itemValues';
import { useAssetItem, useDeleteItem, useNetWorthTables } from '@/hooks/useNetWorth';

export default function ItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useAssetItem(id);
  const tables = useNetWorthTables();
  const deleteItem = useDeleteItem();

  if (!item) {
    return <NotFoundScreen subject="item" isClosing={!deleteItem.isIdle} />;
  }
  const values = listItemValues(tables, item);
  const header = (
    <ScreenHeader
      overline={ASSET_KIND_DETAILS[item.kind].label}
      title={item.name}
      navigation="back"
    >
      <DeleteAction
        subject="item"
        message={`${item.name} leaves your net worth, with all its past values. Your statements and transactions stay.`}
        isLoading={deleteItem.isPending}
        onConfirm={() => deleteItem.submit(id, () => navigateBackWithToast('Item deleted'))}
      />
    </ScreenHeader>
  );
  const footer = (
    <ButtonPair
      secondary={{
        label: 'Edit item',
        onPress: () => router.navigate({ pathname: '/items/[id]/edit', params: { id } }),
      }}
      primary={{
        label: 'Add a value',
        onPress: () => router.navigate({ pathname: '/items/[id]/value', params: { id } }),
      }}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <ItemSummary item={item} values={values} />
      <ValueHistory item={item} values={values} />
    </Screen>
  );
}
