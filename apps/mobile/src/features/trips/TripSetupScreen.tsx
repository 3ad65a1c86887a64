// STARTER
export function TripSetupScreen() {
  return null;
}
