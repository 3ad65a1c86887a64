import { chromium, type Page } from '@playwright/test';
import type { Source } from '@visual-ai-answer/contract';
import { escapeUTF8 } from 'entities';
import { marked } from 'marked';
import sharp from 'sharp';
import { ask, button, followUp, followUpField, goBack } from '../../e2e/answer/actions.ts';
import { launchOptions, phone } from '../../e2e/support/browser.ts';
import type { AppServer } from '../../e2e/support/server.ts';
import { signIn } from '../../e2e/support/sign-in.ts';
import type { Question } from './folder.ts';

const { width } = phone.viewport;
const COLUMN = { height: 1_250, gap: 24 };
const HEADER = 56;
const TALLEST = 6_000;
/** For pictures and maps to be drawn. */
const SETTLE_MS = 700;

const plainStyle = `body { font: 16px/1.5 sans-serif; margin: 20px; color: #1b1a17; overflow-wrap: break-word }
  h1, h2, h3 { font-size: 1.2em } ul, ol { padding-left: 24px } small { color: #666 } sup { color: #06c }
  table { border-collapse: collapse; display: block; overflow: auto; font-size: 14px } td, th { border: 1px solid #ccc; padding: 6px }
  pre { background: #f4f4f4; padding: 10px; overflow: auto } blockquote { border-left: 3px solid #ccc; margin: 0; padding-left: 12px }`;

/** A long screen, cut into columns that stand side by side. */
async function inColumns(screen: Buffer): Promise<Buffer> {
  const { height } = await sharp(screen).metadata();
  const count = Math.ceil(height / COLUMN.height);
  const columns = Array.from({ length: count }, async (_, at) => {
    const top = at * COLUMN.height;
    const part = { left: 0, top, width, height: Math.min(COLUMN.height, height - top) };
    return { input: await sharp(screen).extract(part).toBuffer(), left: at * (width + COLUMN.gap), top: 0 };
  });
  const size = { width: count * (width + COLUMN.gap) - COLUMN.gap, height: Math.min(height, COLUMN.height) };
  return sharp({ create: { ...size, channels: 3, background: '#888' } })
    .composite(await Promise.all(columns))
    .png()
    .toBuffer();
}

async function attach(page: Page, { name, text }: NonNullable<Question['file']>): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Attach a photo or file').filter({ visible: true }).click();
  const uploaded = page.waitForResponse(/\/attachments\?/);
  await (await chooser).setFiles({ name, buffer: Buffer.from(text), mimeType: '' });
  await uploaded;
}

/** The app in Chromium, and beside it a page that shows plain Markdown. */
export async function openScreens(server: AppServer, email: string) {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ ...phone, reducedMotion: 'reduce' });
  const plain = await browser.newPage({ viewport: { width, height: 100 } });
  let asked: Question | undefined;
  let answerId = '';
  await page.route('**/answers', (route) => {
    const request = route.request().postDataJSON() as { id: string };
    answerId = request.id;
    return route.continue({ postData: { ...request, locale: asked?.locale, timeZone: asked?.timeZone } });
  });
  await signIn(page, server, email);

  return {
    /** Returns the answer's id once it has ended. */
    async ask(question: Question): Promise<string> {
      if (asked && !question.parent) await goBack(page);
      asked = question;
      if (question.file) await attach(page, question.file);
      const sent = page.waitForResponse('**/answers');
      await (question.parent ? followUp : ask)(page, question.text);
      await sent;
      await button(page, 'Another answer').last().waitFor();
      await followUpField(page).waitFor();
      return answerId;
    },

    /** The header, and the last turn from its question to its end. */
    async ofApp({ text, parent }: Question): Promise<Buffer> {
      await page.setViewportSize({ width, height: TALLEST });
      await page.waitForTimeout(SETTLE_MS);
      const main = page.getByRole('main').filter({ visible: true });
      const start = await main.getByRole('heading', { name: text }).last().boundingBox();
      const end = await main
        .getByRole('button')
        .filter({ visible: true })
        .evaluateAll(
          (buttons, limit) =>
            Math.max(...buttons.map((each) => each.getBoundingClientRect().bottom).filter((y) => y < limit)),
          TALLEST - 200,
        );
      const y = parent ? (start?.y ?? 0) - 4 : HEADER;
      const [header, turn] = [
        await page.screenshot({ clip: { x: 0, y: 0, width, height: HEADER } }),
        await page.screenshot({ clip: { x: 0, y, width, height: end + 12 - y } }),
      ];
      const screen = await sharp(turn)
        .extend({ top: HEADER })
        .composite([{ input: header, top: 0, left: 0 }])
        .toBuffer();
      await page.setViewportSize(phone.viewport);
      return inColumns(screen);
    },

    /** The same reply without its directions, and with its sources. */
    async ofMarkdown(question: string, markdown: string, sources: Source[]): Promise<Buffer> {
      const reply = await marked(markdown.replace(/^[ \t]*::\w+.*$/gm, ''), { breaks: true });
      const listed = sources.map(
        ({ n, title, publisher }) =>
          `[${n}] <a href="#">${escapeUTF8(title)}</a> <small>${escapeUTF8(publisher)}</small>`,
      );
      const list = listed.length > 0 ? `<h2>Sources</h2>${listed.join('<br>')}` : '';
      await plain.setContent(`<style>${plainStyle}</style><h1>${escapeUTF8(question)}</h1>${reply}${list}`);
      return inColumns(await plain.screenshot({ fullPage: true }));
    },

    close: () => browser.close(),
  };
}
