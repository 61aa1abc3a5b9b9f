import type { createCategorizer } from '@/domain/categorization/createCategorizer';

export type Categorizer = ReturnType<typeof createCategorizer>;
