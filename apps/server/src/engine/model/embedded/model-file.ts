import { existsSync, readdirSync } from 'node:fs';
import { isAbsolute, resolve } from 'node:path';
import { z } from 'zod';
import { downloadJson } from '../../../base/net/download.ts';
import type { ModelPlatform } from '../answer-model.ts';
import { DownloadError, downloadFromHub, hubPath } from '../hub/download.ts';

const SEGMENT = '\\w[\\w.-]*';
const hubName = new RegExp(
  `^(?:hf:|(?:https://)?(?:hf|huggingface)\\.co/)?(${SEGMENT}/${SEGMENT})` +
    `(?::(\\w+)|(?:/(?:resolve|blob)/main)?((?:/${SEGMENT})+)(?:\\?download=true)?)?$`,
);
const listingSchema = z.object({ siblings: z.array(z.object({ rfilename: z.string() })) });

function pickGguf(files: string[], quantization: string | undefined): string | undefined {
  const whole = files.filter((file) => /^\w[\w.-]*\.gguf$/i.test(file) && !/mmproj|-of-\d+/.test(file));
  const named = (part: string) => whole.find((file) => file.toLowerCase().endsWith(`${part.toLowerCase()}.gguf`));
  return quantization ? named(quantization) : (named('Q4_K_M') ?? named('Q8_0') ?? whole[0]);
}

/** The path of the model that `name` stands for if it is on disk, else a function that downloads it. */
export function locateModel(
  name: string,
  platform: ModelPlatform,
): string | ((signal: AbortSignal) => Promise<string>) {
  if (existsSync(name)) return resolve(name);
  const [, repo, quantization, file] = hubName.exec(name) ?? [];
  if (!repo || isAbsolute(name) || repo.endsWith('.gguf')) {
    throw new Error(`MODEL_FILE must be a GGUF file, or a hub name such as owner/repo/file.gguf. There is no ${name}`);
  }

  const folder = hubPath({ repo, file: '' }, platform);
  const chosen = file?.slice(1) ?? pickGguf(existsSync(folder) ? readdirSync(folder) : [], quantization);
  if (chosen) {
    const path = hubPath({ repo, file: chosen }, platform);
    return existsSync(path) ? path : (signal) => downloadFromHub({ repo, file: chosen }, platform, signal);
  }

  return async (signal) => {
    const url = `${platform.config.MODEL_HUB_URL}/api/models/${repo}`;
    const { siblings } = await downloadJson(url, listingSchema, { timeoutMs: 30_000, maxBytes: 5e6, signal }).catch(
      (error: Error) => Promise.reject(new DownloadError(`${url} ${error.message}. Check the name.`)),
    );
    const listed = pickGguf(
      siblings.map(({ rfilename }) => rfilename),
      quantization,
    );
    if (!listed) throw new DownloadError(`${repo} has no such GGUF file. Name a repository that ends in -GGUF.`);
    return downloadFromHub({ repo, file: listed }, platform, signal);
  };
}
