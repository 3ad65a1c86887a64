import { readFileSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';

/**
 * The receipts say "Harbour Bakery" and "Total 17.45". The HEIC lies on its side and has a location. The scan is that
 * receipt twice, fax-coded, the second time upside down.
 */
export function sampleFile(name: 'receipt.png' | 'receipt.heic' | 'scan.pdf' | 'locked.pdf'): Buffer {
  return readFileSync(new URL(`files/${name}`, import.meta.url));
}

/** A Word document with this XML as its body, and any further parts by name. */
export function sampleDocx(body: string, parts: Record<string, string> = {}): Buffer {
  const all = { ...parts, document: `<w:document><w:body>${body}</w:body></w:document>` };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(all).map(([name, xml]) => [`word/${name}.xml`, strToU8(xml)]))),
  );
}

export const docxParagraph = (text: string, properties = '') =>
  `<w:p><w:pPr>${properties}</w:pPr><w:r><w:t>${text}</w:t></w:r></w:p>`;
