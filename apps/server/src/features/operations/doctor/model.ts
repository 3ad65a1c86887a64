import type { Config } from '../../../base/settings/config.ts';
import { DEFAULT_MODEL, locateModel } from '../../../engine/model/embedded/model-file.ts';
import { endpointModel } from '../../../engine/model/endpoint/endpoint.ts';
import { createLog } from '../../../base/log.ts';
import { Finding, type Check } from './check.ts';

async function tryEndpoint(config: Config, url: string): Promise<string> {
  // The client tells users little, and its log tells the operator what to change.
  const advice: string[] = [];
  const log = createLog('error', { write: (line) => advice.push((JSON.parse(line) as { msg: string }).msg) });
  const releases: (() => unknown)[] = [];
  const model = endpointModel(url, { config, log, onClose: (release) => releases.push(release) });
  const messages = [{ role: 'user' as const, content: 'Say hello.' }];
  const start = performance.now();
  try {
    const reply = model.text({ system: 'Be brief.', messages, maxTokens: 256 }, AbortSignal.timeout(120_000));
    const words = reply[Symbol.asyncIterator]();
    await words.next();
    await words.return?.();
    return `Its first word came after ${Math.round(performance.now() - start)} ms.`;
  } catch (error) {
    if (advice[0]) throw new Finding(advice[0]);
    throw error;
  } finally {
    for (const release of releases) release();
  }
}

function findModelFile(config: Config): string {
  const name = config.MODEL_FILE ?? DEFAULT_MODEL;
  const found = locateModel(name, { config, log: createLog('silent'), onClose() {} });
  if (typeof found === 'string') return `${found} is on disk. It was not loaded.`;
  if (config.MODEL_FILE || config.PUBLIC_SOURCES === 'on') return `The first start downloads ${name}.`;
  return 'None is set, so answers are quoted passages and skills are off.';
}

export function modelCheck(config: Config): Check {
  const { MODEL_URL, MODEL_REPLAY } = config;
  return {
    name: 'Model',
    async run() {
      if (MODEL_URL) return tryEndpoint(config, MODEL_URL);
      return MODEL_REPLAY ? `Recorded answers from ${MODEL_REPLAY}` : findModelFile(config);
    },
    fixes: {
      busy: 'It is over its rate limit, or slower than MODEL_STALL_MS allows.',
      otherwise: MODEL_URL ? 'Check that MODEL_NAME is a chat model.' : 'Correct MODEL_FILE.',
    },
  };
}
