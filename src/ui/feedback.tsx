import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { onForeground } from '@/platform/clock';
import { Announcer } from './Announcer';
import {
  AddOutletContext,
  FeedbackStateContext,
  type FeedbackState,
  type Notice,
  type Outlet,
  type Question,
} from './feedback-state';
import { Notices } from './Notices';
import { QuestionSheet } from './QuestionSheet';
import { size } from './theme';

export interface Feedback {
  /** Says what just happened, for a few seconds. */
  toast(toast: Omit<Notice, 'id'>): void;
  /** Says what went wrong, until it is dismissed, a save succeeds, or it has been read and left behind. */
  problem(message: string): void;
  confirm(question: {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
  }): Promise<boolean>;
  choose<Value>(question: {
    title: string;
    message?: string;
    options: readonly { value: Value; label: string; primary?: boolean }[];
    cancelLabel?: string;
  }): Promise<Value | null>;
  /** For screen readers only. */
  announce(message: string): void;
}

const NOTICE_MS = 4000;
const UNDO_MS = 10_000;
const READING_MS = 8000;

const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback needs a FeedbackProvider above it.');
  return feedback;
}

function usePassingNotice(): [Notice | null, (notice: Notice | null) => void] {
  const [notice, setNotice] = useState<Notice | null>(null);
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => setNotice(null), notice.undo ? UNDO_MS : NOTICE_MS);
    // A phone stops timers in the background, which would bring back an Undo that is hours old.
    const stop = onForeground(() => notice.undo && setNotice(null));
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [notice]);
  return [notice, setNotice];
}

let lastNoticeId = 0;

/** Phones are told to speak it; on the web, where this call does nothing, live regions do. */
function spoken(notice: Omit<Notice, 'id'>): Notice {
  AccessibilityInfo.announceForAccessibility(notice.message);
  return { ...notice, id: ++lastNoticeId };
}

/** Needs a SafeAreaProvider above it. The Screen or Sheet in front shows the feedback, clear of its own actions. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = usePassingNotice();
  const [announcement, setAnnouncement] = usePassingNotice();
  const [problem, setProblem] = useState<Notice | null>(null);
  const [questions, setQuestions] = useState<Question[]>([]);
  const [outlets, setOutlets] = useState<Outlet[]>([]);

  const isProblemRead = useRef(false);
  useEffect(() => {
    isProblemRead.current = false;
    const timer = problem && setTimeout(() => (isProblemRead.current = true), READING_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [problem]);

  // A toast follows a form that closes itself. It stays out of the next task, where Undo would sit beside Save.
  const isTouchedSinceToast = useRef(false);
  const noteTouch = (): false => {
    isTouchedSinceToast.current = true;
    return false;
  };

  const addOutlet = useCallback(
    (outlet: Outlet) => {
      if (outlet.kind === 'screen' && isProblemRead.current) setProblem(null);
      if (outlet.isNew && isTouchedSinceToast.current) setToast(null);
      setOutlets((others) => [outlet, ...others]);
      return () => setOutlets((all) => all.filter((other) => other !== outlet));
    },
    [setToast],
  );

  const feedback = useMemo((): Feedback => {
    const choose: Feedback['choose'] = ({ cancelLabel = 'Cancel', ...asked }) =>
      new Promise((resolve) => {
        const question: Question = {
          ...asked,
          cancelLabel,
          answer: (index) => {
            setQuestions((all) => all.filter((other) => other !== question));
            resolve(index === null ? null : (asked.options[index]?.value ?? null));
          },
        };
        setQuestions((waiting) => [...waiting, question]);
      });
    return {
      toast: (notice) => {
        if (notice.undo) setProblem(null);
        isTouchedSinceToast.current = false;
        setToast(spoken(notice));
      },
      problem: (message) => setProblem(spoken({ message })),
      announce: (message) => setAnnouncement(spoken({ message })),
      choose,
      confirm: async ({ confirmLabel, ...asked }) =>
        (await choose({ ...asked, options: [{ value: true, label: confirmLabel }] })) ?? false,
    };
  }, [setAnnouncement, setToast]);

  const frontOutlet = outlets.find(({ kind }) => kind === 'sheet') ?? outlets[0];
  const isInSheet = frontOutlet?.kind === 'sheet';
  // Only a sheet needs it, so that announcing a logged dose renders no screen again.
  const sheetAnnouncement = isInSheet ? announcement : null;
  const state = useMemo(
    (): FeedbackState => ({
      toast,
      problem,
      announcement: sheetAnnouncement,
      question: questions[0] ?? null,
      frontOutlet,
      dismiss: (notice) => (notice === 'toast' ? setToast : setProblem)(null),
    }),
    [toast, problem, sheetAnnouncement, questions, frontOutlet, setToast],
  );

  return (
    <FeedbackContext value={feedback}>
      <AddOutletContext value={addOutlet}>
        <FeedbackStateContext value={state}>
          <View style={{ flex: 1 }} onStartShouldSetResponderCapture={noteTouch}>
            {children}
          </View>
        </FeedbackStateContext>
      </AddOutletContext>
      {!state.frontOutlet && <Notices state={state} edge={{ bottom: 2 * size.action }} />}
      <Announcer notice={isInSheet ? null : announcement} />
      {state.question && !isInSheet && <QuestionSheet question={state.question} />}
    </FeedbackContext>
  );
}
