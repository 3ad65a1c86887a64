import type { Secrets } from '../data/environment.ts';

/** Browsers have no keychain. The page's content security policy keeps other scripts away from this storage. */
export const secrets: Secrets = {
  read: async (name) => localStorage.getItem(name),
  write: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
};
