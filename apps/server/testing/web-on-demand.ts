import { searchEngines } from '../src/engine/retrieve/providers/all.ts';
import { Unreadable } from '../src/engine/retrieve/unreadable.ts';
import { openWebThread } from '../src/engine/retrieve/web/thread.ts';
import type { Web } from '../src/engine/retrieve/web/web.ts';

/**
 * The web's threads are most of a start's cost. A server with no source of pages gets them only when it first needs
 * them. Any other gets them at once, as in production, since a search would not wait for them to start.
 */
export const openWebOnDemand: typeof openWebThread = async (platform) => {
  const { config } = platform;
  if (searchEngines(config).length > 0 || config.NEWS_FEEDS?.length || config.WIKIPEDIA_URL || config.PACK_DIR) {
    return openWebThread(platform);
  }

  let opening: Promise<Web> | undefined;
  let release: (() => unknown) | undefined;
  let isClosed = false;
  function opened(): Promise<Web> {
    if (isClosed) throw new Unreadable('the server is stopping', 'busy');
    return (opening ??= openWebThread({ config, onClose: (given) => void (release = given) }));
  }
  platform.onClose(async () => {
    isClosed = true;
    await opening;
    await release?.();
  });
  return {
    engines: [],
    read: async (page, signal) => (await opened()).read(page, signal),
    chunksOf: async (text) => (await opened()).chunksOf(text),
  };
};
