// Each name exported here is a tool that the model can call.
export { read } from './read.ts';
export { search } from './search.ts';
