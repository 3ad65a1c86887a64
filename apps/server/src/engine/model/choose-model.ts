import { AnswerFailure } from '../writing.ts';
import type { AnswerModel, ModelPlatform } from './answer-model.ts';
import { embeddedModel } from './embedded/embedded.ts';
import { DEFAULT_MODEL, locateModel } from './embedded/model-file.ts';
import { endpointModel } from './endpoint/endpoint.ts';
import { replayModel } from './replay.ts';
import { evidenceCharsFor } from './text-model.ts';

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
  const { MODEL_URL, MODEL_REPLAY, MODEL_FILE, PUBLIC_SOURCES } = platform.config;
  if (MODEL_URL) return endpointModel(MODEL_URL, platform);
  if (MODEL_REPLAY) return replayModel(MODEL_REPLAY);
  if (MODEL_FILE) return embeddedModel(MODEL_FILE, platform);
  const defaultAtHand = PUBLIC_SOURCES === 'on' || typeof locateModel(DEFAULT_MODEL, platform) === 'string';
  return defaultAtHand ? embeddedModel(DEFAULT_MODEL, platform) : noModel;
}
