import type { Box } from '../blocks/types/text.ts';
import type { Chart } from '../chart.ts';
import type { ListCard } from '../list-cards.ts';
import type { Camera, Marker } from '../map/types.ts';
import type { Photo } from '../primitives.ts';

export interface CaptionedPhoto {
  photo: Photo;
  title?: string;
  caption?: string;
}

/** The few shapes that every block is reduced to. Texts are Markdown. */
export type BlockPart =
  | { type: 'text'; text: string; quote?: boolean; box?: Box }
  | (CaptionedPhoto & { type: 'photo'; more?: CaptionedPhoto[] })
  | { type: 'cards'; cards: ListCard[] }
  | { type: 'map'; markers: Marker[]; camera: Camera; note?: string }
  | { type: 'facts'; facts: { label: string; value: string }[] }
  | { type: 'timeline'; events: { date: string; label: string; detail: string; aside?: string }[] }
  | {
      type: 'table';
      corner?: string;
      columns: string[];
      rows: { label: string; cells: { text: string; bar?: number }[] }[];
      chart?: Chart;
    }
  | { type: 'steps'; steps: { number?: number; title?: string; text: string; photo?: Photo }[] }
  | { type: 'links'; links: { label: string; url: string; detail: string }[] };

export type PartOf<Type extends BlockPart['type']> = Extract<BlockPart, { type: Type }>;

/** What a whole answer or a trip is made of outside the app. */
export type Part =
  | BlockPart
  | { type: 'heading'; text: string; detail?: string }
  | { type: 'tips'; tips: string[] }
  | { type: 'marks'; unfound: string[]; objections: { lead: string; quote: string }[] };
