import type { Lane } from './lane.ts';
import type { RawFile } from './reader.ts';
import type { Reading } from './worker.ts';

const PARCEL_BYTES = 64_000;

interface Parcel {
  files: RawFile[];
  /** The bytes that it can still take: none once it has left. */
  room: number;
  readings?: Promise<Reading[]>;
}

/** Handing a short page to a worker takes longer than reading it, so those that wait together go together. */
export function inParcels(lane: Lane): (file: RawFile) => Promise<Reading> {
  let newest: Parcel | undefined;
  return async (file) => {
    const { length } = file.bytes;
    if (length > PARCEL_BYTES / 2) return lane.run('read', file, length);
    const parcel = (newest = newest && newest.room > length ? newest : { files: [], room: PARCEL_BYTES });
    const place = parcel.files.push(file) - 1;
    parcel.room -= length;
    parcel.readings ??= lane.run('readAll', parcel.files, PARCEL_BYTES, () => (parcel.room = 0));
    return (await parcel.readings)[place] as Reading;
  };
}
