import type { ServiceContext } from '@/types/dependencies';

export async function addSampleNetWorth(_context: ServiceContext): Promise<void> {}
