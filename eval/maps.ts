import { readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { distanceKm, scaleOf, type BlockOf } from '@visual-ai-answer/contract';
import { startModelStandIn } from '../apps/server/testing/model-stand-in.ts';
import { startServer } from '../apps/server/testing/server.ts';
import type { Figure, RunOptions } from '../bench/support/figure.ts';
import { dataPath } from './support/data.ts';

const MAP_HEIGHT = 210;
const NEAR_KM = 10;
/** A fitting view shows a quarter of the place at least, and at most this many times its size. */
const FITTING = { least: 0.25, most: 30 };

/** Model-written, before the first run: a title, roughly its middle, and how many kilometres across it is. */
function readPlaces() {
  const lines = readFileSync(join(import.meta.dirname, 'maps/places.txt'), 'utf8')
    .trim()
    .split('\n');
  return lines.map((line) => {
    const [title = '', lat, lon, km] = line.split('|');
    return { title, lat: Number(lat), lon: Number(lon), km: Number(km) };
  });
}

function verdictOn(map: BlockOf<'map'> | undefined, place: ReturnType<typeof readPlaces>[number]): string {
  const marker = map?.payload.markers[0];
  if (!map || !marker) return 'No map';
  if (distanceKm(marker, place) > Math.max(NEAR_KM, place.km * 0.6)) return 'Wrong place';
  const { metres, px } = scaleOf({ ...marker, zoom: map.payload.zoom }, MAP_HEIGHT);
  const share = ((metres / px) * MAP_HEIGHT) / 1000 / place.km;
  return share >= FITTING.least && share <= FITTING.most ? 'Right, at a fitting zoom' : 'Right, but too near or far';
}

/** `::map[title]` for places that people ask the whereabouts of, with the pack and no Wikipedia. */
export async function run(options: RunOptions): Promise<Figure[]> {
  const model = await startModelStandIn();
  // The pack's index is kept between runs.
  const folders = { DATA_DIR: join(tmpdir(), 'visual-ai-answer-maps'), PACK_DIR: resolve(dataPath(options, 'pack')) };
  const server = await startServer({ ...folders, MODEL_URL: model.url, ASKS_PER_10_MIN: '1000' });
  try {
    const user = await server.signIn();
    const rows = [];
    for (const place of readPlaces().slice(0, options.size)) {
      model.play({ reply: `Here.\n::map[${place.title}]` });
      const { answer } = await user.ask(`Where is ${place.title}?`);
      rows.push({
        ...place,
        verdict: verdictOn(
          answer.blocks.find((block) => block.type === 'map'),
          place,
        ),
      });
    }
    return Array.from(
      Map.groupBy(rows, ({ verdict }) => verdict),
      ([verdict, some]) => ({
        name: some.length > 12 ? verdict : `${verdict} (${some.map(({ title }) => title).join('; ')})`,
        value: `${some.length} of ${rows.length}`,
      }),
    );
  } finally {
    await Promise.all([server.close(), model.close()]);
  }
}
