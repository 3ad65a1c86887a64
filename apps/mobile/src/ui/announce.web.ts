import type * as native from './announce';

// react-native-web's announceForAccessibility does nothing. A live region must exist before it changes.
const region = document.createElement('div');
region.role = 'status';
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(region);

export function announce(message: string): void {
  region.replaceChildren(message);
}

export const useLiveRole: typeof native.useLiveRole = () => undefined;
