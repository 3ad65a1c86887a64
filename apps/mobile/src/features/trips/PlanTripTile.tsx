// STARTER
export function PlanTripTile() {
  return null;
}
