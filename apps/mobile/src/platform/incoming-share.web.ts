import type * as native from './incoming-share';

// A page is not on the system's share sheet.
export const watchShares: typeof native.watchShares = () => undefined;
