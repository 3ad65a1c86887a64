import { recordCrash } from '../../platform/monitoring';
import { toast } from '../../ui';

/** Tells the user how a change to the device's store went. */
export function storing(change: Promise<unknown>, done?: string): void {
  change.then(
    () => done && toast(done, { tone: 'success' }),
    (error: unknown) => {
      recordCrash(error);
      toast("Couldn't make that change. Your device's storage may be full.", { tone: 'error' });
    },
  );
}

/** As `storing`, for a change that resolves to a function which undoes it. */
export function storingWithUndo(change: Promise<() => Promise<void>>, done: string): void {
  storing(change.then((undo) => toast(done, { action: { label: 'Undo', onPress: () => storing(undo()) } })));
}
