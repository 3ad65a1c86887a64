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

/** Hands a file to the system's share sheet, or to the browser's downloads. */
export async function shareFile({ name, type, text }: TextFile): Promise<void> {
  const folder = sharedFiles();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.create({ overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType: type });
}

/** The receiving app may read a file after the sheet has closed, so files stay until history is cleared. */
export const sharedFiles = () => new Directory(Paths.cache, 'shared');
