// STARTER
export function NewsStoryScreen() {
  return null;
}
