// STARTER: to be replaced by its owner
import type { App } from '../../routes.ts';
export function syncRoutes(_app: App, _services: object): void {}
