export const emptyStyle = { version: 8 as const, sources: {}, layers: [] };

/** The operator sets one style, so the dark scheme is a filter over it. */
export const DARKEN = 'invert(0.92) hue-rotate(180deg) saturate(0.6)';
