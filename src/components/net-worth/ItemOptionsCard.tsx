import type { ReactNode } from 'react';
import { CurrencyRow } from '@/components/currency/CurrencyRow';
import { ListCard, SelectRow, SwitchRow, ValueRow, type Option } from '@/components/ui';
import { ASSET_KIND_DETAILS, ASSET_KINDS } from '@/constants/assetKinds';
import { changeDraftKind, linkDraftAccount, type ItemDraft } from '@/domain/net-worth/itemDraft';
import { listUnlinkedAccounts } from '@/domain/net-worth/linkedAccounts';
import { useTable } from '@/hooks/useStore';
import type { AssetKind } from '@/types/netWorth';
import { getCurrency } from '@/utils/currencies';
import { findRecord } from '@/utils/records';
import { KindIcon } from './KindIcon';

interface ItemOptionsCardProps {
  /** Undefined for a new item. */
  itemId: string | undefined;
  draft: ItemDraft;
  onChange: (draft: ItemDraft) => void;
}

const KIND_OPTIONS: Option<AssetKind>[] = ASSET_KINDS.map((kind) => ({
  value: kind,
  label: ASSET_KIND_DETAILS[kind].label,
  leading: <KindIcon kind={kind} />,
}));

export function ItemOptionsCard({ itemId, draft, onChange }: ItemOptionsCardProps): ReactNode {
  const accounts = useTable('accounts');
  const otherItems = useTable('assetItems').filter(({ id }) => id !== itemId);
  const accountOptions = listUnlinkedAccounts({ accounts, assetItems: otherItems }).map(
    ({ id, name, currency }) => ({ value: id, label: name, description: currency }),
  );
  return (
    <ListCard>
      <SelectRow
        label="Kind"
        options={KIND_OPTIONS}
        value={draft.kind}
        onSelect={(kind) => onChange(changeDraftKind(draft, kind))}
      />
      {draft.linkedAccountId === null ? (
        <CurrencyRow
          value={draft.currency}
          onSelect={(currency) => onChange({ ...draft, currency })}
        />
      ) : (
        // A linked item has its account's currency.
        <ValueRow label="Currency" value={getCurrency(draft.currency).name} />
      )}
      <SelectRow<string | null>
        label="Bank account"
        message={
          accountOptions.length > 0
            ? "Each statement's closing balance then updates this item."
            : 'There is no account to link. Import a statement to add one.'
        }
        options={[{ value: null, label: 'Not linked' }, ...accountOptions]}
        value={draft.linkedAccountId}
        onSelect={(id) => onChange(linkDraftAccount(draft, findRecord(accounts, id ?? '')))}
      />
      <SwitchRow
        label="This is a debt"
        description="Its value is taken off your total"
        value={draft.isDebt}
        onChange={(isDebt) => onChange({ ...draft, isDebt })}
      />
    </ListCard>
  );
}
