import { useState, type ReactElement } from 'react';
import { PAIN_KINDS, painMarkId, regionName, sideOf, type MarkedPlace } from '@/core/body';
import { capitalised, joinDetails } from '@/core/wording';
import { removePainMark, savePainMarks } from '@/data/check-ins';
import { useCloseGuard } from '@/state/leave-guard';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Chips } from '@/ui/Chips';
import { Field } from '@/ui/Field';
import { ScorePad } from '@/ui/ScorePad';
import { Sheet } from '@/ui/Sheet';
import { useLargeText } from '@/ui/text-size';
import { MarkPreview } from './MarkPreview';

const KINDS = PAIN_KINDS.map((kind) => ({ value: kind, label: capitalised(kind) }));

interface MarkSheetProps {
  mark: MarkedPlace;
  /** The day's saved marks, which may include this one. */
  saved: readonly MarkedPlace[];
  onClose(): void;
}

export function MarkSheet({ mark, saved, onClose }: MarkSheetProps): ReactElement {
  const save = useSave();
  const [intensity, setIntensity] = useState(mark.intensity);
  const [kind, setKind] = useState(mark.kind);
  const close = useCloseGuard(intensity !== mark.intensity || kind !== mark.kind, onClose);
  const [name, side] = [regionName(mark.region), sideOf(mark.region)];
  const others = saved.filter((other) => painMarkId(other) !== painMarkId(mark));
  const isSaved = others.length < saved.length;
  const [sheetHeight, setSheetHeight] = useState(0);
  // At large text the sheet fills the screen.
  const showsBody = !useLargeText();

  async function submit(): Promise<void> {
    if (await save((tx) => savePainMarks(tx, [{ ...mark, intensity, kind }]), { announce: `${name} marked` }))
      onClose();
  }
  async function remove(): Promise<void> {
    if (await save((tx) => removePainMark(tx, mark), { toast: `${name} removed` })) onClose();
  }

  return (
    <>
      {showsBody && <MarkPreview marks={[{ ...mark, intensity }, ...others]} sheetHeight={sheetHeight} />}
      <Sheet
        undimmed={showsBody}
        onPanelLayout={({ nativeEvent }) => setSheetHeight(nativeEvent.layout.height)}
        title={name}
        subtitle={joinDetails(capitalised(mark.view), side && `your ${side}`)}
        onClose={close}
        action={isSaved && <Button label="Remove" variant="neutral" onPress={remove} />}
        footer={<Button label="Save mark" onPress={submit} />}
      >
        <Field label="Intensity">
          <ScorePad label="Intensity" value={intensity} onChange={setIntensity} />
        </Field>
        <Chips label="Kind" optional options={KINDS} value={kind} onChange={setKind} />
      </Sheet>
    </>
  );
}
