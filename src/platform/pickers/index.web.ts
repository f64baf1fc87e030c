import type { PickedFile } from '@/core/storage';

/** Only browsers on phones and tablets open the camera for a file input. */
export const hasCamera = 'capture' in HTMLInputElement.prototype;

function fromFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
    chunks: async function* () {
      // Safari's streams are not iterable.
      const reader = file.stream().getReader();
      try {
        for (let next = await reader.read(); !next.done; next = await reader.read()) yield next.value;
      } finally {
        reader.releaseLock();
      }
    },
  };
}

function choose(options: { accept?: string; capture?: string }): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), options, { type: 'file', hidden: true });
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? fromFile(file) : null);
    };
    // Safari may drop an input that is not in the page before it answers.
    document.body.append(input);
    input.click();
  });
}

export const pickFile = (): Promise<PickedFile | null> => choose({});
export const pickPhoto = (): Promise<PickedFile | null> => choose({ accept: 'image/*' });
export const takePhoto = (): Promise<PickedFile | null> =>
  choose({ accept: 'image/*', capture: 'environment' });
