import { OutsideError } from '../../../base/net/download.ts';
import { Unreadable } from '../unreadable.ts';

const kinds = [Unreadable, OutsideError, Error];

/** An error on its way to another thread, which would otherwise lose its class and fields. */
export interface Failure {
  kind: number;
  message: string;
  fields: object;
}

export function packFailure(error: unknown): Failure {
  const { message, ...fields } = error as Error;
  return { kind: kinds.findIndex((kind) => error instanceof kind), message, fields };
}

export function unpackFailure({ kind, message, fields }: Failure): Error {
  return Object.assign(new (kinds[kind] ?? Error)(message), fields);
}
