export { commonness } from '../text/vocabulary.ts';
