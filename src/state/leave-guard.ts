import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { warnBeforeClosing } from '@/platform/address';
import { useFeedback } from '@/ui/feedback';

const DISCARD = { title: 'Discard your changes?', confirmLabel: 'Discard', cancelLabel: 'Keep editing' };

/**
 * Asks before a changed form is left, by any route: a button, a swipe, Back, or closing the tab.
 * Call the returned function once the form is saved. It leaves without asking, by default to the screen before.
 */
export function useLeaveGuard(changed: boolean): (leave?: () => void) => void {
  const navigation = useNavigation();
  const feedback = useFeedback();
  const saved = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    if (saved.current || (await feedback.confirm(DISCARD))) navigation.dispatch(data.action);
  });
  useEffect(() => (changed ? warnBeforeClosing() : undefined), [changed]);

  return useCallback(
    (leave = navigation.goBack) => {
      saved.current = true;
      leave();
    },
    [navigation],
  );
}

/** The same for a form in a sheet: gives the sheet's `onClose`. */
export function useCloseGuard(changed: boolean, close: () => void): () => Promise<void> {
  const feedback = useFeedback();
  useLeaveGuard(changed);
  return async () => {
    if (!changed || (await feedback.confirm(DISCARD))) close();
  };
}
