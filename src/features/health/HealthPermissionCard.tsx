import type { ReactElement } from 'react';
import { healthLink } from '@/data/health';
import { useRead } from '@/state/read';
import { useHealthStore } from './status';
import { StoreCard } from './StoreCard';

export function HealthPermissionCard(): ReactElement | null {
  const store = useHealthStore();
  const link = useRead(healthLink.read);
  return store && link ? <StoreCard store={store} link={link} /> : null;
}
