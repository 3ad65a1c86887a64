import type { TextFile } from './sharing';

/** Many desktop browsers have no share sheet. */
export const canShareText = 'share' in navigator;

export async function shareText(text: string): Promise<void> {
  // It rejects when the user closes the sheet.
  await navigator.share({ text }).catch(() => undefined);
}

const DOWNLOAD_MS = 60_000;

export async function shareFile({ name, type, text }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
}

export const openFile = shareFile;
