import { runTopics } from '../bench/support/run-topics.ts';

process.env.PUBLIC_SOURCES = 'off';
await runTopics(import.meta.dirname);
