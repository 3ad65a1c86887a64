import { expect, test, vi } from 'vitest';
import { loadAccess } from './session.ts';
import { nodeEnvironment } from './testing/environment.ts';

test('a token that the keystore cannot read is reported, and the app starts without it', async () => {
  const env = nodeEnvironment();
  const fault = new Error('Could not decrypt the value');
  env.secrets.read = () => Promise.reject(fault);
  env.monitor.error = vi.fn();

  const { credentials } = await loadAccess(env);
  expect(credentials.token()).toBeNull();
  expect(env.monitor.error).toHaveBeenCalledWith(fault);
});
