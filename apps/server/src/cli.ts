#!/usr/bin/env node
import { allowSlowConnections } from './base/net/connections.ts';
import { readConfig, SettingsError } from './base/settings/config.ts';
import { withEnvFile } from './base/settings/env-file.ts';

interface Command {
  usage: string;
  summary: string;
  /** Imports what it needs by itself, so that the server does not carry the other commands in memory. */
  run: (args: string[]) => Promise<unknown>;
}

const config = () => readConfig(withEnvFile(process.env));

function copyCommand(name: 'backUp' | 'restore', done: string): Command['run'] {
  return async ([file, ...rest]) => {
    if (!file || file.startsWith('-') || rest.length > 0)
      throw new SettingsError(['Name one file, such as answers.backup.gz.']);
    const backup = await import('./features/operations/backup.ts');
    const { rows, pictures } = await backup[name](config(), file);
    console.log(`${done} ${rows} rows and ${pictures} pictures.`);
  };
}

const commands: Record<string, Command> = {
  serve: { usage: 'serve', summary: 'Serve the app and its API (the default)', run: () => import('./main.ts') },
  pack: {
    usage: 'pack FOLDER',
    summary: 'Build a current pack from Wikipedia, Wikivoyage and Commons',
    run: async (args) => (await import('./features/pack/command.ts')).runPackCommand(args, config()),
  },
  backup: {
    usage: 'backup FILE',
    summary: 'Write accounts, answers and pictures to FILE',
    run: copyCommand('backUp', 'Saved'),
  },
  restore: {
    usage: 'restore FILE',
    summary: 'Fill a new installation from FILE',
    run: copyCommand('restore', 'Restored'),
  },
  doctor: {
    usage: 'doctor',
    summary: 'Try each outside service that is set, and say what is wrong',
    async run() {
      const { runDoctor } = await import('./features/operations/doctor/doctor.ts');
      const { senderChecks } = await import('./features/auth/sender-checks.ts');
      const settings = config();
      if (!(await runDoctor(settings, senderChecks(settings), console.log))) process.exitCode = 1;
    },
  },
  reports: {
    usage: 'reports [COUNT]',
    summary: 'Show the answers that users have reported, newest first',
    async run(args) {
      const { listReports } = await import('./features/reports/command.ts');
      console.log(await listReports(config(), args));
    },
  },
};

const help = [
  'Usage: visual-ai-answer [command]',
  '',
  ...Object.values(commands).map(({ usage, summary }) => `  ${usage.padEnd(18)}${summary}`),
  '',
  'Settings come from the environment and from .env: see docs/configuration.md.',
].join('\n');

const [name = 'serve', ...args] = process.argv.slice(2);
allowSlowConnections();
try {
  if (['help', '--help', '-h'].includes(name)) console.log(help);
  else if (Object.hasOwn(commands, name)) await commands[name]?.run(args);
  else throw new SettingsError([`There is no command "${name}".`, '', help]);
} catch (error) {
  // A system error, such as a missing folder or a refused connection, says enough without its stack.
  if (!(error instanceof SettingsError) && !(error instanceof Error && 'code' in error)) throw error;
  console.error(error.message || (error as NodeJS.ErrnoException).code);
  process.exitCode = 1;
}
