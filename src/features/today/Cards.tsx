import type { ReactElement, ReactNode } from 'react';
import { useRead } from '@/state/read';
import { Stack } from '@/ui/Stack';

const readNothing = async (_: unknown, key: string): Promise<string> => key;

/**
 * True once a screen's cards have had their first answers, and false again for a new `key`. Reads are answered in
 * turn, and a screen asks after its cards do, so it only has to wait for its own turn.
 */
export function useHaveCardsRead(key: string): boolean {
  return useRead(readNothing, key) !== undefined;
}

/** Cards that appear together, so that a late one never pushes another from under a thumb. */
export function Cards({ areRead, children }: { areRead: boolean; children: ReactNode }): ReactElement {
  return (
    <Stack gap="cards" style={!areRead && { display: 'none' }}>
      {children}
    </Stack>
  );
}
