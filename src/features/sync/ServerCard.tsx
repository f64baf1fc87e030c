import { useState, type ReactElement } from 'react';
import type { Credentials } from '@/core/sync/secrets';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { RecoveryCode } from './RecoveryCode';

interface ServerCardProps {
  /** Null when no server is connected. */
  credentials: Credentials | null;
  onSetUp(): void;
}

export function ServerCard({ credentials, onSetUp }: ServerCardProps): ReactElement {
  const [showsCode, setShowsCode] = useState(false);
  if (!credentials) {
    return (
      <Card title="Your own server">
        <Text variant="secondary">
          Sync through Nextcloud or any other WebDAV server. Everything is encrypted on this device first, so
          the server can’t read it.
        </Text>
        <Button label="Connect a server" onPress={onSetUp} />
      </Card>
    );
  }
  return (
    <Card title="Your own server">
      <Text>{credentials.account.address}</Text>
      <Text variant="secondary">Signed in as {credentials.account.username}. End-to-end encrypted.</Text>
      <Button label="Show recovery code" variant="neutral" onPress={() => setShowsCode(true)} />
      <Button label="Change server or password" variant="neutral" onPress={onSetUp} />
      {showsCode && (
        <Sheet title="Recovery code" onClose={() => setShowsCode(false)}>
          <RecoveryCode code={credentials.recoveryCode} />
        </Sheet>
      )}
    </Card>
  );
}
