import { readFileSync } from 'node:fs';
import type { Block } from '@visual-ai-answer/contract';
import { clientOf } from '../apps/server/testing/client.ts';
import { spawnServer } from '../apps/server/testing/server-process.ts';
import type { Figure, RunOptions } from '../bench/support/figure.ts';
import { dataPath } from './support/data.ts';

const shapes = ['map', 'timeline', 'comparison', 'steps'];

/**
 * Model-labelled. A row is a question, the visual it calls for, and a pattern for every thing that a photo or pin may
 * rightly show (`-` where none may be shown). Rules are mended on the tuning set only.
 */
function readQuestions(half: string) {
  const rows = readFileSync(new URL(`visuals/${half}.txt`, import.meta.url), 'utf8')
    .trim()
    .split('\n');
  return rows.map((row) => {
    const [text = '', wanted = '', allowed = ''] = row.split(' | ');
    return { text, wanted, allowed: new RegExp(allowed === '-' ? '(?!)' : allowed, 'i') };
  });
}

function thingsShown(blocks: Block[]): string[] {
  return blocks.flatMap((block) => {
    if (block.type === 'photo') return block.payload.title ?? '';
    return block.type === 'map' ? block.payload.markers.map(({ label }) => label) : [];
  });
}

/**
 * Asks with the pack and whichever model the environment sets, and prints each miss. HALF=tuning asks the other set,
 * ONLY=steps asks for one kind, and DATA_DIR keeps the loaded pack between runs.
 */
export async function run(options: RunOptions): Promise<Figure[]> {
  const visualQuestions = readQuestions(process.env.HALF ?? 'reported');
  const settings = Object.entries(process.env).filter(([name]) => /^(?:MODEL_|DATA_DIR$)/.test(name));
  const server = await spawnServer({
    ...Object.fromEntries(settings),
    PACK_DIR: dataPath(options, 'pack'),
    ASKS_PER_10_MIN: '1000',
  });
  const results: { wanted: string; got: boolean; wrong: number }[] = [];
  try {
    const client = clientOf(server.url, await server.tokenFor(`eval-${Date.now()}@example.com`));
    const step = Math.ceil(visualQuestions.length / (options.size ?? visualQuestions.length));
    const chosen = visualQuestions.filter(
      ({ wanted }, index) => index % step === 0 && wanted === (process.env.ONLY ?? wanted),
    );
    for (const { text, wanted, allowed } of chosen) {
      const { blocks, notices } = (await client.ask(text)).answer;
      if (process.env.MODEL_FILE && notices.some(({ code }) => code === 'no-model'))
        throw new Error('The model is not ready');
      const got = wanted === 'plain' || blocks.some(({ type }) => type === wanted);
      const wrong = thingsShown(blocks).filter((name) => !allowed.test(name));
      if (!got || wrong.length > 0) console.log(`    ${text}: ${got ? `shows ${wrong.join(', ')}` : `no ${wanted}`}`);
      results.push({ wanted, got, wrong: wrong.length });
    }
  } finally {
    await server.close();
  }

  const shareOf = (name: string, kinds: string[]) => {
    const asked = results.filter(({ wanted }) => kinds.includes(wanted));
    return {
      name: `${name} (of ${asked.length})`,
      value: (100 * asked.filter(({ got }) => got).length) / asked.length,
      unit: '%',
    };
  };
  return [
    ...shapes
      .filter((shape) => shape === (process.env.ONLY ?? shape))
      .map((shape) => shareOf(`got their ${shape}`, [shape])),
    { ...shareOf('got the visual they call for', shapes), target: 90, atLeast: true },
    {
      name: `pictures or pins of the wrong thing (${results.length} answers)`,
      value: results.reduce((sum, { wrong }) => sum + wrong, 0),
      target: 0,
    },
  ];
}
