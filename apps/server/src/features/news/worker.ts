// The tasks that run in the worker process.
export { readFeed } from '../../engine/feeds/read-feed.ts';
export { compileEdition } from './stories/edition.ts';
