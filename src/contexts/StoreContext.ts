import { createContext } from 'react';
import type { Store } from '@/types/store';

export const StoreContext = createContext<Store | null>(null);
