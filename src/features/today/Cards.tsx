import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useServices } from '@/state/services';
import { Stack } from '@/ui/Stack';

/**
 * True once a screen's cards have had their first answers, and false again for a new `key`. A screen's effects run
 * after its cards', so their reads are already queued.
 */
export function useHaveCardsRead(key: string): boolean {
  const { store } = useServices();
  const [readKey, setReadKey] = useState<string | null>(null);
  useFocusEffect(useCallback(() => void store.afterQueued().then(() => setReadKey(key)), [store, key]));
  return readKey === key;
}

/** Cards that appear together, so that a late one never pushes another from under a thumb. */
export function Cards({ areRead, children }: { areRead: boolean; children: ReactNode }): ReactElement {
  return (
    <Stack gap="cards" style={!areRead && { display: 'none' }}>
      {children}
    </Stack>
  );
}
