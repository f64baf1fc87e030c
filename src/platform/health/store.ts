import type { HealthStore } from '@/core/health';

/** A browser has no health store. Each phone has its own sibling of this file. */
export const healthStore: HealthStore | null = null;
