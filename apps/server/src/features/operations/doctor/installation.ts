import { randomUUID } from 'node:crypto';
import { constants, existsSync } from 'node:fs';
import { access } from 'node:fs/promises';
import { sql } from 'kysely';
import { damagedFilesIn } from '../../../base/built-file.ts';
import type { Config } from '../../../base/settings/config.ts';
import { openDatabase, sqliteFile } from '../../../base/db/database.ts';
import { libraryFolder } from '../../../engine/retrieve/library/files.ts';
import { pictureStoreOf } from '../../../engine/media/media.ts';
import { createLog } from '../../../base/log.ts';
import { Finding, given, type Check } from '../../../base/check.ts';

async function tryDatabase(config: Config): Promise<string> {
  const file = sqliteFile(config.DATA_DIR);
  if (!config.DATABASE_URL) {
    if (!existsSync(file)) return `The first start makes ${file}.`;
    await access(file, constants.R_OK | constants.W_OK);
  }
  const db = await openDatabase(config, createLog('silent'));
  try {
    if (!config.DATABASE_URL) {
      const { rows } = await sql<{ quick_check: string }>`select * from pragma_quick_check`.execute(db);
      if (rows[0]?.quick_check !== 'ok') throw new Finding(`${file} is damaged. Restore a backup.`);
      return file;
    }
    const { rows } = await sql<{
      may: boolean;
    }>`select has_schema_privilege(current_schema(), 'CREATE') as may`.execute(db);
    if (!rows[0]?.may)
      throw new Finding('The user of DATABASE_URL may not create tables. Make it the database’s owner.');
    return 'PostgreSQL';
  } finally {
    await db.destroy();
  }
}

async function tryBucket(config: Config): Promise<string> {
  const store = pictureStoreOf(config);
  const id = `doctor-${randomUUID()}`;
  await store.write(id, Buffer.from(id));
  const copy = await store.read(id).finally(() => store.remove(id));
  if (copy?.toString() !== id) throw new Finding('A file did not come back as it was written. Check S3_URL.');
  return `Wrote, read and deleted a file. It holds ${(await store.list()).length} pictures.`;
}

async function tryBuiltFiles(config: Config): Promise<string> {
  const folders = [config.CACHE_DIR, config.DATA_DIR, libraryFolder(config)];
  const damaged = (await Promise.all(folders.map(damagedFilesIn))).flat();
  if (damaged.length === 0) return 'None is damaged.';
  throw new Finding(`Damaged: ${damaged.join(', ')}. A start builds them again; a pack’s need PACK_DIR set.`);
}

/** Where data is kept. */
export function installationChecks(config: Config): Check[] {
  return [
    {
      name: 'Database',
      run: () => tryDatabase(config),
      fixes: {
        '28P01': 'Check the user and password in DATABASE_URL.',
        '3D000': 'Create that database, or correct its name in DATABASE_URL.',
        otherwise: config.DATABASE_URL
          ? 'Check that PostgreSQL is running at the host and port of DATABASE_URL.'
          : 'Check DATA_DIR and its permissions, or restore a backup.',
      },
    },
    {
      name: 'S3',
      run: given(config.S3_URL, () => tryBucket(config)),
      fixes: {
        AuthorizationHeaderMalformed: 'Set S3_REGION to the bucket’s region.',
        403: 'Check S3_ACCESS_KEY and S3_SECRET_KEY, and that the key may put, get, list and delete.',
        404: 'Create the bucket, or correct its name in S3_URL.',
        otherwise: 'Check S3_URL and S3_REGION.',
      },
    },
    {
      name: 'Built files',
      run: () => tryBuiltFiles(config),
      fixes: { otherwise: 'Check the permissions of DATA_DIR and CACHE_DIR.' },
    },
  ];
}
