import LockIcon from 'lucide-react-native/icons/lock';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';
import { MINUTE_MS, type Instant } from '@/core/time';
import { causeOf } from '@/core/wording';
import { appLockOn } from '@/data/lock';
import { deviceLock } from '@/platform/lock';
import type { DeviceLock } from '@/platform/lock/contract';
import { useLiveReading } from '@/state/read';
import { useAttempt } from '@/state/save';
import { useServices } from '@/state/services';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { space, useTheme } from '@/ui/theme';

/** Long enough to take a photo or answer a message without being asked again. */
const GRACE_MS = MINUTE_MS;

/** Covers the app until its owner is known. The screens stay mounted beneath, so a half-filled form survives. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const isOn = useLiveReading(deviceLock !== null, appLockOn.read, []).value;
  if (!deviceLock) return children;
  return isOn === undefined ? null : (
    <Gate lock={deviceLock} isOn={isOn}>
      {children}
    </Gate>
  );
}

function Gate({
  lock,
  isOn,
  children,
}: {
  lock: DeviceLock;
  isOn: boolean;
  children: ReactNode;
}): ReactElement {
  const { clock } = useServices();
  const attempt = useAttempt();
  const [state, setState] = useState<'open' | 'away' | 'locked'>(isOn ? 'locked' : 'open');
  const leftAt = useRef<Instant>(0);
  const open = useCallback(() => setState('open'), []);

  useEffect(() => {
    if (!isOn) return;
    const hide = (hidden: boolean): void =>
      void attempt('The app switcher’s preview is unchanged.', () => lock.hideInAppSwitcher(hidden));
    hide(true);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        leftAt.current = clock.now();
        setState((current) => (current === 'open' ? 'away' : current));
      } else if (appState === 'active') {
        // A clock that was set back must not lengthen the grace.
        const awayFor = clock.now() - leftAt.current;
        setState((current) =>
          current !== 'away' ? current : awayFor >= 0 && awayFor < GRACE_MS ? 'open' : 'locked',
        );
      }
    });
    return () => {
      subscription.remove();
      hide(false);
    };
  }, [attempt, clock, isOn, lock]);

  const isCovered = isOn && state !== 'open';
  return (
    <>
      <View style={styles.app} aria-hidden={isCovered}>
        {children}
      </View>
      {isCovered && (
        <lock.Cover>
          <LockScreen lock={lock} asks={state === 'locked'} onUnlock={open} />
        </lock.Cover>
      )}
    </>
  );
}

function LockScreen({
  lock,
  asks,
  onUnlock,
}: {
  lock: DeviceLock;
  asks: boolean;
  onUnlock(): void;
}): ReactElement {
  const { colors } = useTheme();
  const [problem, setProblem] = useState<string | null>(null);
  const unlock = useCallback(() => {
    // A phone whose passcode was removed has nothing to ask for, and its owner must still get in.
    lock
      .isAvailable()
      .then((isAvailable) => !isAvailable || lock.ask('Unlock Recovery Tracker'))
      .then(
        (isOwner) => isOwner && onUnlock(),
        (error: unknown) => setProblem(causeOf(error)),
      );
  }, [lock, onUnlock]);

  useEffect(() => {
    if (!asks) return;
    Keyboard.dismiss();
    unlock();
  }, [asks, unlock]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.bg }]}>
      <Icon icon={LockIcon} size={40} />
      <Text variant="section" heading={1} centered>
        Recovery Tracker is locked
      </Text>
      {problem && <Text centered>{problem}</Text>}
      <Button label="Unlock" variant="primary" onPress={unlock} />
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  cover: { alignItems: 'center', justifyContent: 'center', gap: space.page, padding: space.section },
});
