import { cpus } from 'node:os';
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

/** Counted for the whole machine, since it started. */
const idleSeconds = () => cpus().reduce((sum, { times }) => sum + times.idle, 0) / 1000;
const idleBefore = idleSeconds();
const results = await runSteps(steps, chosen);

console.log();
for (const { name, outcome, startSeconds, seconds, cpuSeconds } of results) {
  const times = `in ${seconds.toFixed()} s, from ${startSeconds.toFixed()} s on, with ${cpuSeconds.toFixed()} s of CPU`;
  console.log(name.padEnd(10) + (typeof outcome === 'string' ? `${outcome} ${times}` : `SKIPPED: ${outcome.skipped}`));
  // CI installs everything, so a skipped step is a fault there.
  if (outcome === 'failed' || (outcome !== 'passed' && process.env.CI)) process.exitCode = 1;
}
const idleShare = (idleSeconds() - idleBefore) / (cpus().length * process.uptime());
console.log(
  `${'in all'.padEnd(10)}${process.uptime().toFixed()} s, with the cores ${(100 * idleShare).toFixed()}% idle`,
);
