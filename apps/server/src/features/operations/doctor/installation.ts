import { randomUUID } from 'node:crypto';
import { constants, existsSync } from 'node:fs';
import { access } from 'node:fs/promises';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Config } from '../../../base/settings/config.ts';
import { openDatabase, sqliteFile } from '../../../base/db/database.ts';
import { downloadJson } from '../../../base/net/download.ts';
import { smtpTransport, twilioHeaders } from '../../auth/code-senders.ts';
import { pictureStoreOf } from '../../../engine/media/media.ts';
import { createLog } from '../../../base/log.ts';
import { Finding, given, TIMEOUT_MS, type Check } from './check.ts';

async function tryDatabase(config: Config): Promise<string> {
  const file = sqliteFile(config.DATA_DIR);
  if (!config.DATABASE_URL) {
    if (!existsSync(file)) return `The first start makes ${file}.`;
    await access(file, constants.R_OK | constants.W_OK);
  }
  const db = await openDatabase(config, createLog('silent'));
  try {
    if (!config.DATABASE_URL) return await sql`select count(*) from sqlite_master`.execute(db).then(() => file);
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

const twilioAccount = z.object({ status: z.string(), type: z.string() });
const twilioNumbers = z.object({
  incoming_phone_numbers: z.array(z.object({ capabilities: z.object({ sms: z.boolean() }) })),
});

async function tryTwilio({ TWILIO_URL, TWILIO_AUTH_TOKEN = '', TWILIO_FROM = '' }: Config, sid: string) {
  const options = { headers: twilioHeaders(sid, TWILIO_AUTH_TOKEN), timeoutMs: TIMEOUT_MS, maxBytes: 1_000_000 };
  const address = `${TWILIO_URL}/2010-04-01/Accounts/${sid}`;
  const { status, type } = await downloadJson(`${address}.json`, twilioAccount, options);
  if (status !== 'active') throw new Finding(`The account is ${status}. Reactivate it in Twilio’s console.`);
  if (type === 'Trial') throw new Finding('A trial account texts only numbers that you have verified. Upgrade it.');
  if (!TWILIO_FROM.startsWith('+'))
    return 'The account is active. TWILIO_FROM is no phone number, and was not checked.';

  const query = new URLSearchParams({ PhoneNumber: TWILIO_FROM });
  const owned = await downloadJson(`${address}/IncomingPhoneNumbers.json?${query}`, twilioNumbers, options);
  if (!owned.incoming_phone_numbers.some(({ capabilities }) => capabilities.sms)) {
    throw new Finding(`The account cannot send texts from ${TWILIO_FROM}. Set TWILIO_FROM to one of its SMS numbers.`);
  }
  return 'The account is active and owns TWILIO_FROM. Nothing was sent.';
}

/** Where data is kept, and how sign-in codes are sent. */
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
      name: 'Mail',
      run: given(config.SMTP_URL, async (url) => {
        await (await smtpTransport(url)).verify();
        return 'The mail server took the connection. Nothing was sent.';
      }),
      fixes: {
        EAUTH: 'Check the user and password in SMTP_URL. Characters such as @ and / must be percent-encoded.',
        otherwise: 'Check the host and port of SMTP_URL: smtps:// is for port 465, smtp:// for 587.',
      },
    },
    {
      name: 'Twilio',
      run: given(config.TWILIO_ACCOUNT_SID, (sid) => tryTwilio(config, sid)),
      fixes: {
        401: 'Check TWILIO_ACCOUNT_SID and TWILIO_AUTH_TOKEN.',
        otherwise: 'Check TWILIO_ACCOUNT_SID, and that this machine can reach TWILIO_URL.',
      },
    },
  ];
}
