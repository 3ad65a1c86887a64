export const TIMEOUT_MS = 15_000;

/** A line of `doctor`'s report. */
export interface Check {
  name: string;
  /** Resolves to what it found, or throws. Absent when the service is not set. */
  run?: () => Promise<string>;
  /** What to do about a failure, by its error code or HTTP status, and `otherwise`. */
  fixes: Partial<Record<string | number, string>> & { otherwise: string };
}

/** A fault whose message holds its own fix. */
export class Finding extends Error {}

/** `run` for a check that needs `setting`. */
export function given<Value>(setting: Value | undefined, run: (value: Value) => Promise<string>): Check['run'] {
  return setting === undefined ? undefined : () => run(setting);
}

export const reach = (setting: string) => `Check ${setting}, and that this machine can reach it.`;

export function counted(count: number | undefined, things: string): string {
  if (!count) throw new Finding(`It replied, but with no usable ${things}. Check that the address is that service’s.`);
  return `${things[0]?.toUpperCase()}${things.slice(1)}: ${count}`;
}
