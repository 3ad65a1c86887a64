import { attachmentFormats } from '@visual-ai-answer/contract';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PickedFile } from '../data/environment.ts';
import { pickedFileAt } from './picked-files';

export type PickerName = 'camera' | 'photos' | 'files';
/** Resolves to no files when the user cancels. `room` is how many more may be attached. */
export type Picker = (room: number) => Promise<PickedFile[] | 'refused'>;

/** Small print stays legible, at a fraction of the upload. */
const quality = 0.8;

/** A picker converts pictures but keeps their names, so the ending is taken from the copy. */
export function photosOf({ assets }: ImagePickerResult): PickedFile[] {
  const ending = /\.\w+$|$/;
  return (assets ?? []).map(({ uri, fileName }) =>
    pickedFileAt(uri, (fileName ?? 'Photo').replace(ending, ending.exec(uri)?.[0] ?? '')),
  );
}

const camera: Picker = async () =>
  (await requestCameraPermissionsAsync()).granted ? photosOf(await launchCameraAsync({ quality })) : 'refused';

// The system's own pickers need no permission: the app gets only what the user picks.
const photos: Picker = async (selectionLimit) =>
  photosOf(await launchImageLibraryAsync({ quality, selectionLimit, allowsMultipleSelection: selectionLimit > 1 }));

const files: Picker = async () => {
  const type = Object.values(attachmentFormats).flatMap(({ types }) => types);
  const { assets } = await getDocumentAsync({ type, multiple: true });
  return (assets ?? []).map(({ uri, name, mimeType }) => pickedFileAt(uri, name, mimeType));
};

// Before Android 10 the camera also needs access to all of the phone's storage, which the app does not ask for.
const cameraNeedsStorage = Platform.OS === 'android' && Platform.Version < 29;

export const pickers: Partial<Record<PickerName, Picker>> = { ...(!cameraNeedsStorage && { camera }), photos, files };
