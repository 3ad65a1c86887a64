import type { Block, BlockType } from '@visual-ai-answer/contract';
import type { Renderer } from '../renderer';
import { comparison } from './comparison';
import { facts } from './facts';
import { help } from './help';
import { map } from './map';
import { coverage, story } from './news';
import { photo } from './photo';
import { result } from './result';
import { steps } from './steps';
import { text } from './text';
import { timeline } from './timeline';
import { tripOffer } from './trip-offer';
import { weather } from './weather';

/** A block type in the contract does not compile until it has its line here. */
const renderers: { [Type in BlockType]: Renderer<Type> } = {
  comparison,
  coverage,
  facts,
  help,
  map,
  photo,
  result,
  steps,
  story,
  text,
  timeline,
  tripOffer,
  weather,
};

export function rendererOf(block: Block): Renderer<BlockType> {
  return renderers[block.type] as Renderer<BlockType>;
}
