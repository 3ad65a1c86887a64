import { unzipSync } from 'fflate';
import { Unreadable } from '../unreadable.ts';
import { numberingOf } from './docx/numbering.ts';
import { pagesOf } from './docx/pages.ts';
import { joinPages, type Content, type RawFile } from './reader.ts';

/** Five hundred pages of tables are about half of this. */
const UNPACKED_BYTES = 60_000_000;
const wanted = /^word\/(?:document\d*|numbering|styles|header\d+|footer\d+|footnotes|endnotes)\.xml$/;

/** Only the parts with text are unpacked, and none past the size that it declares. */
function partsOf(bytes: Uint8Array): [name: string, xml: string][] {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!wanted.test(name)) return false;
      if ((unpacked += originalSize) <= UNPACKED_BYTES) return true;
      throw new Unreadable(`it is too large once unpacked, over ${UNPACKED_BYTES / 1e6} MB`, 'file_too_heavy');
    },
  });
  return Object.entries(parts).map(([name, xml]) => [name.slice('word/'.length), new TextDecoder().decode(xml)]);
}

export function read({ bytes }: RawFile): Content {
  const parts = partsOf(bytes);
  const named = (...starts: string[]) =>
    parts.flatMap(([name, xml]) => (starts.some((start) => name.startsWith(start)) ? xml : []));
  const [body] = named('document');
  if (!body) throw new Unreadable('it is an archive with no Word document in it', 'file_mislabelled');

  const numbering = numberingOf(named('numbering', 'styles'));
  const textOf = (xmls: string[]) => [...new Set(xmls.flatMap((xml) => pagesOf(xml, numbering)))].join('\n');
  const pages = pagesOf(body, numbering);
  pages[0] = `${textOf(named('header'))}\n${pages[0]}`;
  pages.push(`${pages.pop()}\n${textOf(named('footnotes', 'endnotes', 'footer'))}`);
  return joinPages(pages.map((page) => page.trim()));
}
