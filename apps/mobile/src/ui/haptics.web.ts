import type * as native from './haptics';

const nothing = () => undefined;

// A browser can only buzz, which is worse than silence.
export const haptics: typeof native.haptics = { tap: nothing, select: nothing, success: nothing, error: nothing };
