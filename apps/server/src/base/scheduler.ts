import type { Platform } from './platform.ts';
import { isoAfter, SECOND } from './time.ts';
import { repeat } from './repeat.ts';

declare module './db/tables.ts' {
  interface Tables {
    leases: { name: string; server_id: string; held_until: string };
  }
}

const LEASE_MS = 30 * SECOND;

/** A task runs on the server that holds its lease. Another takes over when that one stops or dies. */
export function createScheduler(
  parts: Pick<Platform, 'db' | 'log' | 'now' | 'serverId' | 'onClose'>,
): Platform['schedule'] {
  const { db, log, now, serverId, onClose } = parts;

  async function hold(name: string): Promise<boolean> {
    const lease = { server_id: serverId, held_until: isoAfter(now(), LEASE_MS) };
    const held = await db
      .insertInto('leases')
      .values({ name, ...lease })
      .onConflict((conflict) =>
        conflict
          .column('name')
          .doUpdateSet(lease)
          .where((eb) => eb('leases.server_id', '=', serverId).or('leases.held_until', '<', now().toISOString())),
      )
      .returning('name')
      .executeTakeFirst();
    return held !== undefined;
  }

  return (name, everyMs, task) => {
    let stopTask: (() => Promise<void>) | undefined;
    const stopHolding = repeat(log, `lease of ${name}`, Math.min(everyMs, LEASE_MS / 3), async () => {
      if (await hold(name)) {
        stopTask ??= repeat(log, name, everyMs, task);
      } else {
        await stopTask?.();
        stopTask = undefined;
      }
    });
    onClose(async () => {
      await stopHolding();
      await stopTask?.();
      await db.deleteFrom('leases').where('name', '=', name).where('server_id', '=', serverId).execute();
    });
  };
}
