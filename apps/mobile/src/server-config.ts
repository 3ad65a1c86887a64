import { serverConfigSchema, type ServerConfig } from '@visual-ai-answer/contract';
import { useResource } from './data';

/** Undefined until this device has reached its server once. */
export function useServerConfig(): ServerConfig | undefined {
  return useResource('/config', serverConfigSchema).data;
}
