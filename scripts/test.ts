import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { styleText } from 'node:util';
import { findChromium } from '../e2e/support/browser.ts';
import { startPostgres, startSeaweed, type Service } from './test/services.ts';

type Outcome = 'passed' | 'failed' | { skipped: string };

async function run(command: string, env: Record<string, string> = {}): Promise<Outcome> {
  const child = spawn(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, PUBLIC_SOURCES: 'off', ...env },
  });
  const [code] = await once(child, 'exit');
  return code === 0 ? 'passed' : 'failed';
}

async function runWith(service: Service | undefined, name: string, setting: string, command: string): Promise<Outcome> {
  if (!service) return { skipped: `${name} is not installed` };
  return run(command, { [setting]: service.url }).finally(service.stop);
}

async function runInBrowser(): Promise<Outcome> {
  if (!findChromium()) await run('npx playwright install chromium');
  if (!findChromium())
    return { skipped: 'Chromium was not found and could not be installed; set CHROMIUM to its path' };
  return run('npx playwright test');
}

const steps: Record<string, () => Promise<Outcome>> = {
  lint: () => run('npx eslint --max-warnings 0 . && npx prettier --check --log-level warn .'),
  types: () => run('npx tsc -p . && npx tsc -p apps/mobile'),
  web: () => run('node scripts/build-web.ts'),
  unit: () => run('npx vitest run --project unit'),
  postgres: async () =>
    runWith(await startPostgres(), 'PostgreSQL', 'TEST_DATABASE_URL', 'npx vitest run --project postgres'),
  s3: async () => runWith(await startSeaweed(), 'SeaweedFS', 'TEST_S3_URL', 'npx vitest run --project s3'),
  screens: () => run('npm test --workspace apps/mobile'),
  browser: runInBrowser,
  phones: () => run('npm run export:native --workspace apps/mobile'),
  prebuild: () => run('node scripts/test/prebuild.ts'),
  package: () => run('node scripts/test/package.ts'),
};

// An installation from scratch takes minutes, so outside CI that step runs only by name.
const usual = Object.keys(steps).filter((name) => name !== 'package' || process.env.CI);
const chosen = process.argv.slice(2);
const unknown = chosen.find((name) => !(name in steps));
if (unknown) throw new Error(`There is no step "${unknown}". Choose from: ${Object.keys(steps).join(', ')}`);

const summary: string[] = [];
for (const [name, step] of Object.entries(steps).filter(([name]) =>
  (chosen.length > 0 ? chosen : usual).includes(name),
)) {
  console.log(styleText('bold', `\n▶ ${name}`));
  const start = performance.now();
  const outcome = await step();
  const seconds = Math.round((performance.now() - start) / 1000);
  summary.push(
    `${name.padEnd(10)}${typeof outcome === 'string' ? `${outcome} in ${seconds} s` : `SKIPPED: ${outcome.skipped}`}`,
  );
  // CI installs everything, so a skipped step is a fault there.
  if (outcome === 'failed' || (outcome !== 'passed' && process.env.CI)) process.exitCode = 1;
}
console.log(`\n${summary.join('\n')}`);
