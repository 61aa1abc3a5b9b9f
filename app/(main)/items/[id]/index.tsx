import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ItemSummary } from '@/components/net-worth/ItemSummary';
import { ValueHistory } from '@/components/net-worth/ValueHistory';
import { SettingsRow } from '@/components/settings/SettingsRow';
import {
  Button,
  Chip,
  ConfirmDialog,
  ListCard,
  navigateBack,
  NotFoundScreen,
  Screen,
  ScreenHeader,
  showSuccessToast,
} from '@/components/ui';
import { ASSET_KIND_DETAILS } from '@/constants/assetKinds';
import { listItemValues } from '@/domain/net-worth/itemValues';
import { useAssetItem, useDeleteItem, useNetWorthTables } from '@/hooks/useNetWorth';

export default function ItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useAssetItem(id);
  const tables = useNetWorthTables();
  const deleteItem = useDeleteItem();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function confirmDelete(): void {
    deleteItem.submit(id, () => {
      navigateBack();
      showSuccessToast('Item deleted');
    });
  }

  if (!item) {
    return deleteItem.isIdle ? <NotFoundScreen subject="item" /> : <Screen>{null}</Screen>;
  }
  const values = listItemValues(tables, item);
  return (
    <Screen
      header={
        <ScreenHeader
          overline={ASSET_KIND_DETAILS[item.kind].label}
          title={item.name}
          navigation="back"
        >
          <Chip
            label="Edit"
            onPress={() => router.navigate({ pathname: '/items/[id]/edit', params: { id } })}
          />
        </ScreenHeader>
      }
      footer={
        <Button
          label="Add a value"
          onPress={() => router.navigate({ pathname: '/items/[id]/value', params: { id } })}
        />
      }
    >
      <ItemSummary item={item} values={values} />
      <ValueHistory item={item} values={values} />
      <ListCard>
        <SettingsRow
          icon="trash-outline"
          title="Delete item"
          isDestructive
          hasChevron={false}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </ListCard>
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title={`Delete ${item.name}?`}
        message="It leaves your net worth, with all its past values. Your statements and transactions stay."
        confirmLabel="Delete"
        isLoading={deleteItem.isPending}
        onConfirm={confirmDelete}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </Screen>
  );
}
