import { readFileSync } from 'node:fs';
import { fold } from '../../apps/server/src/base/language/words.ts';
import { downloadFromHub } from '../../apps/server/src/engine/model/hub/download.ts';
import { hubPlatform } from '../support/hub.ts';

/** By Minish Lab, MIT licence: a vector for each of 500,000 words and pieces in 101 languages. */
const repo = 'minishlab/potion-multilingual-128M';
export const WIDTH = 256;

/** Each whole word's vector, by its folded spelling. */
export async function wordVectors(): Promise<Map<string, Float32Array>> {
  const read = async (file: string) =>
    readFileSync(await downloadFromHub({ repo, file }, hubPlatform, new AbortController().signal));
  const { model } = JSON.parse(String(await read('tokenizer.json'))) as { model: { vocab: [string, number][] } };
  const file = await read('model.safetensors');
  const table = new Float32Array(file.buffer, file.byteOffset + 8 + Number(file.readBigUInt64LE()));
  const vectors = new Map<string, Float32Array>();
  for (const [token, [piece]] of model.vocab.entries()) {
    const word = /^(?:▁(?=[\p{L}\p{M}]+$)|(?=[\p{sc=Han}\p{sc=Katakana}\p{sc=Hiragana}]{1,2}$))(.+)/u.exec(piece)?.[1];
    if (word && !vectors.has(fold(word))) vectors.set(fold(word), table.subarray(token * WIDTH, (token + 1) * WIDTH));
  }
  return vectors;
}
