import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Secrets } from '../data/environment.ts';

export const secrets: Secrets = {
  read: (name) => getItemAsync(name),
  write: (name, value) => setItemAsync(name, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  remove: (name) => deleteItemAsync(name),
};
