import { useState, type ReactElement } from 'react';
import { PAIN_KINDS, regionName, sideOf, type MarkedPlace } from '@/core/body';
import { capitalised, joinDetails } from '@/core/wording';
import { removePainMark, savePainMarks } from '@/data/check-ins';
import { useCloseGuard } from '@/state/leave-guard';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Chips } from '@/ui/Chips';
import { ScorePad } from '@/ui/ScorePad';
import { Sheet } from '@/ui/Sheet';

const KINDS = PAIN_KINDS.map((kind) => ({ value: kind, label: capitalised(kind) }));

interface MarkSheetProps {
  mark: MarkedPlace;
  isSaved: boolean;
  onClose(): void;
}

export function MarkSheet({ mark, isSaved, onClose }: MarkSheetProps): ReactElement {
  const save = useSave();
  const [intensity, setIntensity] = useState(mark.intensity);
  const [kind, setKind] = useState(mark.kind);
  const close = useCloseGuard(intensity !== mark.intensity || kind !== mark.kind, onClose);
  const [name, side] = [regionName(mark.region), sideOf(mark.region)];

  async function submit(): Promise<void> {
    if (await save((tx) => savePainMarks(tx, [{ ...mark, intensity, kind }]), { announce: `${name} marked` }))
      onClose();
  }
  async function remove(): Promise<void> {
    if (await save((tx) => removePainMark(tx, mark), { toast: `${name} removed` })) onClose();
  }

  return (
    <Sheet
      title={name}
      subtitle={joinDetails(capitalised(mark.view), side && `your ${side}`)}
      onClose={close}
      action={isSaved && <Button label="Remove" variant="neutral" onPress={remove} />}
      footer={<Button label="Save mark" onPress={submit} />}
    >
      <ScorePad label="Intensity" value={intensity} onChange={setIntensity} />
      <Chips label="Kind" optional options={KINDS} value={kind} onChange={setKind} />
    </Sheet>
  );
}
