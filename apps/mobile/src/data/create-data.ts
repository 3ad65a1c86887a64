import { createStore } from 'zustand/vanilla';
import { createAnswers } from './answers/answers.ts';
import { createDrafts } from './answers/drafts.ts';
import { createOpenAnswers } from './answers/open-answers.ts';
import { createStreams } from './answers/streams.ts';
import { createApi } from './api/client.ts';
import { createConnection } from './api/connection.ts';
import { createBookmarks } from './bookmarks.ts';
import { createConsent } from './consent.ts';
import type { Environment } from './environment.ts';
import { createHistory } from './history.ts';
import { createLinks } from './links.ts';
import { createLists } from './lists.ts';
import type { Parts } from './parts.ts';
import { createPreferences } from './preferences.ts';
import { createSavedPhotos } from './saved-photos.ts';
import { createSession, loadAccess } from './session.ts';
import { listTables } from './store/list-tables.ts';
import { openStore } from './store/store.ts';
import { createSync } from './sync/sync.ts';
import { createUploads } from './uploads.ts';

export type Data = Awaited<ReturnType<typeof createData>>;

/** The app's whole data layer, free of React. Call `wake` to let it catch up with the server. */
export async function createData(env: Environment) {
  const [store, access] = await Promise.all([openStore(env), loadAccess(env)]);
  const connection = createConnection();
  const api = createApi(env, connection, access.credentials);
  const open = createOpenAnswers();
  const streams = createStreams({ env, api, store, open });
  const base = { env, connection, api, store, open, streams };
  const sync = await createSync(base);
  const parts: Parts = { ...base, sync, consent: createConsent(base) };
  const photos = createSavedPhotos(parts);
  const history = createHistory(parts);
  const session = createSession({ ...parts, history }, access.state, wake);
  const uploads = createUploads(parts);
  const wakings = createStore(() => 0);

  /** Catches up with the server: at app open, in the foreground, on reconnect and after sign-in. */
  function wake(): void {
    streams.resumeAll();
    uploads.resumeAll();
    photos.update();
    void sync.run();
    void session.sendSignOuts();
    wakings.setState((count) => count + 1);
  }

  await session.finishWipe();
  await history.removeHidden().catch(env.monitor.error);
  streams.adopt(await store.run(listTables.history.streaming));
  connection.state.subscribe((state, before) => {
    if (state === 'offline') streams.resumeAll();
    if (state === 'online' && before === 'offline') wake();
    // Without this, nothing would notice that the server is back.
    if (state === 'unreachable' && !sync.state.getState().running) void sync.run();
  });

  return {
    ...parts,
    photos,
    wake,
    wakings,
    session,
    uploads,
    answers: createAnswers(parts),
    drafts: createDrafts(parts),
    bookmarks: await createBookmarks(parts),
    history,
    links: createLinks(parts),
    lists: createLists(parts),
    preferences: createPreferences(parts),
  };
}
