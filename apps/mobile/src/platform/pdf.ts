import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sharedFile } from './sharing';

/** In points. */
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'VE'];
/** Only iOS reads these. Android takes the page's own `@page` margins. */
const margins = { top: 45, right: 45, bottom: 45, left: 45 };

/** Makes a PDF of a whole HTML document, and hands it to the share sheet or the browser's print dialog. */
export async function sharePdf(name: string, html: string): Promise<void> {
  const paper = LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? LETTER : A4;
  const { uri } = await printToFileAsync({ html, margins, ...paper });
  const file = sharedFile(name);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
