import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { MINUTE, SECOND } from '../../apps/server/src/base/time.ts';
import { createDevice, type Device, type Packet } from './device.ts';
import { createLedger } from './ledger.ts';
import { seededRandom } from './random.ts';
import { responseOf, type Call, type Reply, type World } from './world.ts';

const STEPS = 60;
/** More than fit on a first page, so that devices fill gaps while everything else goes on. */
const OLD_ANSWERS = 30;

/**
 * Three devices of one user act at random through faults, then the network heals. With an odd seed the server is also
 * put back to a backup. Throws if a rule is broken.
 */
export async function simulate(world: World, seed: number) {
  const random = seededRandom(seed);
  const account = await world.newAccount(`user${seed}`);
  const devices: Device[] = [];
  while (devices.length < 3) devices.push(await createDevice(world, random, account));
  const ledger = createLedger();
  const everStored = new Set<string>();
  const served: { device: Device; call: Call }[] = [];
  const undos = new Map<Device, { id: string; undo: () => Promise<void> }>();
  let onServer = await world.stateOf(account.user.id);

  async function serve(device: Device, call: Call): Promise<Reply> {
    const earlier = onServer;
    const reply = await world.serve(call);
    if (call.path === '/sync' && call.body?.includes('"operations":[],"recovered":[]')) return reply;
    onServer = await world.stateOf(account.user.id);
    assert.deepEqual(ledger.revivedBy(device, earlier.saved, onServer.saved), [], 'a stale device revived a bookmark');
    onServer.history.forEach((id) => everStored.add(id));
    served.push({ device, call });
    return reply;
  }

  async function deliver(device: Device, packet: Packet, whole = true): Promise<void> {
    packet.reply ??= await serve(device, packet.call);
    const { reply } = packet;
    const cut = !whole && reply.type.includes('event-stream');
    device.packets.delete(packet);
    packet.resolve(responseOf(cut ? { ...reply, body: reply.body.slice(0, random.below(5) * 80) } : reply));
    await setImmediate();
  }

  async function drain(device: Device): Promise<void> {
    await setImmediate();
    for (const packet of device.packets) await deliver(device, packet);
  }

  async function ask(device: Device, parentId?: string): Promise<void> {
    const started = await device.data.answers.start({ kind: 'ask', text: `Question ${random.uuid()}`, parentId });
    if (started.ok) ledger.record('ask', device, [started.value]);
  }

  async function unsave(device: Device, id: string): Promise<void> {
    undos.set(device, { id, undo: await device.data.bookmarks.remove(id) });
    ledger.record('unsave', device, [id]);
  }

  async function save(device: Device, id: string, undo?: () => Promise<void>): Promise<void> {
    await (undo ? undo() : device.data.bookmarks.save(id));
    if (device.data.bookmarks.ids.getState().has(id)) ledger.record('save', device, [id]);
  }

  /** Each with its weight. Bookmarks come from a few answers, so that devices often disagree about one. */
  const actions: [number, (device: Device, local: Awaited<ReturnType<Device['state']>>) => unknown][] = [
    [3, (device) => ask(device)],
    [1, (device, { history }) => ask(device, random.pick(history))],
    [
      12,
      (device, { history, saved }) => {
        const id = random.pick([...saved, ...history.slice(0, 2)]);
        return id && (saved.includes(id) ? unsave(device, id) : save(device, id));
      },
    ],
    [
      2,
      (device, { saved }) => {
        const last = undos.get(device);
        return last && !saved.includes(last.id) && save(device, last.id, last.undo);
      },
    ],
    [
      2,
      async (device, { history }) => {
        const entry = random.pick((await device.data.lists.read('history', 50)).entries);
        if (!entry) return;
        await (random.below(3) === 0 ? device.data.history.clear() : device.data.history.removeThread(entry.threadId));
        const { history: left } = await device.state();
        const gone = history.filter((id) => !left.includes(id));
        ledger.record(left.length === 0 ? 'clear' : 'erase', device, gone);
      },
    ],
    [1, (device) => device.data.session.setCurrency(random.pick(['EUR', 'JPY', 'CHF']) ?? 'EUR')],
    [1, (device, { history }) => history.forEach(device.data.answers.stop)],
    [8, (device) => (ledger.sync(device), drain(device))],
    [2, (device) => ledger.sync(device)],
    [4, (device) => device.setOnline(!device.online && random.below(2) === 0)],
    [4, (device) => device.setOnline(true)],
    [1, (device) => device.resetClock()],
    [1, (device) => (undos.delete(device), device.restart())],
    [2, (device) => device.wait(random.pick([SECOND, MINUTE]) ?? 0)],
    [
      10,
      async (device) => {
        const packet = random.pick([...device.packets]);
        if (!packet) return;
        const fate = random.pick(['lost', 'reply lost', 'reply late', 'cut short'] as const);
        if (fate === 'cut short') return deliver(device, packet, false);
        if (fate !== 'lost') packet.reply ??= await serve(device, packet.call);
        if (fate !== 'reply late' && device.packets.delete(packet)) packet.reject(new Error('Connection reset'));
      },
    ],
    [
      2,
      () => {
        const repeated = random.pick(served);
        return repeated && serve(repeated.device, repeated.call);
      },
    ],
  ];
  const weighted = actions.flatMap(([weight, action]) => Array.from({ length: weight }, () => action));

  const [first] = devices as [Device];
  for (let count = seed % 20 === 0 ? OLD_ANSWERS : 2; count > 0; count--) await ask(first).then(() => drain(first));

  async function backUp(): Promise<() => Promise<void>> {
    const [restoreRows, noteRestore] = [await world.backUp(account.user.id), ledger.backUp()];
    return async () => {
      await restoreRows();
      noteRestore();
      onServer = await world.stateOf(account.user.id);
      served.length = 0;
      // What no device has whole is gone for good.
      const held = (await Promise.all(devices.map((device) => device.answers('history')))).flat();
      const whole = held.flatMap(({ answer, synced }) => (synced ? answer.id : []));
      for (const id of everStored) if (![...onServer.history, ...whole].includes(id)) everStored.delete(id);
    };
  }
  const backupStep = seed % 2 === 1 ? random.below(STEPS / 2) : Infinity;
  const restoreSteps = [0, 1].map(() => backupStep + 1 + random.below(STEPS / 2));
  let restore: (() => Promise<void>) | undefined;

  for (let step = 0; step < STEPS; step++) {
    ledger.nextStep();
    world.skipTime(10 * SECOND);
    if (step === backupStep) restore = await backUp();
    if (restoreSteps.includes(step)) await restore?.();
    const device = random.pick(devices) ?? first;
    await random.pick(weighted)?.(device, await device.state());
    await setImmediate();
  }

  for (const device of [...devices, ...devices]) {
    device.setOnline(true);
    device.data.wake();
    await drain(device);
  }

  const { history, saved } = onServer;
  for (const device of devices) {
    assert.deepEqual(device.errors, []);
    assert.deepEqual(await device.state(), onServer, 'a device and the server disagree');
    for (const list of ['history', 'saved'] as const) {
      const contentOf = async (holder: Device) =>
        (await holder.answers(list)).map(({ answer, at }) => [answer.id, at, answer.status, answer.blocks]).toSorted();
      assert.deepEqual(await contentOf(device), await contentOf(first), `two devices disagree on ${list}`);
    }
  }

  const expected = {
    saved: ledger.mustBeSaved(),
    removed: ledger.mustNotBeSaved(),
    erased: ledger.mustBeErased(),
    kept: ledger.mustBeKept().filter((id) => everStored.has(id)),
  };
  const missingFrom = (all: string[], ids: string[]) => ids.filter((id) => !all.includes(id));
  assert.deepEqual(missingFrom(saved, expected.saved), [], 'a bookmark was lost');
  assert.deepEqual(missingFrom(saved, expected.removed), expected.removed, 'a removed bookmark came back');
  assert.deepEqual(missingFrom(history, expected.erased), expected.erased, 'a deleted answer came back');
  assert.deepEqual(missingFrom(history, expected.kept), [], 'an answer was lost');

  devices.forEach((device) => device.close());
  await account.remove();
  return expected;
}
