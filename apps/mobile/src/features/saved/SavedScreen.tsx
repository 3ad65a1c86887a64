// STARTER
export function SavedScreen() {
  return null;
}
