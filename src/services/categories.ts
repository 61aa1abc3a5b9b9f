import { removeCategory } from '@/domain/categories/removeCategory';
import { recomputePatterns } from '@/domain/patterns/recomputePatterns';
import type { Category } from '@/types/categories';
import type { ServiceContext } from '@/types/dependencies';
import { findRecord, updateRecord } from '@/utils/records';

/** A new category has no `id`. */
export type CategoryInput = Pick<Category, 'name' | 'kind' | 'icon' | 'color'> & { id?: string };

export function saveCategory(
  { store, generateId }: Pick<ServiceContext, 'store' | 'generateId'>,
  { id, name, kind, icon, color }: CategoryInput,
): Promise<void> {
  const fields = { name: name.trim(), kind, icon, color };
  return store.commit((snapshot) => {
    if (id === undefined) {
      return {
        categories: [...snapshot.categories, { id: generateId(), builtIn: false, ...fields }],
      };
    }
    const categories = updateRecord(snapshot.categories, id, fields);
    const hasSameKind = findRecord(snapshot.categories, id)?.kind === kind;
    return hasSameKind ? { categories } : recomputePatterns({ ...snapshot, categories });
  });
}

export function deleteCategory(
  { store }: Pick<ServiceContext, 'store'>,
  categoryId: string,
): Promise<void> {
  return store.commit((snapshot) => recomputePatterns(removeCategory(snapshot, categoryId)));
}
