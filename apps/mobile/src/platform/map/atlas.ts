// eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro bundles it, and reads it only when it is called for
export const loadAtlas = (): Promise<unknown> => Promise.resolve(require('world-atlas/countries-50m.json'));
