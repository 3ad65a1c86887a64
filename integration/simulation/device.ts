import type { User } from '@visual-ai-answer/contract';
import { createData } from '../../apps/mobile/src/data/create-data.ts';
import { listTables } from '../../apps/mobile/src/data/store/list-tables.ts';
import { nodeEnvironment, sqliteAt } from '../../apps/mobile/src/data/testing/environment.ts';
import { DAY } from '../../apps/server/src/base/time.ts';
import type { Random } from './random.ts';
import { responseOf, type Call, type Reply, type World } from './world.ts';

/** A request on its way to the server, or with `reply` set, on its way back. */
export interface Packet {
  call: Call;
  reply?: Reply;
  resolve: (response: Response) => void;
  reject: (error: Error) => void;
}

export type Device = Awaited<ReturnType<typeof createDevice>>;

/** The app's real data layer, with a network, timers and a clock that the simulation moves. */
export async function createDevice(world: World, random: Random, account: { user: User; token: string }) {
  const database = sqliteAt(':memory:');
  const packets = new Set<Packet>();
  const timers = new Set<{ ms: number; task: () => void }>();
  const errors: unknown[] = [];
  let clockError = (random.below(3) - 1) * DAY;
  let online = true;

  const env = nodeEnvironment({
    database,
    serverUrl: '',
    newId: random.uuid,
    now: () => world.now() + clockError,
    monitor: { error: (error) => errors.push(error), droppedBlock: (type) => errors.push(type), firstContent() {} },
    later(ms, task) {
      const timer = { ms, task };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    fetch: (path, init) =>
      new Promise((resolve, reject) => {
        const headers = Object.fromEntries(new Headers(init?.headers));
        const call = { method: init?.method ?? 'GET', path, headers, body: init?.body } as Call;
        init?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
        // Asking waits for the server's settings, so holding them back would stall the step.
        if (path === '/config') world.serve(call).then(responseOf).then(resolve, reject);
        else packets.add({ call, resolve, reject });
      }),
  });
  await env.secrets.write('token', account.token);

  async function boot() {
    const booted = await createData(env);
    booted.connection.setNetwork(online);
    return booted;
  }

  let data = await boot();
  await data.store.write((sql) => data.store.values.setIn(sql, 'user', account.user));

  return {
    packets,
    errors,
    close: database.close,
    get data() {
      return data;
    },
    get online() {
      return online;
    },

    setOnline(connected: boolean): void {
      online = connected;
      if (!connected) packets.forEach((packet) => packet.reject(new Error('Network lost')));
      if (!connected) packets.clear();
      data.connection.setNetwork(connected);
    },

    resetClock: () => void (clockError = (random.below(49) - 24) * (DAY / 24)),

    /** Fires the timers that are due within `ms`. */
    wait(ms: number): void {
      for (const timer of [...timers]) if (timer.ms <= ms && timers.delete(timer)) timer.task();
    },

    /** The old run of the app hears nothing more, but its requests may still arrive. */
    async restart(): Promise<void> {
      timers.clear();
      for (const packet of packets) Object.assign(packet, { resolve() {}, reject() {} });
      data = await boot();
      data.wake();
    },

    state: () =>
      data.store.run(async (sql) => ({
        history: (await listTables.history.ids(sql)).toSorted(),
        saved: (await listTables.saved.ids(sql)).toSorted(),
        currency: data.store.values.get<User>('user')?.currency,
      })),

    answers: (list: 'history' | 'saved') =>
      data.store.run(async (sql) => {
        const ids = await listTables[list].ids(sql);
        return (await Promise.all(ids.map((id) => listTables[list].get(sql, id)))).flatMap((stored) => stored ?? []);
      }),
  };
}
