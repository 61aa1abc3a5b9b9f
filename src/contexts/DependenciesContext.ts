import { createContext } from 'react';
import type { AppDependencies } from '@/types/dependencies';

export const DependenciesContext = createContext<AppDependencies | null>(null);
