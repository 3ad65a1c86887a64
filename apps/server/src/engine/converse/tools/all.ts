// Each name exported here is a tool that the model can call.
export { calculate } from './calculate.ts';
export { convert } from './convert.ts';
export { dates } from './dates.ts';
export { define } from './define.ts';
export { planTrip } from './plan-trip.ts';
export { read } from './read.ts';
export { readAll, readPages } from './read-files.ts';
export { research } from './research.ts';
export { search } from './search.ts';
export { time } from './time.ts';
export { weather } from './weather.ts';
