import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

// The headless shell opens no browser window around each page, which saves a quarter of a test's time.
const names = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const macChrome = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

export function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = names.flatMap((name) => folders.map((folder) => join(folder, name)));
  return [process.env.CHROMIUM, ...onPath, macChrome, chromium.executablePath()].find(
    (path) => path && existsSync(path),
  );
}

export const launchOptions = {
  executablePath: findChromium(),
  // Only loopback resolves, so that no test can reach an outside host. Maps need WebGL without a GPU,
  // but the rest of a page is drawn far more cheaply without the emulated one.
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    '--enable-unsafe-swiftshader',
    '--disable-gpu-compositing',
  ],
};

export const phone = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-US' };
