import { extractFormFields, extractImages, extractText, type ExtractedImage } from 'unpdf';
import { openPdf } from '../../retrieve/readers/pdf.ts';
import { requirePages } from './page-limit.ts';
import { requireModestStreams } from './pdf-streams.ts';
import { reflow } from './reflow.ts';

type Pdf = Awaited<ReturnType<typeof openPdf>>;

/** A scan may carry a stamp, a page number or the scanner's name as text. */
const SCAN_CHARS = 100;
/** Pictures that cover less of a page are logos. */
const SCAN_COVER = 0.1;
const SCAN_PIXELS = 4_000_000;

async function withPdf<Result>(bytes: Uint8Array, use: (pdf: Pdf) => Promise<Result>): Promise<Result> {
  const pdf = await openPdf(bytes);
  return use(pdf).finally(() => pdf.loadingTask.destroy());
}

/** Of the processes that read one PDF side by side, each takes every so many pages. */
export interface Share {
  index: number;
  count: number;
}

/** The text of the share's pages with what was filled into their forms, and the numbers of those that may be scans. */
export function readPdf(bytes: Uint8Array, maxPages: number, { index, count }: Share) {
  requireModestStreams(bytes);
  return withPdf(bytes, async (pdf) => {
    requirePages(pdf.numPages, maxPages);
    const filled = (await extractFormFields(pdf)).filter(({ value }) => value && value !== 'Off');
    const pages = Array<string>(pdf.numPages).fill('');
    const scans: number[] = [];
    for (let page = index + 1; page <= pdf.numPages; page += count) {
      const text = reflow((await extractText(pdf, { pages: [page] })).text.join('').replaceAll('\0', ''));
      const fields = filled.flatMap(({ name, value, pageNumber }) => (pageNumber === page ? `${name}: ${value}` : []));
      pages[page - 1] = [text, ...fields].join('\n');
      if (text.length < SCAN_CHARS) scans.push(page);
    }
    return { pages, scans };
  });
}

/** Scanners cut a page into strips or layers, which are put together again here. */
async function joined(images: ExtractedImage[]) {
  const { default: sharp } = await import('sharp');
  const opened = ({ data, width, height }: ExtractedImage) => sharp(data, { raw: { width, height, channels: 4 } });
  if (images.length === 1 && images[0]) return opened(images[0]);

  const boxes = images.map(({ bounds }) => bounds);
  const [left, right] = [Math.min(...boxes.map(({ x }) => x)), Math.max(...boxes.map(({ x, width }) => x + width))];
  const [bottom, top] = [Math.min(...boxes.map(({ y }) => y)), Math.max(...boxes.map(({ y, height }) => y + height))];
  const pixels = (points: number) => Math.floor(points * Math.sqrt(SCAN_PIXELS / (right - left) / (top - bottom)));
  const layers = images.map(async (image) => {
    const { x, y, width, height } = image.bounds;
    const raw = { width: pixels(width) + 1, height: pixels(height) + 1, channels: 4 as const };
    const input = await opened(image).resize(raw.width, raw.height, { fit: 'fill' }).raw().toBuffer();
    return { input, raw, left: pixels(x - left), top: pixels(top - y - height) };
  });
  const raw = { width: pixels(right - left) + 2, height: pixels(top - bottom) + 2, channels: 4 as const };
  const page = sharp({ create: { ...raw, background: 'white' } }).composite(await Promise.all(layers));
  return sharp(await page.raw().toBuffer(), { raw });
}

export function readScannedPage(bytes: Uint8Array, number: number): Promise<string> {
  return withPdf(bytes, async (pdf) => {
    const page = await pdf.getPage(number);
    const { width, height } = page.getViewport({ scale: 1 });
    const images = await extractImages(pdf, number);
    const covered = images.reduce((sum, { bounds }) => sum + bounds.width * bounds.height, 0);
    if (covered < width * height * SCAN_COVER) return '';
    const { textIn } = await import('./ocr/ocr.ts');
    return textIn((await joined(images)).rotate(page.rotate), 'columns');
  });
}
