import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface TextFile {
  name: string;
  /** Its MIME type. */
  type: string;
  text: string;
}

export const canShareText: boolean = true;

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

export function sharedFile(name: string): File {
  const folder = sharedFiles();
  folder.create({ idempotent: true });
  return new File(folder, name);
}

async function written({ name, text }: TextFile): Promise<File> {
  const file = sharedFile(name);
  file.create({ overwrite: true });
  await file.write(text);
  return file;
}

/** Hands a file to the system's share sheet, or to the browser's downloads. */
export async function shareFile(file: TextFile): Promise<void> {
  await shareAsync((await written(file)).uri, { mimeType: file.type });
}

/** Opens a file in the app for its type. Calendars import a file that is opened, but are not on the share sheet. */
export async function openFile(file: TextFile): Promise<void> {
  const [saved, options] = [await written(file), { mimeType: file.type }];
  await ((await saved.canPreview(options)) ? saved.preview(options) : shareAsync(saved.uri, options));
}

/** The receiving app may read a file after the sheet has closed, so files stay until history is cleared. */
export const sharedFiles = () => new Directory(Paths.cache, 'shared');
