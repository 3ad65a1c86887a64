// A skill that is listed here is in the app and on the server.
export { brainstorm } from './brainstorm.ts';
export { explain } from './explain.ts';
export { proofread } from './proofread.ts';
export { rephrase } from './rephrase.ts';
export { summarize } from './summarize.ts';
export { translate } from './translate.ts';
export { write } from './write.ts';
