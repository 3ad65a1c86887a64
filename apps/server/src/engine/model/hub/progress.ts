import type { Logger } from 'pino';

const BAR_WIDTH = 24;

export const megabytes = (bytes: number) => `${Math.round(bytes / 1e6).toLocaleString('en')} MB`;

/** Redraws a bar in a terminal, and elsewhere logs one line for each tenth. */
export function progressBar(name: string, log: Logger): (done: number, total: number) => void {
  const terminal = process.stderr.isTTY;
  let shown = -1;
  return (done, total) => {
    const share = total > 0 ? done / total : 0;
    const step = Math.floor(share * (terminal ? 1000 : 10));
    if (step === shown) return;
    shown = step;
    const bar = '█'.repeat(Math.floor(share * BAR_WIDTH)).padEnd(BAR_WIDTH, '░');
    const progress = `${bar} ${Math.floor(share * 100)}% of ${megabytes(total)}`;
    if (terminal) process.stderr.write(`\r\x1b[KDownloading the model ${progress}${share === 1 ? '\n' : '\r'}`);
    else log.info(`Downloading ${name} ${progress}`);
  };
}
