// STARTER
export function SettingsScreen() {
  return null;
}
