import { useEffect, useRef, useState } from 'react';
import { readImportFile, type FileToImport, type ImportFile } from '@/core/import';
import type { PickedFile } from '@/core/storage';
import type { Clock } from '@/core/time';
import { causeOf, Refusal } from '@/core/wording';
import { nextTurn, whileAwake } from '@/platform/long-task';
import { useServices } from '@/state/services';

const PIECE_BYTES = 16_384;
const LONGEST_TURN_MS = 25;

type Reading =
  | { is: 'reading'; name: string; percent: number }
  | { is: 'refused'; name: string; reason: string }
  | { is: 'read'; name: string; content: Exclude<ImportFile, { kind: 'backup' }> };

/** The same file in small pieces, with pauses in which the screen can draw. `onPause` may throw to stop it. */
function paced(file: PickedFile, clock: Clock, onPause: (percent: number) => void): FileToImport {
  async function* chunks(): AsyncGenerator<Uint8Array> {
    let [bytesRead, turnStart] = [0, clock.now()];
    for await (const chunk of file.chunks()) {
      for (let at = 0; at < chunk.length; at += PIECE_BYTES) {
        yield chunk.subarray(at, at + PIECE_BYTES);
        if (Math.abs(clock.now() - turnStart) < LONGEST_TURN_MS) continue;
        await nextTurn();
        onPause(Math.floor((100 * (bytesRead + at)) / file.size));
        turnStart = clock.now();
      }
      bytesRead += chunk.length;
    }
  }
  return { size: file.size, chunks };
}

interface FileReading {
  reading: Reading | null;
  read(file: PickedFile): Promise<void>;
  /** Stops and forgets the file. Nothing has been stored. */
  clear(): void;
}

export function useFileReading(onBackup: (file: PickedFile) => void): FileReading {
  const { clock } = useServices();
  const [reading, setReading] = useState<Reading | null>(null);
  const wanted = useRef<PickedFile | null>(null);
  useEffect(() => () => void (wanted.current = null), []);

  const clear = (): void => {
    wanted.current = null;
    setReading(null);
  };

  const read = async (file: PickedFile): Promise<void> => {
    const { name } = file;
    wanted.current = file;
    setReading({ is: 'reading', name, percent: 0 });
    const onPause = (percent: number): void => {
      if (wanted.current !== file) throw new Refusal('Cancelled.');
      setReading((shown) =>
        shown?.is === 'reading' && shown.percent !== percent ? { ...shown, percent } : shown,
      );
    };
    try {
      const content = await whileAwake(() => readImportFile(paced(file, clock, onPause)));
      if (wanted.current !== file) return;
      if (content.kind !== 'backup') return setReading({ is: 'read', name, content });
      clear();
      onBackup(file);
    } catch (error) {
      if (wanted.current === file) setReading({ is: 'refused', name, reason: causeOf(error) });
    }
  };

  return { reading, read, clear };
}
