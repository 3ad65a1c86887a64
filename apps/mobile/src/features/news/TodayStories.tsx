// STARTER
export function TodayStories() {
  return null;
}
