import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { CurrencySheet } from '@/components/currency/CurrencySheet';
import { ListCard, OptionSheet, SwitchRow, ValueRow, type Option } from '@/components/ui';
import { ASSET_KIND_DETAILS, ASSET_KINDS } from '@/constants/assetKinds';
import { changeDraftKind, linkDraftAccount, type ItemDraft } from '@/domain/net-worth/itemDraft';
import { listUnlinkedAccounts } from '@/domain/net-worth/linkedAccounts';
import { useTable } from '@/hooks/useStore';
import type { AssetKind } from '@/types/netWorth';
import { findRecord } from '@/utils/records';
import { KindIcon } from './KindIcon';

interface ItemOptionsCardProps {
  /** Undefined for a new item. */
  itemId: string | undefined;
  draft: ItemDraft;
  onChange: (draft: ItemDraft) => void;
}

type SheetName = 'kind' | 'currency' | 'account';

const KIND_OPTIONS: Option<AssetKind>[] = ASSET_KINDS.map((kind) => ({
  value: kind,
  label: ASSET_KIND_DETAILS[kind].label,
  leading: <KindIcon kind={kind} />,
}));

export function ItemOptionsCard({ itemId, draft, onChange }: ItemOptionsCardProps): ReactNode {
  const accounts = useTable('accounts');
  const otherItems = useTable('assetItems').filter(({ id }) => id !== itemId);
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);
  const linkedAccount = findRecord(accounts, draft.linkedAccountId ?? '');
  const accountOptions = listUnlinkedAccounts({ accounts, assetItems: otherItems }).map(
    ({ id, name, currency }) => ({ value: id, label: name, description: currency }),
  );
  const closeSheet = (): void => setVisibleSheet(null);

  function openSheet(name: SheetName): void {
    Keyboard.dismiss();
    setVisibleSheet(name);
  }

  return (
    <>
      <ListCard>
        <ValueRow
          label="Kind"
          value={ASSET_KIND_DETAILS[draft.kind].label}
          onPress={() => openSheet('kind')}
        />
        <ValueRow
          label="Currency"
          value={draft.currency}
          onPress={linkedAccount ? undefined : () => openSheet('currency')}
        />
        <ValueRow
          label="Bank account"
          value={linkedAccount?.name ?? ''}
          placeholder="Not linked"
          onPress={() => openSheet('account')}
        />
        <SwitchRow
          label="This is a debt"
          description="Its value is taken off your total"
          value={draft.isDebt}
          onChange={(isDebt) => onChange({ ...draft, isDebt })}
        />
      </ListCard>
      <OptionSheet
        isVisible={visibleSheet === 'kind'}
        onClose={closeSheet}
        title="Kind"
        options={KIND_OPTIONS}
        value={draft.kind}
        onSelect={(kind) => onChange(changeDraftKind(draft, kind))}
      />
      <CurrencySheet
        isVisible={visibleSheet === 'currency'}
        onClose={closeSheet}
        value={draft.currency}
        onSelect={(currency) => onChange({ ...draft, currency })}
      />
      <OptionSheet<string | null>
        isVisible={visibleSheet === 'account'}
        onClose={closeSheet}
        title="Link a bank account"
        message={
          accountOptions.length > 0
            ? "Each statement's closing balance then updates this item."
            : 'There is no account left to link. Import a statement to add one.'
        }
        options={[{ value: null, label: 'Not linked' }, ...accountOptions]}
        value={draft.linkedAccountId}
        onSelect={(id) => onChange(linkDraftAccount(draft, findRecord(accounts, id ?? '')))}
      />
    </>
  );
}
