// A phone's own navigator moves its screens.
export { Fragment as Transition } from 'react';
