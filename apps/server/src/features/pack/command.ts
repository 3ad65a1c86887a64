import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { Presets, SingleBar } from 'cli-progress';
import { z } from 'zod';
import { SettingsError, type Config } from '../../base/settings/config.ts';
import { createWikimedia } from '../../engine/wikimedia/client.ts';
import { contactAdvice } from '../../engine/wikimedia/quota.ts';
import { OutsideError } from '../../base/net/download.ts';
import { SECOND } from '../../base/time.ts';
import { buildPack } from './build-pack.ts';

const usage = 'Usage: pack FOLDER [--level 1 to 5, default 4] [--photos COUNT, default 500]';
const orderSchema = z.object({
  folder: z.string().transform((path) => resolve(path)),
  level: z.coerce.number().int().min(1).max(5).default(4),
  photos: z.coerce.number().int().min(0).default(500),
});

function* track<Step>(name: string, steps: Step[]): Generator<Step> {
  if (steps.length === 0) return;
  const bar = new SingleBar(
    {
      format: `${name.padEnd(15)}{bar} {percentage}% · {eta_formatted} left`,
      noTTYOutput: true,
      notTTYSchedule: 30 * SECOND,
      etaBuffer: 200,
    },
    Presets.shades_classic,
  );
  bar.start(steps.length, 0);
  try {
    for (const step of steps) {
      yield step;
      bar.increment();
    }
  } finally {
    bar.stop();
  }
}

export async function runPackCommand(args: string[], config: Config): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { level: { type: 'string' }, photos: { type: 'string' } },
  });
  const order = orderSchema.safeParse({ ...values, folder: positionals[0] }).data;
  if (!order || positionals.length > 1) throw new SettingsError([usage]);
  if (!config.WIKIPEDIA_URL)
    throw new SettingsError([
      'A pack is built from Wikipedia, which PUBLIC_SOURCES=off switches off. Unset it, or set WIKIPEDIA_URL.',
    ]);

  for (const advice of contactAdvice(config)) console.warn(advice);
  const wikimedia = createWikimedia({ config, now: () => new Date() });
  try {
    const { articles, photos } = await buildPack({ ...order, pauseMs: 5 * SECOND, track }, wikimedia, new Date());
    console.log(
      `The pack has ${articles} articles and ${photos} photos. Start the server with PACK_DIR=${order.folder}`,
    );
  } catch (error) {
    if (error instanceof RangeError) throw new SettingsError([error.message]);
    if (!(error instanceof OutsideError)) throw error;
    throw new SettingsError([`Wikimedia ${error.message}. Run the same command again to go on from here.`]);
  }
}
