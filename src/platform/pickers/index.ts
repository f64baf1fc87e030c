import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { File, FileMode } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PickedFile } from '@/core/storage';
import { Refusal } from '@/core/wording';
import { temporaryFile } from '../files/cache';

const CHUNK_BYTES = 256 * 1024;

export const hasCamera = true;

/** The size comes from our own copy: what pickers report may be missing, or describe the original. */
async function fromCopy(uri: string, name: string): Promise<PickedFile> {
  const file = temporaryFile('picked');
  // Left where the picker put it, the copy would outlast the record that it was picked for.
  await new File(uri).move(file);
  return {
    name,
    size: file.size,
    bytes: () => file.bytes(),
    chunks: async function* () {
      const handle = file.open(FileMode.ReadOnly);
      try {
        for (
          let chunk = await handle.readBytes(CHUNK_BYTES);
          chunk.length > 0;
          chunk = await handle.readBytes(CHUNK_BYTES)
        )
          yield chunk;
      } finally {
        handle.close();
      }
    },
  };
}

async function fromPhoto(result: ImagePickerResult): Promise<PickedFile | null> {
  const [photo] = result.assets ?? [];
  return photo ? fromCopy(photo.uri, photo.fileName ?? 'Photo') : null;
}

/** Any file, or null when the person cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  try {
    const [{ uri, name }] = await pick();
    // The copy gets a name of ours, since a provider's may hold anything.
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'picked' }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') throw new Error(copy.copyError);
    return await fromCopy(copy.localUri, name ?? 'File');
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

export async function pickPhoto(): Promise<PickedFile | null> {
  const { Compatible } = UIImagePickerPreferredAssetRepresentationMode;
  return fromPhoto(
    await launchImageLibraryAsync({ mediaTypes: ['images'], preferredAssetRepresentationMode: Compatible }),
  );
}

export async function takePhoto(): Promise<PickedFile | null> {
  if (!(await requestCameraPermissionsAsync()).granted) {
    throw new Refusal(
      'The camera is turned off for this app. Allow it in your phone’s settings, or choose a photo.',
    );
  }
  return fromPhoto(await launchCameraAsync({ mediaTypes: ['images'] }));
}
