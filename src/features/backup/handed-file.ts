import { useCallback } from 'react';
import type { PickedFile } from '@/core/storage';
import { useNavigator } from '@/state/routes';

/** A file cannot travel in a route's parameters, which are part of the address. */
let handed: PickedFile | null = null;

/** Opens the Restore screen on a file that was chosen elsewhere. */
export function useOpenBackup(): (file: PickedFile) => void {
  const navigator = useNavigator();
  return useCallback(
    (file) => {
      handed = file;
      navigator.navigate('Restore');
    },
    [navigator],
  );
}

export function takeHandedFile(): PickedFile | null {
  const file = handed;
  handed = null;
  return file;
}
