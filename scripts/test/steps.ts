import { findChromium } from '../../e2e/support/browser.ts';
import type { Outcome, Run, Step } from './run-steps.ts';
import { startPostgres, startSeaweed, type Service } from './services.ts';

const command = (line: string) => (run: Run) => run(line);

// TypeScript 7 is several times faster, and ESLint needs 6, so both are installed and `tsc` could be either.
const tsc = 'node node_modules/@typescript/native/bin/tsc';

function vitestWith(start: () => Promise<Service | undefined>, name: string, setting: string, project: string) {
  return async (run: Run): Promise<Outcome> => {
    const service = await start();
    if (!service) return { skipped: `${name} is not installed` };
    return run(`npx vitest run --project ${project}`, { [setting]: service.url }).finally(service.stop);
  };
}

/** In one process, since several would each transform all of React Native at the same time. */
const jestOn = (platform: string) =>
  command(`npm test --workspace apps/mobile -- --selectProjects ${platform} --maxWorkers 1`);

async function inBrowser(run: Run): Promise<Outcome> {
  if (!findChromium()) await run('npx playwright install chromium');
  if (!findChromium())
    return { skipped: 'Chromium was not found and could not be installed; set CHROMIUM to its path' };
  return run('npx playwright test');
}

export const steps: Record<string, Step> = {
  start: { work: command('node scripts/test/first-start.ts') },
  unit: { needs: ['start'], work: command('npx vitest run --project unit') },
  postgres: { needs: ['start'], work: vitestWith(startPostgres, 'PostgreSQL', 'TEST_DATABASE_URL', 'postgres') },
  s3: { needs: ['start'], work: vitestWith(startSeaweed, 'SeaweedFS', 'TEST_S3_URL', 's3') },
  browser: { needs: ['start', 'web'], work: inBrowser },

  // The long ones start early, so that none is left running alone at the end.
  web: { inBackground: true, work: command('node scripts/build-web.ts') },
  ios: { inBackground: true, work: jestOn('ios') },
  android: { inBackground: true, work: jestOn('android') },
  // It builds the app too, and by then finds it in Metro's cache.
  package: { inBackground: true, needs: ['web'], work: command('node scripts/test/package.ts') },
  lint: {
    inBackground: true,
    work: command('npx eslint --max-warnings 0 . && npx prettier --check --log-level warn .'),
  },
  // Each run of Metro rewrites public/vendor, which the web build copies.
  phones: { inBackground: true, needs: ['web'], work: command('npm run export:native --workspace apps/mobile') },
  prebuild: { inBackground: true, work: command('node scripts/test/prebuild.ts') },
  types: { inBackground: true, work: command(`${tsc} -p . && ${tsc} -p apps/mobile`) },
};
