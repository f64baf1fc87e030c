import type { ReactElement, ReactNode } from 'react';
import type { HealthStore } from '@/core/health';
import type { HealthLink } from '@/data/health';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { ConnectButton } from './ConnectButton';
import { linkText } from './status';

interface StoreCardProps {
  store: HealthStore;
  link: HealthLink;
  children?: ReactNode;
}

/** What is read and why, how the link stands, and the way to make it. */
export function StoreCard({ store, link, children }: StoreCardProps): ReactElement {
  const isLinked = link.state === 'linked';
  const nothingArrived = `Nothing has arrived from ${store.name}. It may hold no data, or sharing may be off. ${store.whereToAllow}`;
  const trouble = link.problem ?? (isLinked && link.lastReadAt === null ? nothingArrived : null);
  return (
    <Card title={store.name} aside={linkText(link)}>
      <Text variant="secondary">
        Shows your steps, activity, resting heart rate and sleep beside your scores. The app only reads, and
        does not sync what it reads.
      </Text>
      {trouble && <Text>{trouble}</Text>}
      {!isLinked && <ConnectButton store={store} label={`Connect ${store.name}`} />}
      {children}
    </Card>
  );
}
