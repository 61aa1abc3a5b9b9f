import type { Category } from '@/types/categories';
import { foldText } from '@/utils/text';

/** Returns the message for the name field, or undefined when `name` is valid. */
export function validateCategoryName(
  categories: readonly Category[],
  name: string,
  categoryId?: string,
): string | undefined {
  const foldedName = foldText(name.trim());
  if (foldedName === '') {
    return 'Enter a name.';
  }
  const isDuplicate = categories.some(
    (other) => other.id !== categoryId && foldText(other.name) === foldedName,
  );
  return isDuplicate ? 'You already have a category with this name.' : undefined;
}
