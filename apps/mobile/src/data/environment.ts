export type SqlValue = string | number | null;

/** The part of an op-sqlite connection that the store uses. */
export interface SqlConnection {
  execute: (sql: string, values?: SqlValue[]) => Promise<{ rows: Record<string, unknown>[] }>;
}

export interface Secrets {
  read: (name: string) => Promise<string | null>;
  write: (name: string, value: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
}

/** Copies of pictures on the device, keyed by their address. */
export interface PhotoFiles {
  /** Copies the picture, and returns an address that loads without a network. */
  keep: (url: string) => Promise<string>;
  /** Deletes every copy but those of `urls`, and returns the address of each copy that is there. */
  keepOnly: (urls: string[]) => Promise<(string | undefined)[]>;
  /** Deletes pictures that were only looked at, files that were made for sharing, and copies of picked ones. */
  emptyCaches: () => Promise<void>;
}

/** A photo or file that the user has chosen to attach. */
export interface PickedFile {
  uri: string;
  name: string;
  /** In bytes. */
  size: number;
  /** Its media type, where the device tells it. */
  type?: string;
}

export interface UploadOptions {
  headers: Record<string, string>;
  signal?: AbortSignal;
  /** Told the share of the bytes that have left, from 0 to 1. */
  onProgress: (sent: number) => void;
}

export interface PickedFiles {
  /** False once the system has taken it back. */
  has: (file: PickedFile) => boolean;
  /** Posts its bytes, and rejects as `fetch` does. */
  upload: (file: PickedFile, url: string, options: UploadOptions) => Promise<Response>;
  /** Deletes the app's copy, if there still is one. */
  discard: (file: PickedFile) => void;
}

/** Never given a user's text. */
export interface Monitor {
  droppedBlock: (type: string) => void;
  firstContent: (ms: number, kind: string) => void;
  error: (error: unknown) => void;
}

/** Everything that the data layer takes from the device, so that the same code runs on a phone, the web and Node. */
export interface Environment {
  serverUrl: string;
  fetch: typeof fetch;
  database: SqlConnection;
  secrets: Secrets;
  photoFiles: PhotoFiles;
  pickedFiles: PickedFiles;
  monitor: Monitor;
  now: () => number;
  /** Runs `task` after `ms`, and returns a function that cancels it. */
  later: (ms: number, task: () => void) => () => void;
  newId: () => string;
  region: () => { locale: string; timeZone?: string; currency?: string };
}
