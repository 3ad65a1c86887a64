import type { PageItem } from '../../document.ts';
import { isA, many, numberOf, textOf, textsOf, thingsOf, type Thing } from './json-ld.ts';
import { picturesOfThing } from './pictures.ts';

const itemType =
  /^(?:Recipe|HowTo|Product(?:Group)?|Car|Book|Movie|TVSeries|VideoGame|Course|\w+Application|\w*Event|Place|Tourist\w+|LocalBusiness|Restaurant|Hotel|Museum|Park)$/;

const isItem = (thing: Thing) => textOf(thing.name) !== undefined && (isA(thing, itemType) || 'geo' in thing);

/** Of an ISO 8601 duration such as PT1H30M. */
function minutesOf(duration: unknown): number | undefined {
  const [, days = 0, hours = 0, minutes = 0] =
    /^P(?:0Y0M)?(?:(\d+)D)?T?(?:(\d+)H)?(?:(\d+)M)?/.exec(textOf(duration) ?? '') ?? [];
  return Number(days) * 1440 + Number(hours) * 60 + Number(minutes) || undefined;
}

function priceOf(thing: Thing): PageItem['price'] {
  const [offer = {}] = thingsOf(thing.offers);
  const { price, lowPrice, priceCurrency } = { ...thingsOf(offer.priceSpecification)[0], ...offer };
  const [amount, currency = ''] = [numberOf(price ?? lowPrice), textOf(priceCurrency)?.toUpperCase()];
  return amount && amount > 0 && /^[A-Z]{3}$/.test(currency) ? { amount, currency } : undefined;
}

function ratingOf(thing: Thing): PageItem['rating'] {
  const { ratingValue, bestRating, ratingCount, reviewCount } = thingsOf(thing.aggregateRating)[0] ?? {};
  const [value, best = 5] = [numberOf(ratingValue), numberOf(bestRating)];
  return value && value <= best ? { value, best, count: numberOf(ratingCount ?? reviewCount) } : undefined;
}

function pointOf(thing: Thing): PageItem['point'] {
  const { latitude, longitude } = thingsOf(thing.geo ?? thingsOf(thing.location)[0]?.geo)[0] ?? {};
  const [lat = NaN, lon = NaN] = [numberOf(latitude), numberOf(longitude)];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat || lon) ? { lat, lon } : undefined;
}

export function itemsOf(things: Thing[], base: string): PageItem[] {
  return things.filter(isItem).map((thing) => ({
    name: textOf(thing.name) ?? '',
    pictureUrl: picturesOfThing(thing, things, base)[0]?.url,
    price: priceOf(thing),
    rating: ratingOf(thing),
    minutes: minutesOf(thing.totalTime ?? thing.duration),
    point: pointOf(thing),
  }));
}

function addressOf({ address }: Thing): string | undefined {
  const [parts] = thingsOf(address);
  return parts ? textsOf([parts.streetAddress, parts.addressLocality]).join(', ') : textOf(address);
}

function factsOf(thing: Thing): string[] {
  const [price, rating] = [priceOf(thing), ratingOf(thing)];
  const time = (duration: unknown) => minutesOf(duration) && `${minutesOf(duration)} minutes`;
  const facts = {
    Brand: textOf(thing.brand),
    Price: price && `${price.amount} ${price.currency}`,
    Availability: textOf(thingsOf(thing.offers)[0]?.availability)?.split('/').at(-1),
    Rating: rating && `${rating.value} of ${rating.best}${rating.count ? ` (${rating.count} ratings)` : ''}`,
    Preparation: time(thing.prepTime),
    Cooking: time(thing.cookTime),
    'Total time': time(thing.totalTime ?? thing.duration),
    Makes: textsOf(thing.recipeYield).at(-1),
    Calories: textOf(thingsOf(thing.nutrition)[0]?.calories),
    Director: textsOf(thing.director).join(', '),
    Starts: textOf(thing.startDate),
    Venue: textOf(thing.location),
    Address: addressOf(thing),
    Open: textsOf(thing.openingHours).join(', '),
    Ingredients: textsOf(thing.recipeIngredient).join('; '),
  };
  return Object.entries(facts).flatMap(([label, value]) => (value ? `${label}: ${value}` : []));
}

function stepsOf({ recipeInstructions, step }: Thing): string[] {
  const steps = many(recipeInstructions ?? step).flatMap((each) => textsOf(thingsOf(each)[0]?.itemListElement ?? each));
  return steps.map((text, at) => `${at + 1}. ${text}`);
}

/** The items' facts and steps as lines of text. `isShown` tells what the page's own text has already. */
export function itemLines(things: Thing[], isShown: (text: string) => boolean): string[] {
  const described = things.filter(isItem).map((thing) => {
    const steps = stepsOf(thing);
    const lines = [
      ...textsOf(thing.description).filter((text) => !isShown(text)),
      ...factsOf(thing),
      ...(isA(thing, /^Recipe$/) || !steps.every(isShown) ? steps : []),
    ];
    return lines.length > 0 ? [textOf(thing.name), ...lines].join('\n') : '';
  });
  return [...new Set(described)].filter(Boolean);
}

/** The questions and answers of a FAQ or forum page that its own text lacks, as when they are folded away. */
export function answerLines(things: Thing[], isShown: (text: string) => boolean): string[] {
  return things.flatMap((thing) => {
    const answers = textsOf([thing.acceptedAnswer, thing.suggestedAnswer].flat()).filter((text) => !isShown(text));
    return answers.length > 0 ? [...textsOf(thing.name), ...answers] : [];
  });
}
