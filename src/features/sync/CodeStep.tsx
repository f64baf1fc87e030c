import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { RecoveryCodeSchema } from '@/core/sync/recovery-code';
import { WEBDAV_FOLDER } from '@/core/sync/webdav';
import { causeOf } from '@/core/wording';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

interface CodeStepProps {
  /** The code that was just shown, or null when the server's folder already has one. */
  expected: string | null;
  onSubmit(code: string): Promise<void>;
  onBack(): void;
}

export function CodeStep({ expected, onSubmit, onBack }: CodeStepProps): ReactElement {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [isBusy, setBusy] = useState(false);

  const submit = async (): Promise<void> => {
    const code = v.safeParse(RecoveryCodeSchema, typed);
    if (!code.success) return setError(code.issues[0].message);
    if (expected && code.output !== expected)
      return setError('This is not the code that was shown. Go back to see it again.');
    setError(undefined);
    setBusy(true);
    await onSubmit(code.output).catch((failure: unknown) => setError(causeOf(failure)));
    setBusy(false);
  };

  return (
    <Screen
      title={expected ? 'Confirm the code' : 'Enter your code'}
      onBack={onBack}
      footer={<Button label="Start syncing" busy={isBusy} onPress={submit} />}
    >
      <Card>
        <Text>
          {expected
            ? 'Type or paste the code from your copy, to be sure that the copy is right.'
            : 'This server already holds your data. A device that syncs with it shows the code in Settings, under Sync.'}
        </Text>
        <TextField
          label="Recovery code"
          hint="Spaces and capitals don’t matter."
          value={typed}
          onChange={setTyped}
          error={error}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
        {!expected && (
          <Text variant="secondary">
            If the code is lost, that copy can’t be read. To start afresh, remove the folder “{WEBDAV_FOLDER}”
            from the server.
          </Text>
        )}
      </Card>
    </Screen>
  );
}
