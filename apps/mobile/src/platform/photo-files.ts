import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { PhotoFiles } from '../data/environment.ts';
import { pickedFolders } from './picked-files';
import { sharedFiles } from './sharing';

function folder(): Directory {
  const directory = new Directory(Paths.document, 'saved-photos');
  directory.create({ idempotent: true });
  return directory;
}

const nameOf = (url: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, url);

export const photoFiles: PhotoFiles = {
  async keep(url) {
    const file = new File(folder(), await nameOf(url));
    // Android leaves a partial file when a download breaks off, so it gets its name only once it is whole.
    const download = await File.downloadFileAsync(url, new File(folder(), 'download'), { idempotent: true });
    await download.move(file);
    return file.uri;
  },

  async keepOnly(urls) {
    const names = await Promise.all(urls.map(nameOf));
    const wanted = new Set(names);
    const files = new Map(
      folder()
        .list()
        .map((file) => [file.name, file]),
    );
    for (const [name, file] of files) if (!wanted.has(name)) file.delete();
    return names.map((name) => files.get(name)?.uri);
  },

  async emptyCaches() {
    for (const cached of [sharedFiles(), ...pickedFolders()]) if (cached.exists) cached.delete();
    await Image.clearDiskCache();
  },
};
