import type { Device } from './device.ts';

type Kind = 'ask' | 'erase' | 'clear' | 'save' | 'unsave';

interface Act {
  kind: Kind;
  ids: string[];
  device: Device;
  step: number;
  /** The device had everything that the server held at this step. */
  knew: number;
  offline: boolean;
  /** The server had it by this step. */
  confirmed?: number;
  /** A restore at this step may have undone it, so devices that synced later need not know of it. */
  undone?: number;
}

/**
 * What the users did, and what must follow from it. It knows nothing of revisions: one act comes before another
 * when both were on one device, or when the second's device had synced since the server confirmed the first.
 */
export function createLedger() {
  const acts: Act[] = [];
  const knows = new Map<Device, number>();
  const removedOnServer = new Map<string, { step: number; device: Device }>();
  let step = 0;

  const of = (kind: Kind, id?: string) => acts.filter((act) => act.kind === kind && (!id || act.ids.includes(id)));
  const idsOf = (some: Act[]) => [...new Set(some.flatMap((act) => act.ids))];
  const before = (first: Act, second: Act) =>
    first.device === second.device
      ? first.step < second.step
      : (first.confirmed ?? Infinity) < second.knew && second.step < (first.undone ?? Infinity);

  /** The answers for which one act of `kind` came after every act of the opposite kind. */
  const lastWord = (kind: Kind, opposite: Kind) =>
    idsOf(of(kind).filter((act) => of(opposite, act.ids[0]).every((other) => before(other, act))));

  return {
    nextStep(): void {
      for (const act of acts) if (act.device.data.sync.state.getState().unsent === 0) act.confirmed ??= step;
      step++;
    },

    record(kind: Kind, device: Device, ids: string[]): void {
      acts.push({ kind, ids, device, step, knew: knows.get(device) ?? 0, offline: !device.online });
    },

    /** Returns what to call when the server is put back to this step. */
    backUp(): () => void {
      const backedUp = step;
      return () => {
        for (const act of acts) if ((act.confirmed ?? Infinity) >= backedUp) act.undone ??= step;
        removedOnServer.clear();
      };
    },

    sync(device: Device): void {
      const started = step;
      void device.data.sync.run().then(({ ok }) => ok && knows.set(device, started));
    },

    /** Compares the server's bookmarks around a request, and returns those that a stale save brought back. */
    revivedBy(device: Device, earlier: string[], later: string[]): string[] {
      for (const id of earlier) if (!later.includes(id)) removedOnServer.set(id, { step, device });
      return later.filter((id) => {
        const removal = removedOnServer.get(id);
        if (earlier.includes(id) || !removal || removal.device === device) return false;
        const saves = of('save', id).filter((act) => act.device === device);
        return saves.every((save) => save.offline && save.step < removal.step);
      });
    },

    mustBeSaved: () => lastWord('save', 'unsave'),
    mustNotBeSaved: () => lastWord('unsave', 'save'),
    mustBeErased: () => idsOf([...of('erase'), ...of('clear')]),

    /** Answers that were asked after every deletion had been confirmed. */
    mustBeKept: () =>
      idsOf(
        of('ask').filter(({ step: asked }) =>
          [...of('erase'), ...of('clear')].every(({ confirmed = Infinity }) => confirmed < asked),
        ),
      ),
  };
}
