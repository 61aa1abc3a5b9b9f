import { applyAccountDetails } from '@/domain/accounts/applyAccountDetails';
import { removeAccount } from '@/domain/accounts/removeAccount';
import { removeDanglingDecisions } from '@/domain/accounts/removeDanglingDecisions';
import { removeStatement } from '@/domain/accounts/removeStatement';
import { createCategorizer } from '@/domain/categorization/createCategorizer';
import { recomputePatterns } from '@/domain/patterns/recomputePatterns';
import type { AccountDetails } from '@/types/accounts';
import type { ServiceContext } from '@/types/dependencies';

export interface AccountUpdate {
  accountId: string;
  details: AccountDetails;
}

export function updateAccount(
  { store, locale }: Pick<ServiceContext, 'store' | 'locale'>,
  { accountId, details }: AccountUpdate,
): Promise<void> {
  return store.commit((snapshot) => {
    const categorizeRow = createCategorizer(snapshot, locale.regionCode);
    return recomputePatterns(applyAccountDetails(snapshot, accountId, details, categorizeRow));
  });
}

export function deleteAccount(
  { store }: Pick<ServiceContext, 'store'>,
  accountId: string,
): Promise<void> {
  return store.commit((snapshot) =>
    recomputePatterns(removeDanglingDecisions(removeAccount(snapshot, accountId))),
  );
}

export function deleteStatement(
  { store, locale }: Pick<ServiceContext, 'store' | 'locale'>,
  statementId: string,
): Promise<void> {
  return store.commit((snapshot) => {
    const categorizeRow = createCategorizer(snapshot, locale.regionCode);
    const remaining = removeStatement(snapshot, statementId, categorizeRow);
    return recomputePatterns(removeDanglingDecisions(remaining));
  });
}
