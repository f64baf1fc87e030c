import type { ReactElement } from 'react';
import { Refusal } from '@/core/wording';
import { appLockOn } from '@/data/lock';
import { deviceLock } from '@/platform/lock';
import { useRead } from '@/state/read';
import { useAttempt, useSave } from '@/state/save';
import { useServices } from '@/state/services';
import { SwitchRow } from '@/ui/SwitchRow';

export function LockSettingsRow(): ReactElement | null {
  const { isDemo } = useServices();
  const isOn = useRead(appLockOn.read);
  const attempt = useAttempt();
  const save = useSave();
  const lock = deviceLock;
  if (!lock || isDemo || isOn === undefined) return null;

  const turn = (on: boolean): void =>
    void attempt('The lock is unchanged.', async () => {
      const isAvailable = await lock.isAvailable();
      if (on && !isAvailable) throw new Refusal('Set a passcode in your phone’s settings first.');
      // Asked both ways: to prove that the owner can get back in, and so that nobody else turns it off.
      if (!isAvailable || (await lock.ask(on ? 'Turn on the app lock' : 'Turn off the app lock')))
        await save((tx) => appLockOn.write(tx, on));
    });

  return (
    <SwitchRow
      label="App lock"
      detail="Asks for your face, fingerprint or passcode"
      value={isOn}
      onChange={turn}
    />
  );
}
