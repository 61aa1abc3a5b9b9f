import {
  parseMoneyField,
  type AmountField,
  type DecimalSeparator,
} from '@/domain/currency/amountFields';
import type { Account } from '@/types/accounts';
import type { AssetKind, ItemFields } from '@/types/netWorth';
import type { CurrencyCode, DecimalString } from '@/types/primitives';
import { isNegativeAmount } from '@/utils/money';
import { getLinkedItemFields } from './linkedAccounts';

export const MAX_ITEM_NAME_LENGTH = 60;

export interface ItemDraft extends ItemFields {
  /** Null until the user types, so the field shows the item's current value. */
  valueText: string | null;
}

export interface ItemSubmission {
  fields: ItemFields;
  /** Null leaves the item's values unchanged. */
  value: DecimalString | null;
}

interface ItemValidation {
  /** Null when there is an error. */
  submission: ItemSubmission | null;
  errors: { name?: string; value?: string };
}

/** A cash account can be overdrawn. A debt is entered as the amount owed. */
export function allowsNegativeValue({ kind, isDebt }: ItemFields): boolean {
  return kind === 'cash_account' && !isDebt;
}

export function parseValueField(
  text: string,
  item: ItemFields,
  separator: DecimalSeparator,
): AmountField {
  const field = parseMoneyField(text, item.currency, separator);
  if (field.amount && isNegativeAmount(field.amount) && !allowsNegativeValue(item)) {
    return {
      error: item.isDebt ? 'Enter what you owe, without a minus sign.' : 'Enter 0 or more.',
    };
  }
  return field;
}

/** A new item starts as a cash account in `homeCurrency`. */
export function createItemDraft(
  item: ItemFields | undefined,
  homeCurrency: CurrencyCode,
): ItemDraft {
  return {
    name: item?.name ?? '',
    kind: item?.kind ?? 'cash_account',
    currency: item?.currency ?? homeCurrency,
    isDebt: item?.isDebt ?? false,
    linkedAccountId: item?.linkedAccountId ?? null,
    valueText: null,
  };
}

export function changeDraftKind(draft: ItemDraft, kind: AssetKind): ItemDraft {
  return kind === draft.kind ? draft : { ...draft, kind, isDebt: kind === 'debt' };
}

/** Takes the kind and currency of `account`, and its name unless the draft has one. */
export function linkDraftAccount(draft: ItemDraft, account: Account | undefined): ItemDraft {
  if (!account) {
    return { ...draft, linkedAccountId: null };
  }
  if (account.id === draft.linkedAccountId) {
    return draft;
  }
  return { ...draft, ...getLinkedItemFields(account), name: draft.name.trim() || account.name };
}

/** `currentValue` is the latest value that the item has without the draft's value field. */
export function validateItemDraft(
  { valueText, ...fields }: ItemDraft,
  currentValue: DecimalString | null,
  separator: DecimalSeparator,
): ItemValidation {
  const name = fields.name.trim();
  const keepsCurrentValue = valueText === null && currentValue !== null;
  const valueField = keepsCurrentValue ? null : parseValueField(valueText ?? '', fields, separator);
  const errors = { name: name === '' ? 'Enter a name.' : undefined, value: valueField?.error };
  if (errors.name || errors.value) {
    return { submission: null, errors };
  }
  return { submission: { fields: { ...fields, name }, value: valueField?.amount ?? null }, errors };
}
