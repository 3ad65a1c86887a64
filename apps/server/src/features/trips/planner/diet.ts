import { listed, type Diet } from '@visual-ai-answer/contract';

/** What catches travellers out, by country. Model-labelled. */
const hiddenMeat: Record<string, string> = {
  JP: 'Most broths and sauces hold dashi, a fish stock. Temple cooking, shojin ryori, has no meat or fish.',
  KR: 'Kimchi and stews often hold anchovy or shrimp. Temple food has no meat or fish.',
  'CN TW HK': 'Vegetable dishes are often cooked with pork or its stock. Buddhist restaurants, marked 素, use none.',
  'TH LA KH': 'Fish sauce and shrimp paste go into most dishes, so ask for them to be left out.',
  VN: 'Fish sauce goes into most dishes. Places marked “chay” cook without meat or fish.',
  'ES PT': 'Ham and tuna turn up in vegetable dishes and salads, so ask.',
  FR: 'Salads and soups often hold bacon or meat stock, so ask.',
  IT: 'Parmesan and pecorino are made with animal rennet, and some sauces start with cured pork.',
};
const hiddenGluten: Record<string, string> = {
  'JP KR CN TW HK': 'Soy sauce is brewed with wheat, and so is in most cooked dishes.',
  IT: 'Ask for “senza glutine”, which many restaurants offer.',
};
const hiddenPork: Record<string, string> = {
  'JP KR CN TW HK': 'Broths are often made with pork, and sauces with rice wine.',
  'ES PT IT': 'Ham and lard turn up in dishes and pastries that do not name them.',
};
const pitfalls: Record<Diet, Record<string, string>> = {
  vegetarian: hiddenMeat,
  vegan: hiddenMeat,
  halal: hiddenPork,
  kosher: hiddenPork,
  'gluten-free': hiddenGluten,
};

export const suitsDiets = (note: string, diets: Diet[]) => diets.every((diet) => note.toLowerCase().includes(diet));

/** An area's usual dishes are no advice to someone who cannot eat them. */
export function mealNote(note: string, diets: Diet[] = []): string {
  return suitsDiets(note, diets) ? note : `Look for a ${listed(diets)} menu.`;
}

export function dietTip(diets: Diet[], country: string): string {
  const local = diets.flatMap((diet) =>
    Object.entries(pitfalls[diet]).filter(([countries]) => countries.includes(country)),
  );
  const advice = new Set(local.map(([, tip]) => tip));
  return [`Meals name an area, not a restaurant, so check that a menu is ${listed(diets)}.`, ...advice].join(' ');
}
