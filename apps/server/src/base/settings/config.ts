import { join } from 'node:path';
import { publicAddresses, settings, type Settings } from './settings.ts';

export type Config = ReturnType<typeof readConfig>;
type Environment = Record<string, string | undefined>;

/** What the operator has to put right. It is printed as it is, one problem a line, without a stack trace. */
export class SettingsError extends Error {
  constructor(problems: string[]) {
    super(problems.join('\n'));
  }
}

const setTogether: (keyof Settings)[][] = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['TWILIO_ACCOUNT_SID', 'TWILIO_AUTH_TOKEN', 'TWILIO_FROM'],
  ['S3_URL', 'S3_ACCESS_KEY', 'S3_SECRET_KEY'],
];

function conflicts(given: Settings): string[] {
  const problems = setTogether.flatMap((group) => {
    const present = group.find((name) => given[name]);
    const missing = group.filter((name) => !given[name]);
    return present && missing.length > 0 ? [`${present} is set, so set ${missing.join(' and ')} too.`] : [];
  });
  for (const other of ['MODEL_URL', 'MODEL_FILE'] as const) {
    if (given.MODEL_REPLAY && given[other])
      problems.push(`MODEL_REPLAY and ${other} each choose the model. Unset one.`);
  }
  if (given.NODE_ENV === 'production' && !given.SMTP_URL && !given.TWILIO_ACCOUNT_SID) {
    problems.push(
      'NODE_ENV is production, where sign-in codes must not go to the log. Set a sender: SMTP_URL and MAIL_FROM, ' +
        'or TWILIO_ACCOUNT_SID, TWILIO_AUTH_TOKEN and TWILIO_FROM.',
    );
  }
  return problems;
}

/** Settings that do no harm but have no effect, which is seldom what was meant. */
export function idleSettings(config: Config): string[] {
  if (config.MODEL_URL) return config.MODEL_FILE ? ['MODEL_FILE is not used, because MODEL_URL is set.'] : [];
  return (['MODEL_NAME', 'MODEL_KEY'] as const)
    .filter((name) => config[name])
    .map((name) => `${name} is not used until you set MODEL_URL.`);
}

/** A blank value counts as unset. Quotes reach us from files that no shell has read, such as Docker's. */
function tidy(env: Environment): Environment {
  const values = Object.keys(settings.shape).map((name) => [
    name,
    env[name]
      ?.trim()
      .replace(/^(["'])(.*)\1$/s, '$2')
      .trim(),
  ]);
  return Object.fromEntries(values.filter(([, value]) => value));
}

export function readConfig(env: Environment) {
  const { data: given, error } = settings.safeParse(tidy(env));
  if (error)
    throw new SettingsError([...new Set(error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`))]);
  const problems = conflicts(given);
  if (problems.length > 0) throw new SettingsError(problems);
  return {
    ...(given.PUBLIC_SOURCES === 'on' && publicAddresses),
    ...given,
    CACHE_DIR: given.CACHE_DIR ?? join(given.DATA_DIR, 'cache'),
  };
}
