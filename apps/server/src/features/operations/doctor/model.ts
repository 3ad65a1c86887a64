import { createLog } from '../../../base/log.ts';
import type { Config } from '../../../base/settings/config.ts';
import type { ModelPlatform } from '../../../engine/model/answer-model.ts';
import { createAnswerModel } from '../../../engine/model/choose-model.ts';
import { embeddedModelName } from '../../../engine/model/embedded/default-model.ts';
import { locateModel } from '../../../engine/model/embedded/model-file.ts';
import { Finding, type Check } from '../../../base/check.ts';
import { tryModel } from './model-trial.ts';

function withoutTrial(platform: ModelPlatform): string | undefined {
  const { MODEL_URL, MODEL_REPLAY } = platform.config;
  if (MODEL_URL) return undefined;
  if (MODEL_REPLAY) return `Recorded answers from ${MODEL_REPLAY}`;
  const name = embeddedModelName(platform);
  if (!name) return 'None is set, so questions get only search results and skills are off.';
  return typeof locateModel(name, platform) === 'string' ? undefined : `The first start downloads ${name}.`;
}

async function checkModel(config: Config): Promise<string> {
  // The model tells users little, and its log tells the operator what to change.
  const advice: string[] = [];
  const log = createLog('error', { write: (line) => advice.push((JSON.parse(line) as { msg: string }).msg) });
  const releases: (() => unknown)[] = [];
  const platform: ModelPlatform = { config, log, onClose: (release) => releases.push(release) };
  try {
    return withoutTrial(platform) ?? (await tryModel(createAnswerModel(platform)));
  } catch (error) {
    throw advice[0] ? new Finding(advice[0]) : error;
  } finally {
    await Promise.all(releases.map((release) => release()));
  }
}

export function modelCheck(config: Config): Check {
  return {
    name: 'Model',
    run: () => checkModel(config),
    fixes: { otherwise: config.MODEL_URL ? 'Check that MODEL_NAME is a chat model.' : 'Correct MODEL_FILE.' },
  };
}
