import { limits } from '@visual-ai-answer/contract';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';
import type { PickedFile } from '../data/environment.ts';
import { recordCrash } from './monitoring';
import { pickedFileAt, receivedFiles } from './picked-files';
import { photosOf } from './pickers';

/** Both are empty when the other app handed over nothing that can be read. */
export interface Shared {
  text: string;
  files: PickedFile[];
}

const nothing: Shared = { text: '', files: [] };
const isWords = ({ shareType }: SharePayload) => shareType === 'text' || shareType === 'url';

async function received(name: string, type: string | undefined, fill: (copy: File) => Promise<void>) {
  receivedFiles().create({ idempotent: true });
  const copy = new File(receivedFiles(), randomUUID());
  await fill(copy);
  return pickedFileAt(copy.uri, name, type);
}

/** Resolving a share also fetches its links, so only Android's files are: they have no names otherwise, and come alone. */
async function filesIn(payloads: SharePayload[]): Promise<PickedFile[]> {
  const files = payloads.filter((payload) => !isWords(payload));
  const resolved = Platform.OS === 'android' && files.length > 0 ? await getResolvedSharedPayloadsAsync() : [];
  return Promise.all(
    files.map(({ value, mimeType }, index) => {
      const file = new File(resolved[index]?.contentUri ?? value);
      return received(file.name, mimeType, (copy) => file.copy(copy));
    }),
  );
}

/** Clearing a share deletes its files, so they are copied first. */
async function take(payloads: SharePayload[]): Promise<Shared> {
  try {
    const files = await filesIn(payloads);
    const text = [...new Set(payloads.filter(isWords).map(({ value }) => value))].join(' ');
    if (text.length <= limits.questionChars) return { text, files };
    return { text: '', files: [...files, await received('Shared text.txt', 'text/plain', (copy) => copy.write(text))] };
  } finally {
    clearSharedPayloads();
  }
}

/** Hands over what other apps share with this one, now and from now on. Returns a function that stops it. */
export function watchShares(onShared: (shared: Shared) => void): (() => void) | undefined {
  let last = Promise.resolve();
  function look(isExpected = false) {
    last = last
      .then(async () => {
        const payloads = getSharedPayloads();
        if (payloads.length > 0 || isExpected) onShared(await take(payloads));
      })
      .catch((error: unknown) => {
        recordCrash(error);
        onShared(nothing);
      });
  }

  look();
  // Android may close the app while its camera is open. The photo then arrives at the next start.
  getPendingResultAsync().then((result) => {
    if (result && 'assets' in result && result.assets) onShared({ text: '', files: photosOf(result) });
  }, recordCrash);

  const subscription =
    Platform.OS === 'android'
      ? Linking.addEventListener('url', ({ url }) => url.endsWith('://expo-sharing') && look(true))
      : AppState.addEventListener('change', (state) => state === 'active' && look());
  return () => subscription.remove();
}
