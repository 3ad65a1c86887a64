import type { OpenAnswers } from './answers/open-answers.ts';
import type { Streams } from './answers/streams.ts';
import type { Api } from './api/client.ts';
import type { Connection } from './api/connection.ts';
import type { Consent } from './consent.ts';
import type { Environment } from './environment.ts';
import type { Store } from './store/store.ts';
import type { Sync } from './sync/sync.ts';

/** What the data layer's actions are built from. */
export interface Parts {
  env: Environment;
  connection: Connection;
  api: Api;
  store: Store;
  open: OpenAnswers;
  streams: Streams;
  sync: Sync;
  consent: Consent;
}
