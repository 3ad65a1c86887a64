// STARTER: to be replaced by its owner
import type { App } from '../../routes.ts';
export function tripRoutes(_app: App, _services: object): void {}
