import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/** The environment, over the settings in `file` if there is one. */
export function withEnvFile(
  env: Record<string, string | undefined>,
  file = '.env',
): Record<string, string | undefined> {
  if (!existsSync(file)) return env;
  const bytes = readFileSync(file);
  // Windows PowerShell saves UTF-16.
  return { ...parseEnv(new TextDecoder(bytes[0] === 0xff ? 'utf-16le' : 'utf-8').decode(bytes)), ...env };
}
