import { idleSettings, type Config } from '../../../base/settings/config.ts';
import { OutsideError } from '../../../base/net/download.ts';
import { searchAdvice } from '../../../engine/retrieve/providers/all.ts';
import { contactAdvice } from '../../../engine/wikimedia/quota.ts';
import { Finding, type Check } from '../../../base/check.ts';
import { installationChecks } from './installation.ts';
import { modelCheck } from './model.ts';
import { sourceChecks } from './sources.ts';

function explain(error: unknown, { fixes }: Check): string {
  if (error instanceof Finding) return error.message;
  const { message, code = '', status = '', cause } = error as NodeJS.ErrnoException & { status?: number };
  // fetch says only that it failed, and keeps the reason in its cause.
  const fault =
    error instanceof OutsideError ? `It ${message}` : (cause instanceof Error && cause.message) || message || code;
  return `${fault.trim().replace(/\.$/, '')}. ${fixes[code] ?? fixes[status] ?? fixes.otherwise}`;
}

async function outcomeOf(check: Check): Promise<['ok' | 'off' | 'FAIL', string]> {
  if (!check.run) return ['off', 'Not set'];
  try {
    return ['ok', await check.run()];
  } catch (error) {
    return ['FAIL', explain(error, check)];
  }
}

/** Tries every service that is set, all at once, and prints a line for each. Resolves to whether all of them work. */
export async function runDoctor(
  config: Config,
  featureChecks: Check[],
  print: (line: string) => void,
): Promise<boolean> {
  const checks = [...installationChecks(config), ...featureChecks, modelCheck(config), ...sourceChecks(config)];
  let failures = 0;
  for (const { name, outcome } of checks.map((check) => ({ name: check.name, outcome: outcomeOf(check) }))) {
    const [verdict, detail] = await outcome;
    if (verdict === 'FAIL') failures += 1;
    print(`${verdict.padEnd(6)}${name.padEnd(14)}  ${detail}`);
  }
  for (const note of [...idleSettings(config), ...searchAdvice(config), ...contactAdvice(config)])
    print(`note  ${note}`);
  print(failures === 0 ? '\nNo fault was found.' : `\n${failures} to put right. See docs/configuration.md.`);
  return failures === 0;
}
