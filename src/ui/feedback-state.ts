import { createContext, useContext, useEffect, useId, useRef } from 'react';

export interface Notice {
  id: number;
  message: string;
  undo?(): unknown;
}

export interface Question {
  title: string;
  message?: string;
  options: readonly { label: string; primary?: boolean }[];
  cancelLabel: string;
  /** The index of the chosen option, or null. */
  answer(index: number | null): void;
}

/** Somewhere that can show feedback. A sheet hides the screens under it, so it goes first. */
export interface Outlet {
  id: string;
  kind: 'screen' | 'sheet';
  /** It has just been opened, rather than come back to. */
  isNew: boolean;
}

export interface FeedbackState {
  toast: Notice | null;
  problem: Notice | null;
  announcement: Notice | null;
  question: Question | null;
  frontOutlet: Outlet | undefined;
  dismiss(notice: 'toast' | 'problem'): void;
}

export const FeedbackStateContext = createContext<FeedbackState | null>(null);
export const AddOutletContext = createContext<((outlet: Outlet) => () => void) | null>(null);

/** The feedback to show, if this is the outlet in front. */
export function useOutlet(kind: Outlet['kind'], isShowing: boolean): FeedbackState | null {
  const id = useId();
  const addOutlet = useContext(AddOutletContext);
  const state = useContext(FeedbackStateContext);
  const hasShown = useRef(false);
  useEffect(() => {
    if (!isShowing) return;
    const isNew = !hasShown.current;
    hasShown.current = true;
    return addOutlet?.({ id, kind, isNew });
  }, [addOutlet, id, kind, isShowing]);
  return state?.frontOutlet?.id === id ? state : null;
}
