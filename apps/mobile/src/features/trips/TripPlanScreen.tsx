// STARTER
export function TripPlanScreen() {
  return null;
}
