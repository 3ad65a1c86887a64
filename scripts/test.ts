import { resolve } from 'node:path';
import { runSteps } from './test/run-steps.ts';
import { steps } from './test/steps.ts';

process.env.PUBLIC_SOURCES = 'off';
// The tests start hundreds of servers and workers, each of which would compile the same code.
process.env.NODE_COMPILE_CACHE ??= resolve('.cache/compiled');

const names = Object.keys(steps);
const asked = process.argv.slice(2);
const unknown = asked.find((name) => !names.includes(name));
if (unknown) throw new Error(`There is no step "${unknown}". Choose from: ${names.join(', ')}`);

// An installation from scratch takes minutes, so outside CI that step runs only by name.
const isUsual = (name: string) => name !== 'package' || process.env.CI;
const chosen = names.filter((name) => (asked.length > 0 ? asked.includes(name) : isUsual(name)));
const results = await runSteps(steps, chosen);

console.log();
for (const { name, outcome, seconds } of results) {
  console.log(
    name.padEnd(10) + (typeof outcome === 'string' ? `${outcome} in ${seconds} s` : `SKIPPED: ${outcome.skipped}`),
  );
  // CI installs everything, so a skipped step is a fault there.
  if (outcome === 'failed' || (outcome !== 'passed' && process.env.CI)) process.exitCode = 1;
}
console.log(`${'in all'.padEnd(10)}${Math.round(performance.now() / 1000)} s`);
