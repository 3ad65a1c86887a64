/** By the types of Wikipedia's geotags. */
const usualKm: Partial<Record<string, number>> = {
  country: 1000,
  state: 300,
  adm1st: 300,
  river: 300,
  adm2nd: 60,
  waterbody: 60,
  isle: 60,
  mountain: 30,
  forest: 30,
  glacier: 30,
  adm3rd: 20,
  city: 15,
  airport: 5,
};
const LANDMARK_KM = 1;

/** About how far across a place of this type is. */
export function extentOf(geoType = 'landmark'): number {
  return (Object.hasOwn(usualKm, geoType) && usualKm[geoType]) || LANDMARK_KM;
}
