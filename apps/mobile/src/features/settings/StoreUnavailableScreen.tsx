// STARTER
export function StoreUnavailableScreen() {
  return null;
}
