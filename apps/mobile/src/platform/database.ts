import { openAsync } from '@op-engineering/op-sqlite';
import type { SqlConnection } from '../data/environment.ts';

/** @param _onWait Called on the web while another tab has the store. */
export function openConnection(_onWait: () => void): Promise<SqlConnection> {
  return openAsync({ name: 'store.sqlite' });
}

/** Only a browser can run the app twice. */
export function takeOverFromOtherTab(): void {}
