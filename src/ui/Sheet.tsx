import type { ReactElement } from 'react';
import { Announcer } from './Announcer';
import { useOutlet } from './feedback-state';
import { useIsInFront } from './in-front';
import { Notices } from './Notices';
import { QuestionSheet } from './QuestionSheet';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

/**
 * A modal panel from the bottom edge, or a dialog on a large screen. It is open for as long as it is rendered:
 * `{editing && <Sheet …>}`. If the browser's Back or a reminder shows another screen, it waits on its own.
 */
export function Sheet(props: SheetFrameProps): ReactElement | null {
  return useIsInFront() ? <SheetFrame {...props} notices={<SheetOutlet />} /> : null;
}

/** iOS presents a second modal only from inside the first, so questions are asked from here too. */
function SheetOutlet(): ReactElement | null {
  const state = useOutlet('sheet', true);
  return (
    state && (
      <>
        <Notices state={state} edge={{ top: 0 }} />
        <Announcer notice={state.announcement} />
        {state.question && <QuestionSheet question={state.question} />}
      </>
    )
  );
}
