import type { Block, Preferences } from '@visual-ai-answer/contract';
import type { Document } from '../retrieve/document.ts';

/** What settles "$", "a pint", "here" and "today". */
export interface Asker {
  now: Date;
  locale?: string;
  timeZone?: string;
  town?: string;
  units?: Preferences['units'];
}

/** A result worked out in code. */
export interface Card {
  /** Markdown. */
  sentence: string;
  /** Further figures, for the model to draw on. */
  details?: string[];
  blocks: Block[];
  source?: Omit<Document, 'text'>;
  suggestions?: string[];
  lifetimeMs: number;
  /** The input may be about something else, so the card stands only where no model can tell. */
  isGuess?: boolean;
}

/** Why there is no card. The message is for the model; those of the subclasses suit the user too. */
export class NoCard extends Error {}

/** The input is understood, but has no result. */
export class NoResult extends NoCard {}

export class NoPlace extends NoCard {}

const either = new Intl.ListFormat('en', { type: 'disjunction' });

export class Ambiguous extends NoCard {
  readonly written: string;
  /** Each can take the place of `written`. */
  readonly choices: string[];

  constructor(written: string, choices: string[]) {
    const listed = either.format(choices.map((choice) => `**${choice}**`));
    super(choices.length > 1 ? `Which do you mean: ${listed}?` : `Do you mean ${listed}?`);
    this.written = written;
    this.choices = choices;
  }
}

export function resultBlock(icon: string, label: string, value: string, detail?: string): Block {
  return { type: 'result', id: 'result', icon, payload: { label, value, detail }, sourceRefs: [] };
}

export function regionOf({ locale }: Pick<Asker, 'locale'>): string {
  return (locale && new Intl.Locale(locale).region) ?? '';
}

/** Two decimals, or more where a small amount needs them. */
export function formatAmount(value: number, { locale = 'en' }: Asker): string {
  return value.toLocaleString(locale, {
    maximumFractionDigits: 2,
    maximumSignificantDigits: 4,
    roundingPriority: 'morePrecision',
    signDisplay: 'negative',
  });
}

/** A day given as yyyy-MM-dd, with its weekday. */
export function formatDay(date: string, { locale = 'en-GB' }: Asker): string {
  return new Date(date).toLocaleDateString(locale, { timeZone: 'UTC', dateStyle: 'full' });
}
