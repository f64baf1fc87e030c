import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOutlet } from './feedback-state';
import { Notices } from './Notices';
import { QuestionSheet } from './QuestionSheet';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';
import { space } from './theme';

/** A modal panel from the bottom edge. It is open for as long as it is rendered: `{editing && <Sheet …>}`. */
export function Sheet(props: SheetFrameProps): ReactElement {
  return <SheetFrame {...props} overlay={<SheetOutlet />} />;
}

/** iOS presents a second modal only from inside the first, so questions are asked from here too. */
function SheetOutlet(): ReactElement | null {
  const state = useOutlet('sheet', true);
  const { top } = useSafeAreaInsets();
  return (
    state && (
      <>
        <Notices state={state} edge={{ top: top + space.buttons }} />
        {state.question && <QuestionSheet question={state.question} />}
      </>
    )
  );
}
