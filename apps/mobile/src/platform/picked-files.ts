import { Directory, File, Paths } from 'expo-file-system';
import type { PickedFile, PickedFiles } from '../data/environment.ts';

export const receivedFiles = () => new Directory(Paths.cache, 'received');

/** Where the two pickers and Share leave their copies. */
export const pickedFolders = () => [
  new Directory(Paths.cache, 'ImagePicker'),
  new Directory(Paths.cache, 'DocumentPicker'),
  receivedFiles(),
];

/** The size is read from the copy, since a picker may give none, or that of a picture before it was compressed. */
export function pickedFileAt(uri: string, name: string, type?: string): PickedFile {
  return { uri, name, type, size: new File(uri).size ?? 0 };
}

export const pickedFiles: PickedFiles = {
  has: ({ uri }) => new File(uri).exists,

  discard({ uri }) {
    const copy = new File(uri);
    // Any other kind of address is the user's own original.
    if (uri.startsWith('file:') && copy.exists) copy.delete();
  },

  async upload({ uri }, url, { headers, signal, onProgress }) {
    const { body, ...reply } = await new File(uri).upload(url, {
      headers,
      signal,
      // A background session waits for a network instead of failing, and the user is waiting too.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
    return new Response(body, reply);
  },
};
