// STARTER
export function HistoryScreen() {
  return null;
}
