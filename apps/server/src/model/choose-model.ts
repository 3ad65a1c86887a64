import type { AnswerModel, ModelPlatform } from './answer-model.ts';
import { endpointModel } from './endpoint/endpoint.ts';
import { replayModel } from './replay.ts';

export function createAnswerModel(platform: ModelPlatform): AnswerModel {
  const { MODEL_REPLAY, MODEL_URL } = platform.config;
  if (MODEL_REPLAY) return replayModel(MODEL_REPLAY);
  if (MODEL_URL) return endpointModel(MODEL_URL, platform);
  return { ready: false, contextTokens: 4096, evidenceChars: 5000, async *blocks() {}, async *text() {} };
}
