import { AnswerFailure } from '../writing.ts';
import type { AnswerModel, ModelPlatform } from './answer-model.ts';
import { embeddedModelName } from './embedded/default-model.ts';
import { embeddedModel } from './embedded/embedded.ts';
import { endpointModel } from './endpoint/endpoint.ts';
import { replayModel } from './replay.ts';
import { evidenceCharsFor } from './traits.ts';

function refuse(): never {
  throw new AnswerFailure('failed', 'This server has no language model.');
}

const noModel: AnswerModel = {
  ready: false,
  contextTokens: 4_096,
  evidenceChars: evidenceCharsFor(4_096),
  reply: refuse,
  text: refuse,
};

export function createAnswerModel(platform: ModelPlatform): AnswerModel {
  const { MODEL_URL, MODEL_REPLAY } = platform.config;
  if (MODEL_URL) return endpointModel(MODEL_URL, platform);
  if (MODEL_REPLAY) return replayModel(MODEL_REPLAY);
  const name = embeddedModelName(platform);
  return name ? embeddedModel(name, platform) : noModel;
}
