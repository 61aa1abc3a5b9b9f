import { DependenciesContext } from '@/contexts/DependenciesContext';
import type { AppDependencies } from '@/types/dependencies';
import { useRequiredContext } from './useRequiredContext';

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
