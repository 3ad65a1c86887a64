// Each name exported here is a block type, on the server and in the app.
export { cards } from './cards.ts';
export { comparison } from './comparison.ts';
export { coverage } from './coverage.ts';
export { facts } from './facts.ts';
export { help } from './help.ts';
export { map } from './map.ts';
export { photo } from './photo.ts';
export { placeholder } from './placeholder.ts';
export { result } from './result.ts';
export { steps } from './steps.ts';
export { story } from './story.ts';
export { text } from './text.ts';
export { timeline } from './timeline.ts';
export { tripOffer } from './trip-offer.ts';
export { weather } from './weather.ts';
